from datetime import timedelta
from functools import partial
from unittest.mock import patch
from uuid import uuid4

from keyhall.core.audit import AuditEvent
from keyhall.core.interfaces.mail import MailDeliveryError
from keyhall.features.accounts.models import OutgoingMail
from keyhall.features.accounts.service.mail import DELIVER_MAIL_TASK, DELIVERY_BATCH_SIZE
from tests.features.accounts.factories import create_invitation
from tests.support.concurrency import run_concurrently
from tests.support.database import assert_max_queries, list_records

EMAIL = "new.hire@brokerage.example"


def post_invitation(client, email=EMAIL, **fields):
    return client.post("/invitations", json={"email": email, **fields})


def list_recipients(services):
    return [message.recipient for message in services.mailer.messages]


def test_invitation_is_mailed_by_task(admin_client, services, run_tasks):
    post_invitation(admin_client, EMAIL.upper())
    assert list_recipients(services) == []

    run_tasks()

    assert list_recipients(services) == [EMAIL]


def test_invitation_is_audited_with_role(admin_client):
    post_invitation(admin_client, role="staff")

    [event] = list_records(AuditEvent)
    assert (event.subject_label, event.changes["role"]["after"]) == (EMAIL, "staff")


def test_repeated_request_mails_once(admin_client, services, run_tasks):
    invitation_id = uuid4()

    statuses = [post_invitation(admin_client, id=invitation_id).status_code for _ in range(2)]
    run_tasks()

    assert (statuses, list_recipients(services)) == ([201, 201], [EMAIL])


def test_concurrent_invitations_of_one_address_make_one(create_client, admin):
    responses = run_concurrently([partial(post_invitation, create_client(admin)) for _ in range(3)])

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_existing_account_cannot_be_invited(admin_client, agent):
    assert post_invitation(admin_client, agent.email).json["code"] == "email_in_use"


def test_address_with_line_break_is_refused(admin_client):
    assert post_invitation(admin_client, f"{EMAIL}\nBcc: b@other.example").status_code == 422


def test_resend_mails_again(admin_client, services, run_tasks):
    admin_client.post(f"/invitations/{create_invitation(email=EMAIL).id}/resend")
    run_tasks()

    assert list_recipients(services) == [EMAIL]


def test_revocation_cancels_undelivered_mail(admin_client, services, run_tasks):
    admin_client.delete(f"/invitations/{post_invitation(admin_client).json['id']}")
    run_tasks()

    assert list_recipients(services) == []


def test_search_matches_name_without_accents(admin_client):
    create_invitation(name="Zoë Adler", email=EMAIL)
    create_invitation(name="Omar Said")

    with assert_max_queries(2):
        items = admin_client.get("/invitations?query=zoe").json["items"]

    assert [item["email"] for item in items] == [EMAIL]


def test_failed_mail_is_retried_later(admin_client, services, run_tasks, clock):
    post_invitation(admin_client)
    with patch.object(services.mailer, "send", side_effect=MailDeliveryError):
        run_tasks()

    clock.shift(timedelta(seconds=20))
    run_tasks(DELIVER_MAIL_TASK)

    assert list_recipients(services) == [EMAIL]


def test_undelivered_code_is_deleted_at_expiry(anonymous_client, agent, services, run_tasks, clock):
    anonymous_client.post("/auth/codes", json={"email": agent.email})

    clock.shift(timedelta(minutes=16))
    run_tasks()

    assert (list_records(OutgoingMail), list_recipients(services)) == ([], [])


def test_code_is_delivered_before_queued_invitations(admin_client, agent, services, run_tasks):
    for index in range(DELIVERY_BATCH_SIZE + 1):
        post_invitation(admin_client, f"hire{index}@brokerage.example")
    admin_client.post("/auth/codes", json={"email": agent.email})

    run_tasks()

    assert list_recipients(services)[0] == agent.email
