from unittest.mock import Mock

import pytest
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from keyhall.core.database import open_transaction, rollback_transaction, run_after_commit
from keyhall.features.accounts.models import Team
from tests.support.database import list_records


def fail_effect():
    raise ConnectionError("broker is down")


def test_effect_sees_committed_rows(app):
    row_counts = []

    with open_transaction(app) as session:
        session.add(Team(name="Compliance"))
        run_after_commit(lambda: row_counts.append(len(list_records(Team))))

    assert row_counts == [1]


def test_rollback_discards_effects(app):
    calls = []

    with open_transaction(app):
        run_after_commit(lambda: calls.append("effect"))
        rollback_transaction()

    assert calls == []


def test_failed_effect_does_not_stop_later_effects(app):
    calls = []

    with open_transaction(app):
        run_after_commit(fail_effect)
        run_after_commit(lambda: calls.append("effect"))

    assert calls == ["effect"]


def test_exception_discards_writes(app):
    def write_and_fail():
        with open_transaction(app) as session:
            session.add(Team(name="Compliance"))
            session.flush()
            fail_effect()

    with pytest.raises(ConnectionError):
        write_and_fail()

    assert list_records(Team) == []


def test_connection_lost_at_commit_answers_503(agent_client, monkeypatch):
    error = OperationalError("COMMIT", None, ConnectionError())
    monkeypatch.setattr(Session, "commit", Mock(side_effect=[error, None]))

    assert agent_client.post("/auth/sign-out").status_code == 503


def test_request_succeeds_after_the_server_closed_the_idle_connections(app, agent_client):
    with app.extensions["database_engine"].connect() as connection:
        agent_client.get("/me")
        connection.exec_driver_sql(
            "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
            " WHERE datname = current_database() AND pid <> pg_backend_pid()"
            " AND backend_type = 'client backend'"
        )

        response = agent_client.get("/me")

    assert response.status_code == 200
