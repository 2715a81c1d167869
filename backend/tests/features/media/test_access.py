from datetime import timedelta

import pytest

from keyhall.core.database import open_transaction
from keyhall.features.media.models import Media, MediaAudience, MediaKind
from keyhall.features.media.service.access import (
    InvalidMediaError,
    WrongMediaKindError,
    attach_media,
)
from tests.features.media.factories import PDF_CONTENT, upload_file
from tests.support.database import list_records


@pytest.fixture
def url(agent_client):
    return upload_file(agent_client, PDF_CONTENT)


@pytest.fixture
def link(agent_client, url):
    return agent_client.post(f"{url}/link").json["url"]


@pytest.mark.parametrize(
    ("audience", "expected_agent_status", "expected_admin_status"),
    [
        (MediaAudience.VIEWERS, 404, 404),
        (MediaAudience.STAFF, 404, 200),
        (MediaAudience.EVERYONE, 200, 200),
    ],
)
def test_audience_decides_who_reads(
    app,
    agent,
    url,
    other_agent_client,
    admin_client,
    audience,
    expected_agent_status,
    expected_admin_status,
):
    with open_transaction(app):
        attach_media(url, agent, audience)

    assert other_agent_client.get(url).status_code == expected_agent_status
    assert admin_client.get(url).status_code == expected_admin_status


def test_named_viewer_reads_file(app, agent, url, other_agent, other_agent_client):
    with open_transaction(app):
        attach_media(url, agent, MediaAudience.VIEWERS, viewer_ids=[other_agent.id])

    assert other_agent_client.get(url).data == PDF_CONTENT


def test_only_uploader_attaches_file(app, url, other_agent):
    with open_transaction(app), pytest.raises(InvalidMediaError):
        attach_media(url, other_agent, MediaAudience.EVERYONE)


def test_attaching_checks_kind(app, url, agent):
    with open_transaction(app), pytest.raises(WrongMediaKindError):
        attach_media(url, agent, MediaAudience.EVERYONE, kind=MediaKind.IMAGE)


def test_link_needs_read_access(url, other_agent_client):
    assert other_agent_client.post(f"{url}/link").status_code == 404


def test_link_works_without_header(anonymous_client, link):
    assert anonymous_client.get(link).data == PDF_CONTENT


def test_link_expires(anonymous_client, link, clock):
    clock.shift(timedelta(minutes=61))

    assert anonymous_client.get(link).json["code"] == "invalid_link"


def test_link_ends_with_its_session(anonymous_client, agent_client, link):
    agent_client.post("/auth/sign-out")

    assert anonymous_client.get(link).status_code == 401


def test_link_opens_no_other_file(anonymous_client, agent_client, url, link):
    other_url = upload_file(agent_client, PDF_CONTENT)

    assert anonymous_client.get(link.replace(url, other_url)).status_code == 403


def test_cleanup_deletes_only_unattached_files(app, agent, agent_client, url, run_tasks, clock):
    upload_file(agent_client, PDF_CONTENT)
    with open_transaction(app):
        attach_media(url, agent, MediaAudience.VIEWERS)

    clock.shift(timedelta(days=91))
    run_tasks("media.delete_unattached")

    assert [media.url for media in list_records(Media)] == [url]
