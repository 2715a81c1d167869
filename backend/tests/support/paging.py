def list_all_items(client, path, **query):
    """Follow `nextCursor` to the end of a list route."""
    items = []
    while True:
        page = client.get(path, query_string=query).json
        items += page["items"]
        if page["nextCursor"] is None:
            return items
        query["cursor"] = page["nextCursor"]
