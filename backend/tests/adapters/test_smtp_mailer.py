from contextlib import contextmanager

import pytest
from flask import Flask
from werkzeug.serving import load_ssl_context, make_ssl_devcert

from keyhall.adapters import smtp_mailer
from keyhall.core.interfaces.mail import MailDeliveryError
from keyhall.core.settings import ProductionSettings
from tests.faults.outside_servers import MailServer

RECIPIENT = "agent@brokerage.example"


@contextmanager
def run_mail_server(**tls_options):
    mail_server = MailServer(**tls_options)
    mail_server.server.start()
    try:
        yield mail_server
    finally:
        mail_server.server.stop()


def send_mail(mail_server, recipient=RECIPIENT, subject="Code", *, use_tls=False):
    settings = ProductionSettings.model_construct(
        mail_server="localhost",
        mail_port=mail_server.server.port,
        mail_use_tls=use_tls,
        mail_default_sender="keyhall@brokerage.example",
    )
    mailer, app = smtp_mailer.SmtpMailer(settings), Flask(__name__)
    mailer.init_app(app)
    with app.app_context():
        mailer.send(recipient, subject, "Grüße")


@pytest.fixture
def mail_server():
    with run_mail_server() as mail_server:
        yield mail_server


@pytest.fixture(scope="module")
def certificate_paths(tmp_path_factory):
    """The self-signed certificate and its key."""
    return make_ssl_devcert(str(tmp_path_factory.mktemp("tls") / "mail"), host="localhost")


@pytest.fixture(params=["starttls", "implicit"])
def tls_mail_server(request, certificate_paths, monkeypatch):
    is_implicit = request.param == "implicit"
    option_name = "ssl_context" if is_implicit else "tls_context"
    with run_mail_server(**{option_name: load_ssl_context(*certificate_paths)}) as mail_server:
        if is_implicit:
            monkeypatch.setattr(smtp_mailer, "IMPLICIT_TLS_PORT", mail_server.server.port)
        yield mail_server


def test_server_with_trusted_certificate_gets_mail(tls_mail_server, certificate_paths, monkeypatch):
    monkeypatch.setenv("SSL_CERT_FILE", certificate_paths[0])

    send_mail(tls_mail_server, use_tls=True)

    assert tls_mail_server.received_items == [RECIPIENT]


def test_server_with_untrusted_certificate_gets_no_mail(tls_mail_server):
    with pytest.raises(MailDeliveryError, match="SSLCertVerificationError"):
        send_mail(tls_mail_server, use_tls=True)

    assert tls_mail_server.received_items == []


def test_server_without_tls_gets_no_mail_when_tls_is_set(mail_server):
    with pytest.raises(MailDeliveryError):
        send_mail(mail_server, use_tls=True)

    assert mail_server.received_items == []


def test_international_domain_is_sent_in_ascii(mail_server):
    send_mail(mail_server, "agent@büro.example", "Einladung für Zoë")

    assert mail_server.received_items == ["agent@xn--bro-hoa.example"]


def test_malformed_message_is_a_delivery_error(mail_server):
    with pytest.raises(MailDeliveryError):
        send_mail(mail_server, subject="Code\nBcc: other@brokerage.example")
