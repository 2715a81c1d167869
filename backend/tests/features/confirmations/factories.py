def publish_must_read(client, **fields):
    """Return the ID of a new announcement that requires confirmation."""
    body = {"type": "announcement", "body": "New buyer agreement", "requiresConfirmation": True}
    return client.post("/posts", json=body | fields).json["id"]


def create_must_read_article(client, **fields):
    body = {"title": "Fair housing", "body": "Treat all alike.", "topic": "compliance"}
    defaults = {"published": True, "requiresConfirmation": True}
    return client.post("/articles", json=body | defaults | fields).json["id"]


def confirm_reading(client, subject_id, revision=1):
    return client.put(f"/must-reads/{subject_id}/confirmation", json={"revision": revision})
