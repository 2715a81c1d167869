def start_conversation(client, peer):
    """Return the path of the conversation between the client's user and `peer`."""
    conversation = client.post("/conversations", json={"profileId": str(peer.id)}).json
    return f"/conversations/{conversation['id']}"


def send_message(client, conversation_path, text="Is the lockbox code the same?", **fields):
    return client.post(f"{conversation_path}/messages", json={"text": text, **fields})


def mark_read(client, conversation_path, sequence):
    return client.put(f"{conversation_path}/read-position", json={"sequence": sequence})


def list_messages(client, conversation_path):
    return client.get(f"{conversation_path}/messages").json["items"]


def get_unread_count(client):
    return client.get("/conversations/unread-count").json["count"]
