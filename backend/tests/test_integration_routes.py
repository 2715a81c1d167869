"""The routes that integrations rely on, called with nothing but their documented fields."""

import pytest

from tests.features.accounts.factories import PASSWORD
from tests.features.bookings.factories import create_space, get_instant
from tests.features.knowledge.factories import create_article
from tests.features.media.factories import build_image, post_file
from tests.features.training.factories import build_video, create_assignment, create_course


@pytest.fixture
def app(app, clock):
    clock.move_to(get_instant("09:10"))
    return app


@pytest.mark.parametrize("path", ["/health", "/me", "/profiles?query=", "/offices", "/posts"])
def test_read_route_needs_no_parameter(agent_client, path):
    assert agent_client.get(path).status_code == 200


def test_sign_in_returns_token_and_profile(anonymous_client, agent):
    body = {"email": agent.email, "password": PASSWORD}

    assert anonymous_client.post("/auth/sign-in", json=body).json.keys() == {"token", "profile"}


@pytest.mark.parametrize("body", [{"name": "Avery Ames"}, {"role": "staff"}, {"active": False}])
def test_profile_update_takes_each_field_alone(admin_client, agent, body):
    assert admin_client.patch(f"/profiles/{agent.id}", json=body).json.items() >= body.items()


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/offices", {"name": "Uptown", "timeZone": "America/Denver"}),
        ("/posts", {"type": "update", "body": "We close at noon."}),
        ("/posts", {"type": "announcement", "body": "We close at noon."}),
        ("/articles", {"title": "Splits", "body": "70/30", "topic": "pay", "published": True}),
    ],
)
def test_create_route_returns_its_fields(admin_client, path, body):
    assert admin_client.post(path, json=body).json.items() >= body.items()


def test_article_update_needs_no_base_revision(admin_client):
    body = {"title": "Splits", "body": "80/20", "topic": "pay", "published": False}

    response = admin_client.patch(f"/articles/{create_article().id}", json=body)

    assert response.json.items() >= body.items()


def test_space_returns_its_fields(admin_client, office):
    body = {
        "officeId": str(office.id),
        "name": "Projector",
        "kind": "resource",
        "capacity": 1,
        "floor": "2",
        "gridX": 3,
        "gridY": 1,
        "openFrom": "08:00",
        "openTo": "18:00",
    }

    assert admin_client.post("/spaces", json=body).json.items() >= body.items()


def test_booking_proposal_is_a_booking_request(agent_client, office):
    create_space(office, name="Room A")
    session_id = agent_client.post("/assistant/sessions", json={}).json["id"]
    turn = agent_client.post(
        f"/assistant/sessions/{session_id}/turns", json={"text": "book Room A tomorrow 2-3pm"}
    ).json
    body = {name: turn["bookingProposal"][name] for name in ("spaceId", "start", "end")}

    assert agent_client.post("/bookings", json=body).json.items() >= body.items()
    assert turn.keys() >= {"id", "text", "intent", "citedArticleIds", "confidence", "escalation"}


def test_upload_returns_readable_url(agent_client):
    url = post_file(agent_client, build_image()).json["url"]

    assert agent_client.get(url).status_code == 200


def test_progress_completes_video_by_watched_seconds(agent_client, agent, admin):
    video = build_video(duration_sec=100)
    assignment = create_assignment(create_course(admin, [video]), agent)
    body = {
        "assignmentId": str(assignment.id),
        "moduleId": str(video.id),
        "watchedSec": 95,
        "done": False,
        "score": None,
    }

    assert agent_client.put("/progress", json=body).json["assignment"]["status"] == "completed"
