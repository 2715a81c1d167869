"""Tests run the real app on PostgreSQL with real commits; the tables are emptied after each."""

import pytest
from hypothesis import settings as hypothesis_settings
from sqlalchemy import NullPool, create_engine

from dev.database import prepare_database
from dev.fakes import create_fake_services
from dev.settings import DevSettings
from keyhall.app import create_app
from keyhall.core.access import Role
from keyhall.core.clock import get_current_time
from keyhall.core.database import open_transaction, parse_database_url
from keyhall.core.migrations import upgrade_database
from keyhall.core.rate_limits import limiter
from keyhall.core.tasks import run_task
from keyhall.features import load_tasks
from keyhall.features.accounts.service.sessions import start_session
from tests.features.accounts.factories import create_office, create_profile
from tests.support.database import delete_all_rows, get_test_database_url, open_session

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, max_examples=60)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session")
def shared_app(worker_id, tmp_path_factory):
    app_settings = DevSettings(
        database_url=get_test_database_url(worker_id),
        redis_url=None,
        ratelimit_enabled=True,
        socket_async_mode="threading",
    )
    prepare_database(app_settings.database_url, reset=True)
    app = create_app(app_settings, create_fake_services(tmp_path_factory.mktemp("media")))
    engine = app.extensions["database_engine"]
    upgrade_database(engine)
    open_session.configure(bind=engine)
    yield app
    engine.dispose()


@pytest.fixture
def app(shared_app, tmp_path):
    original_settings = shared_app.extensions["settings"]
    shared_app.extensions["settings"] = original_settings.model_copy()
    shared_app.extensions["services"] = create_fake_services(tmp_path / "media")
    yield shared_app
    shared_app.extensions["settings"] = original_settings
    limiter.reset()
    delete_all_rows(shared_app.extensions["database_engine"])


@pytest.fixture
def empty_engine(worker_id):
    """A database without tables, for `upgrade_database(empty_engine, revision)`."""
    database_url = get_test_database_url(f"migrations_{worker_id}")
    prepare_database(database_url, reset=True)
    return create_engine(parse_database_url(database_url), poolclass=NullPool)


@pytest.fixture
def settings(app):
    """This test's own copy, which it may change."""
    return app.extensions["settings"]


@pytest.fixture
def services(app):
    """This test's own fakes, which it may replace."""
    return app.extensions["services"]


@pytest.fixture
def run_tasks(app, services):
    """Run the named tasks, as the schedule would, and then every queued task."""

    def run_until_queue_is_empty(*task_names):
        tasks = load_tasks()
        for task_name in task_names:
            services.task_queue.enqueue(task_name)
        while not services.task_queue.task_names.empty():
            run_task(app, tasks[services.task_queue.task_names.get()])

    return run_until_queue_is_empty


@pytest.fixture
def clock(time_machine):
    """The server's clock, with `shift(timedelta)` and `move_to(datetime)`."""
    time_machine.move_to(get_current_time())
    return time_machine


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def create_client(app):
    """Return a client signed in as the given profile, on a new device each time."""

    def create_signed_in_client(profile):
        with open_transaction(app) as session:
            token = start_session(session.get_one(type(profile), profile.id), "Test phone")
        client = app.test_client()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
        client.token = token
        return client

    return create_signed_in_client


@pytest.fixture
def office(app):
    return create_office(name="Downtown")


@pytest.fixture
def agent(office):
    return create_profile(name="Avery Agent", office_id=office.id)


@pytest.fixture
def other_agent(office):
    return create_profile(name="Olive Other", office_id=office.id)


@pytest.fixture
def staff(office):
    return create_profile(name="Sam Staff", role=Role.STAFF, office_id=office.id)


@pytest.fixture
def admin(office):
    return create_profile(name="Ada Admin", role=Role.ADMIN, office_id=office.id)


@pytest.fixture
def agent_client(create_client, agent):
    return create_client(agent)


@pytest.fixture
def other_agent_client(create_client, other_agent):
    return create_client(other_agent)


@pytest.fixture
def staff_client(create_client, staff):
    return create_client(staff)


@pytest.fixture
def admin_client(create_client, admin):
    return create_client(admin)


pytest_plugins = ["tests.support.sockets"]
