"""One deployment serves all fault tests, so each also checks that the previous fault has healed."""

import pytest

from dev.database import prepare_database
from keyhall.core.access import Role
from keyhall.core.migrations import upgrade_database
from tests.faults.deployment import Deployment
from tests.faults.outside_servers import MailServer, PushRelay
from tests.faults.users import Conversation, User
from tests.support.database import get_test_database_url
from tests.support.sockets import SocketClient, wait_until

API_PROCESS_COUNT = 2
LOG_TAIL_LENGTH = 3000


@pytest.fixture(scope="module")
def push_relay():
    relay = PushRelay()
    with relay.server:
        yield relay


@pytest.fixture(scope="module")
def mail_server():
    mail_server = MailServer()
    mail_server.server.start()
    yield mail_server
    mail_server.server.stop()


@pytest.fixture(scope="module")
def shared_deployment(tmp_path_factory, push_relay, mail_server):
    database_url = get_test_database_url("faults")
    prepare_database(database_url, reset=True)
    directory = tmp_path_factory.mktemp("deployment")
    deployment = Deployment(database_url, directory, push_relay, mail_server)
    upgrade_database(deployment.engine)
    try:
        deployment.start()
        yield deployment
    finally:
        deployment.stop()


@pytest.fixture
def deployment(shared_deployment):
    yield shared_deployment
    # pytest shows this only when the test fails.
    for process in shared_deployment.processes:
        print(f"== {process.log_path}\n{process.read_log()[-LOG_TAIL_LENGTH:]}")


@pytest.fixture
def conversation(deployment):
    return Conversation(User(deployment), User(deployment))


@pytest.fixture
def admin_user(deployment):
    return User(deployment, role=Role.ADMIN)


@pytest.fixture
def open_sockets(deployment):
    """Return a user's sockets on the first and on the second API process."""
    sockets = []

    def open_on_both_processes(user):
        for api in (deployment.first_api, deployment.second_api):
            sockets.append(SocketClient(api.url, user.token))
        wait_until(lambda: deployment.count_subscribers() == API_PROCESS_COUNT)
        return sockets[-API_PROCESS_COUNT:]

    yield open_on_both_processes
    for socket in sockets:
        socket.client.disconnect()


@pytest.fixture
def wait_for_pushes(deployment, push_relay):
    """Wait until none is pending for the user, and return the messages that the phone got."""

    def wait_until_delivered(user):
        query = f"SELECT id FROM pending_pushes WHERE profile_id = '{user.id}'"
        wait_until(lambda: not deployment.execute(query))
        return [message for token, message in push_relay.received_items if token == user.push_token]

    return wait_until_delivered
