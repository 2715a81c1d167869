import smtplib
import ssl

from flask import Flask
from flask_mail import BadHeaderError, Connection, Mail, Message

from keyhall.core.interfaces.mail import MailDeliveryError
from keyhall.core.settings import ProductionSettings

SMTP_TIMEOUT_SECONDS = 20
IMPLICIT_TLS_PORT = 465


def connect_to_server(settings: ProductionSettings) -> smtplib.SMTP:
    server, port = settings.mail_server, settings.mail_port
    tls_context = ssl.create_default_context()
    if settings.mail_use_tls and port == IMPLICIT_TLS_PORT:
        return smtplib.SMTP_SSL(server, port, timeout=SMTP_TIMEOUT_SECONDS, context=tls_context)
    host = smtplib.SMTP(server, port, timeout=SMTP_TIMEOUT_SECONDS)
    if settings.mail_use_tls:
        host.starttls(context=tls_context)
    return host


class VerifiedConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any TLS certificate."""

    def __init__(self, mail: Mail, settings: ProductionSettings) -> None:
        super().__init__(mail)
        self.settings = settings

    def configure_host(self) -> smtplib.SMTP:
        settings = self.settings
        host = connect_to_server(settings)
        if settings.mail_username and settings.mail_password:
            host.login(settings.mail_username, settings.mail_password.get_secret_value())
        return host


class SmtpMailer:
    def __init__(self, settings: ProductionSettings) -> None:
        self.settings = settings
        self.mail = Mail()

    def init_app(self, app: Flask) -> None:
        app.config["MAIL_DEFAULT_SENDER"] = self.settings.mail_default_sender
        self.mail.init_app(app)

    def send(self, recipient: str, subject: str, body: str) -> None:
        try:
            with VerifiedConnection(self.mail, self.settings) as connection:
                connection.send(Message(subject=subject, recipients=[recipient], body=body))
        # A malformed message must fail alone, or it would block those behind it.
        except (OSError, BadHeaderError, UnicodeError) as error:
            raise MailDeliveryError(
                f"mail_server={self.settings.mail_server} failed: {type(error).__name__}"
            ) from error
