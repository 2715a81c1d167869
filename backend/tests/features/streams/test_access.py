from urllib.parse import urlsplit

import pytest
from pydantic import SecretStr

from keyhall.features.streams.models import StreamStatus
from tests.features.streams.factories import create_stream

BROADCAST_PASSWORD = "0123456789abcdef0123456789abcdef"
HALL_URL = "https://live.example.com:8888/hall/index.m3u8"


@pytest.fixture(autouse=True)
def broadcast_settings(settings):
    settings.broadcast_host = "live.example.com"
    settings.broadcast_password = SecretStr(BROADCAST_PASSWORD)


@pytest.fixture
def stream():
    return create_stream(status=StreamStatus.LIVE, live_url=HALL_URL)


@pytest.fixture
def request_access(anonymous_client):
    def post_hook(password, action="read", path="hall"):
        """Send the body that MediaMTX sends, and return the status code."""
        body = {"user": "viewer", "token": password, "ip": "192.0.2.1", "protocol": "hls"}
        body |= {"id": None, "query": "", "password": password, "action": action, "path": path}
        return anonymous_client.post("/streams/access", json=body).status_code

    return post_hook


def get_playback_url(client, stream):
    return client.get(f"/streams/{stream.id}").json["playbackUrl"]


def get_password(client, stream):
    return urlsplit(get_playback_url(client, stream)).password


def test_viewer_password_allows_watching(agent_client, stream, request_access):
    assert request_access(get_password(agent_client, stream)) == 204


def test_deactivation_revokes_password(admin_client, agent_client, agent, stream, request_access):
    password = get_password(agent_client, stream)

    admin_client.patch(f"/profiles/{agent.id}", json={"active": False})

    assert request_access(password) == 403


def test_sign_out_revokes_password(agent_client, stream, request_access):
    password = get_password(agent_client, stream)

    agent_client.post("/auth/sign-out")

    assert request_access(password) == 401


def test_end_of_stream_revokes_password(admin_client, agent_client, stream, request_access):
    password = get_password(agent_client, stream)

    admin_client.post(f"/streams/{stream.id}/end")

    assert request_access(password) == 401


def test_admin_previews_scheduled_stream(admin_client, request_access):
    assert request_access(get_password(admin_client, create_stream(live_url=HALL_URL))) == 204


@pytest.mark.parametrize("fields", [{"path": "board"}, {"action": "publish"}, {"action": "api"}])
def test_viewer_password_allows_nothing_else(agent_client, stream, request_access, fields):
    assert request_access(get_password(agent_client, stream), **fields) == 401


@pytest.mark.parametrize("action", ["read", "publish"])
@pytest.mark.parametrize("password", ["", "guess", "pässword"])
def test_wrong_password_is_refused(request_access, action, password):
    assert request_access(password, action) == 401


def test_broadcast_password_allows_publishing(request_access):
    assert request_access(BROADCAST_PASSWORD, "publish") == 204


def test_nobody_publishes_without_broadcast_password(settings, request_access):
    settings.broadcast_password = None

    assert request_access("", "publish") == 401


def test_playback_url_is_stable(agent_client, stream):
    assert get_playback_url(agent_client, stream) == get_playback_url(agent_client, stream)


def test_agent_never_receives_shared_password(agent_client):
    url = "https://viewer:shared-secret@live.example.com/hall/index.m3u8"
    stream = create_stream(status=StreamStatus.LIVE, live_url=url)

    assert "shared-secret" not in agent_client.get(f"/streams/{stream.id}").text


def test_admin_receives_stored_live_url(admin_client, stream):
    assert admin_client.get(f"/streams/{stream.id}").json["liveUrl"] == HALL_URL


def test_url_on_another_host_is_unchanged(agent_client):
    url = "https://viewer:shared-secret@video.example.net/hall/index.m3u8"
    stream = create_stream(status=StreamStatus.LIVE, live_url=url)

    assert get_playback_url(agent_client, stream) == url
