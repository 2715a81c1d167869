import pytest
from sqlalchemy import text
from sqlalchemy.exc import ProgrammingError

from keyhall.core.audit import apply_changes
from keyhall.features.accounts.models import Office
from tests.support.database import open_session


def test_apply_changes_reports_only_changed_fields():
    office = Office(name="Downtown", time_zone="UTC")

    changes = apply_changes(office, {"name": "Uptown", "time_zone": "UTC"})

    assert changes == {"name": {"before": "Downtown", "after": "Uptown"}}


@pytest.mark.usefixtures("app")
@pytest.mark.parametrize(
    "statement",
    ["UPDATE audit_events SET action = ''", "DELETE FROM audit_events", "TRUNCATE audit_events"],
)
def test_audit_log_rejects_modification(statement):
    with open_session() as session, pytest.raises(ProgrammingError, match="append-only"):
        session.execute(text(statement))
