class Chat:
    """One assistant session, driven through the API."""

    def __init__(self, client):
        self.client = client
        self.id = client.post("/assistant/sessions", json={}).json["id"]
        self.turns_path = f"/assistant/sessions/{self.id}/turns"

    def post_turn(self, text, **values):
        return self.client.post(self.turns_path, json={"text": text} | values)

    def ask(self, text, **values):
        response = self.post_turn(text, **values)
        assert response.status_code == 201, response.json
        return response.json

    def list_turns(self):
        return self.client.get(self.turns_path).json["items"]
