from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from dev.sample_data.brokerage import SEED_DATA_DIRECTORY
from keyhall.core.audit import AuditEvent
from keyhall.core.clock import get_current_time
from keyhall.features.notifications.models import Notification
from keyhall.features.streams.models import Stream, StreamStatus
from tests.features.streams.factories import (
    LIVE_URL,
    RECORDING_URL,
    create_recording,
    create_stream,
)
from tests.support.concurrency import run_concurrently
from tests.support.database import list_records, reload

STREAM_BODY = {"title": "Town hall", "scheduledAt": "2030-03-01T15:00:00Z"}


def list_titles(client, section):
    items = client.get("/streams", query_string={"section": section}).json["items"]
    return [item["title"] for item in items]


def publish_upload(client, stream, file_name="lesson.mp4"):
    with (SEED_DATA_DIRECTORY / file_name).open("rb") as content:
        url = client.post("/media", data={"file": (content, file_name)}).json["url"]
    return client.put(f"/streams/{stream.id}/recording", json={"recordingUrl": url})


def test_scheduled_stream_is_upcoming(admin_client, agent_client):
    admin_client.post("/streams", json=STREAM_BODY)

    assert list_titles(agent_client, "upcoming") == ["Town hall"]


def test_repeated_create_adds_one_stream(admin_client):
    body = STREAM_BODY | {"id": str(uuid4())}

    admin_client.post("/streams", json=body)
    admin_client.post("/streams", json=body)

    assert len(list_records(Stream)) == 1


def test_repeated_tag_keeps_its_first_spelling(admin_client):
    response = admin_client.post("/streams", json=STREAM_BODY | {"tags": ["MLS", "mls ", "Q1"]})

    assert response.json["tags"] == ["MLS", "Q1"]


@pytest.mark.parametrize("url", ["rtmp://live.example.com/a", "file:///a.m3u8", "/me"])
def test_live_url_must_be_http(admin_client, url):
    response = admin_client.post("/streams", json=STREAM_BODY | {"liveUrl": url})

    assert "liveUrl" in response.json["fields"]


def test_missed_stream_is_listed_for_admins_only(admin_client, agent_client):
    create_stream(scheduled_at=get_current_time() - timedelta(hours=4))

    assert list_titles(agent_client, "upcoming") == []
    assert list_titles(admin_client, "unpublished") == ["Sales meeting"]


def test_staff_cannot_list_unpublished_streams(staff_client):
    assert staff_client.get("/streams?section=unpublished").status_code == 403


def test_live_url_is_hidden_from_agent_before_start(agent_client):
    stream = create_stream()

    assert agent_client.get(f"/streams/{stream.id}").json["liveUrl"] is None


def test_started_stream_is_current(admin_client, agent_client):
    admin_client.post(f"/streams/{create_stream().id}/start")

    assert agent_client.get("/streams/current").json["stream"]["liveUrl"] == LIVE_URL


def test_start_needs_live_url(admin_client):
    response = admin_client.post(f"/streams/{create_stream(live_url=None).id}/start")

    assert response.json["code"] == "live_url_missing"


def test_live_stream_keeps_its_url(admin_client):
    stream = create_stream(status=StreamStatus.LIVE)

    response = admin_client.patch(f"/streams/{stream.id}", json={"liveUrl": None})

    assert response.json["code"] == "live_url_missing"


@pytest.mark.parametrize(
    ("status", "action", "event"),
    [(StreamStatus.SCHEDULED, "start", "stream:live"), (StreamStatus.LIVE, "end", "stream:ended")],
)
def test_status_change_emits_event(
    admin_client, agent_client, connect_socket, status, action, event
):
    stream = create_stream(status=status)
    socket = connect_socket(agent_client)

    admin_client.post(f"/streams/{stream.id}/{action}")

    assert socket.receive(event) == {"streamId": str(stream.id), "title": "Sales meeting"}


def test_repeated_start_and_restart_notify_once(admin_client, agent, run_tasks):
    stream = create_stream()

    for action in ("start", "start", "end", "start"):
        assert admin_client.post(f"/streams/{stream.id}/{action}").status_code == 200
    run_tasks()

    notifications = list_records(Notification)
    assert [(each.profile_id, each.path) for each in notifications] == [
        (agent.id, f"/streams/{stream.id}")
    ]


def test_concurrent_starts_leave_one_stream_live(admin, create_client):
    requests = [
        partial(create_client(admin).post, f"/streams/{create_stream().id}/start") for _ in range(4)
    ]

    responses = run_concurrently(requests)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]


def test_early_start_moves_scheduled_time(admin_client):
    stream = create_stream(scheduled_at=get_current_time() + timedelta(days=2))

    response = admin_client.post(f"/streams/{stream.id}/start")

    assert response.json["scheduledAt"] == response.json["startedAt"]


def test_ended_stream_is_neither_current_nor_in_archive(admin_client, agent_client):
    admin_client.post(f"/streams/{create_stream(status=StreamStatus.LIVE).id}/end")

    assert agent_client.get("/streams/current").json == {"stream": None}
    assert list_titles(agent_client, "archive") == []


def test_scheduled_stream_cannot_end(admin_client):
    assert admin_client.post(f"/streams/{create_stream().id}/end").json["code"] == "stream_not_live"


def test_published_stream_cannot_start(admin_client):
    response = admin_client.post(f"/streams/{create_recording().id}/start")

    assert response.json["code"] == "stream_published"


def test_published_link_is_in_archive(admin_client, agent_client):
    stream = create_stream()

    admin_client.put(f"/streams/{stream.id}/recording", json={"recordingUrl": RECORDING_URL})

    assert list_titles(agent_client, "archive") == ["Sales meeting"]


def test_live_stream_cannot_be_published(admin_client):
    stream = create_stream(status=StreamStatus.LIVE)

    assert publish_upload(admin_client, stream).json["code"] == "stream_live"


def test_uploaded_recording_has_duration_and_is_readable(admin_client, agent_client):
    stream = publish_upload(admin_client, create_stream()).json

    assert stream["durationSec"] == 24
    assert agent_client.get(stream["recordingUrl"]).status_code == 200


def test_upload_that_is_no_video_is_rejected(admin_client):
    response = publish_upload(admin_client, create_stream(), "people.json")

    assert response.json["code"] == "unreadable_video"


@pytest.mark.parametrize("suffix", ["", "/recording"])
def test_delete_withdraws_uploaded_recording(admin_client, agent_client, suffix):
    stream = publish_upload(admin_client, create_stream()).json

    admin_client.delete(f"/streams/{stream['id']}{suffix}")

    assert agent_client.get(stream["recordingUrl"]).status_code == 404


def test_live_stream_cannot_be_deleted(admin_client):
    stream = create_stream(status=StreamStatus.LIVE)

    assert admin_client.delete(f"/streams/{stream.id}").status_code == 409
    assert reload(stream).status == StreamStatus.LIVE


def test_audit_event_omits_url_credentials(admin_client):
    url = "https://viewer:secret@live.example.com:8888/hall/index.m3u8?key=secret"

    admin_client.patch(f"/streams/{create_stream().id}", json={"liveUrl": url})

    [event] = list_records(AuditEvent)
    assert event.changes["live_url"]["after"] == "https://live.example.com:8888/hall/index.m3u8"


def test_calendar_file_has_title(agent_client):
    response = agent_client.get(f"/streams/{create_stream().id}/calendar")

    assert "SUMMARY:Sales meeting" in response.text
