import pytest
from pydantic import SecretStr
from sqlalchemy import text

from keyhall.core.migrations import has_pending_migrations

METRICS_TOKEN = "metrics-token-0123456789abcdef0123456789"


@pytest.fixture
def metrics_token(settings):
    settings.metrics_token = SecretStr(METRICS_TOKEN)
    return METRICS_TOKEN


def test_migrated_database_is_ready(anonymous_client):
    assert anonymous_client.get("/health/ready").status_code == 200


@pytest.mark.parametrize(
    ("statement", "expected"),
    [
        ("DROP TABLE alembic_version", True),
        ("UPDATE alembic_version SET version_num = 'foundation'", True),
        ("UPDATE alembic_version SET version_num = 'newer_release'", False),
    ],
)
def test_only_an_older_schema_has_pending_migrations(app, statement, expected):
    with app.extensions["database_engine"].connect() as connection:
        connection.execute(text(statement))

        assert has_pending_migrations(connection) == expected


@pytest.mark.parametrize("authorization", ["", "Bearer ", "Bearer None"])
def test_metrics_are_closed_without_setting(anonymous_client, authorization):
    response = anonymous_client.get("/metrics", headers={"Authorization": authorization})

    assert response.status_code == 401


def test_metrics_refuse_admin_session(admin_client, metrics_token):
    assert admin_client.get("/metrics").status_code == 401


def test_metrics_report_undelivered_mail(admin_client, metrics_token):
    admin_client.post("/invitations", json={"email": "new@brokerage.example"})

    response = admin_client.get("/metrics", headers={"Authorization": f"Bearer {metrics_token}"})

    assert 'keyhall_pending_deliveries{kind="mail"} 1.0' in response.text
