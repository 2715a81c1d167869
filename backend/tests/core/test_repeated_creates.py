from uuid import uuid4

from keyhall.core.records import REPLAY_HEADER


def test_only_repeated_create_is_marked_as_replayed(staff_client):
    body = {"id": str(uuid4()), "type": "update", "body": "Signs are in."}

    responses = [staff_client.post("/posts", json=body) for _ in range(2)]

    assert [response.headers.get(REPLAY_HEADER) for response in responses] == [None, "true"]
