import io

from keyhall.features.streams.transcript_text import MAX_FILE_BYTES
from tests.features.streams.factories import create_recording


def upload_transcript(client, stream, content):
    data = {"file": (io.BytesIO(content), "meeting.srt")}
    return client.post(f"/streams/{stream.id}/transcript", data=data)


def list_texts(client, stream):
    return [line["text"] for line in client.get(f"/streams/{stream.id}/transcript").json["lines"]]


def test_upload_replaces_transcript(admin_client, agent_client):
    stream = create_recording("Old text.\nMore old text.")

    upload_transcript(admin_client, stream, b"1\r\n00:00:01,000 --> 00:00:02,000\r\nNew text.\r\n")

    assert list_texts(agent_client, stream) == ["New text."]


def test_pasted_text_is_searchable(admin_client, agent_client):
    stream = create_recording()

    admin_client.put(f"/streams/{stream.id}/transcript", json={"text": "Lockbox codes change."})

    [item] = agent_client.get("/streams?query=lockbox").json["items"]
    assert item["hit"]["startSec"] is None


def test_deleted_transcript_is_not_searchable(admin_client, agent_client):
    stream = create_recording("Lockbox codes change.")

    admin_client.delete(f"/streams/{stream.id}/transcript")

    assert agent_client.get("/streams?query=lockbox").json["items"] == []


def test_rejected_upload_keeps_transcript(admin_client):
    stream = create_recording("Old text.")

    response = upload_transcript(admin_client, stream, b"%PDF-1.7 minutes")

    assert response.json["code"] == "invalid_transcript"
    assert list_texts(admin_client, stream) == ["Old text."]


def test_oversized_upload_is_refused(admin_client):
    response = upload_transcript(admin_client, create_recording(), b"a" * (MAX_FILE_BYTES + 1))

    assert response.status_code == 413


def test_longest_transcript_of_distinct_words_is_stored(admin_client):
    text = " ".join(f"{number:05x}" for number in range(66_000))

    response = upload_transcript(admin_client, create_recording(), text.encode())

    assert response.json["transcriptLineCount"] == 2000


def test_agent_cannot_read_transcript_before_publication(agent_client):
    stream = create_recording("Draft.", recording_url=None)

    assert agent_client.get(f"/streams/{stream.id}/transcript").status_code == 404
