from typing import Protocol


class MailDeliveryError(Exception):
    """The mail server is unreachable or refused the message."""


class Mailer(Protocol):
    def send(self, recipient: str, subject: str, body: str) -> None:
        """Send a plain-text message or raise MailDeliveryError."""
