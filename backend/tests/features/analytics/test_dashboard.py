from keyhall.core.access import Role
from keyhall.features.streams.models import StreamStatus
from tests.features.accounts.factories import create_invitation, create_profile
from tests.features.analytics.factories import get_january_instant
from tests.features.bookings.factories import create_space
from tests.features.escalations.factories import create_escalation, create_route
from tests.features.knowledge.factories import create_article
from tests.features.streams.factories import create_recording, create_stream
from tests.features.training.factories import create_assignment, create_course


def get_dashboard(client):
    return client.get("/admin-dashboard").json


def test_dashboard_counts_what_needs_attention(admin_client, admin, agent, staff):
    create_escalation(agent, staff, created_at=get_january_instant(10, "11:00"))
    create_escalation(agent, staff, created_at=get_january_instant(10, "13:00"))
    create_article(published=False)
    create_article(published=False, archived=True)
    create_assignment(create_course(admin, []), agent, due_at=get_january_instant(11))
    create_invitation()
    create_stream(status=StreamStatus.ARCHIVED)
    create_recording()

    dashboard = get_dashboard(admin_client)

    assert {name: value for name, value in dashboard.items() if name.endswith("Count")} == {
        "openEscalationCount": 2,
        "oldEscalationCount": 1,
        # Both escalations ask the same question.
        "unansweredQuestionCount": 1,
        "draftArticleCount": 1,
        "overdueAssignmentCount": 1,
        "invitationCount": 1,
        "unpublishedRecordingCount": 1,
    }


def test_live_stream_precedes_scheduled_one(admin_client):
    create_stream(title="Soon", scheduled_at=get_january_instant(12, "11:00"))
    create_stream(title="Live", status=StreamStatus.LIVE)

    assert get_dashboard(admin_client)["stream"]["title"] == "Live"


def test_stream_more_than_one_day_ahead_is_omitted(admin_client):
    create_stream(scheduled_at=get_january_instant(13, "12:30"))

    assert get_dashboard(admin_client)["stream"] is None


def test_empty_brokerage_has_no_completed_setup_step(create_client):
    client = create_client(create_profile(role=Role.ADMIN))

    assert get_dashboard(client)["completedSetupSteps"] == []


def test_first_records_complete_setup_steps(admin_client, admin, office):
    create_invitation()
    create_article(author_id=admin.id)
    create_route([admin])
    create_space(office)
    create_course(admin, [])

    steps = get_dashboard(admin_client)["completedSetupSteps"]

    assert steps == ["office", "people", "article", "route", "space", "course"]
