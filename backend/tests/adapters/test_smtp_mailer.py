import pytest
from flask import Flask

from keyhall.adapters.smtp_mailer import SmtpMailer
from keyhall.core.interfaces.mail import MailDeliveryError
from keyhall.core.settings import ProductionSettings
from tests.faults.outside_servers import MailServer


@pytest.fixture
def mail_server():
    mail_server = MailServer()
    mail_server.server.start()
    yield mail_server
    mail_server.server.stop()


@pytest.fixture
def send_mail(mail_server):
    def send_with_settings(recipient="agent@brokerage.example", subject="Code", *, use_tls=False):
        settings = ProductionSettings.model_construct(
            mail_server="127.0.0.1",
            mail_port=mail_server.server.port,
            mail_use_tls=use_tls,
            mail_default_sender="keyhall@brokerage.example",
        )
        mailer, app = SmtpMailer(settings), Flask(__name__)
        mailer.init_app(app)
        with app.app_context():
            mailer.send(recipient, subject, "Grüße")

    return send_with_settings


def test_server_without_tls_gets_no_mail_when_tls_is_set(send_mail, mail_server):
    with pytest.raises(MailDeliveryError):
        send_mail(use_tls=True)

    assert mail_server.received_items == []


def test_international_domain_is_sent_in_ascii(send_mail, mail_server):
    send_mail("agent@büro.example", "Einladung für Zoë")

    assert mail_server.received_items == ["agent@xn--bro-hoa.example"]


def test_malformed_message_is_a_delivery_error(send_mail):
    with pytest.raises(MailDeliveryError):
        send_mail(subject="Code\nBcc: other@brokerage.example")
