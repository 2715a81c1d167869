from uuid import uuid4

import requests
from sqlalchemy.orm import Session

from keyhall.features.accounts.models import Profile
from tests.features.accounts.factories import PASSWORD, get_password_hash
from tests.support.sockets import WAIT_TIMEOUT_SECONDS, wait_until


class User:
    """A new profile, signed in on one phone that has a push token."""

    def __init__(self, deployment, **values):
        self.api = deployment.first_api
        self.id = str(uuid4())
        self.email = f"{self.id}@brokerage.example"
        self.push_token = uuid4().hex
        self.token = None
        with Session(deployment.engine) as session, session.begin():
            values |= {"email": self.email, "password_hash": get_password_hash()}
            session.add(Profile(id=self.id, name="Alex Morgan", **values))
        self.token = self.sign_in()
        self.call("PUT", "/me/push-token", token=self.push_token, platform="ios")

    def call(self, method, path, **body):
        response = requests.request(
            method,
            f"{self.api.url}{path}",
            json=body or None,
            headers={"Authorization": f"Bearer {self.token}"},
            timeout=WAIT_TIMEOUT_SECONDS,
        )
        response.raise_for_status()
        return response.json() if response.content else None

    def sign_in(self):
        return self.call("POST", "/auth/sign-in", email=self.email, password=PASSWORD)["token"]


class Conversation:
    def __init__(self, sender, recipient):
        self.sender = sender
        self.recipient = recipient
        self.id = sender.call("POST", "/conversations", profileId=recipient.id)["id"]
        self.path = f"/conversations/{self.id}/messages"

    def send(self, text):
        self.sender.call("POST", self.path, text=text)

    def send_with_retries(self, text):
        """Repeat the request under one ID after a lost connection or a 503, as the app does."""
        message_id = str(uuid4())

        def try_sending():
            try:
                return self.sender.call("POST", self.path, id=message_id, text=text)
            except requests.ConnectionError:
                return None
            except requests.HTTPError as error:
                if error.response.status_code != 503:
                    raise
                return None

        wait_until(try_sending)

    def list_texts(self):
        page = self.recipient.call("GET", f"{self.path}?limit=200")
        return [message["text"] for message in reversed(page["items"])]
