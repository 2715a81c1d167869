"""The mail outbox: messages are rows, written in the transaction that caused them."""

import logging
from collections.abc import Iterable
from datetime import timedelta

from sqlalchemy import ColumnElement, delete, select

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.core.interfaces.mail import MailDeliveryError
from keyhall.core.services import get_services
from keyhall.core.tasks import enqueue_task
from keyhall.features.accounts.models import OutgoingMail

DELIVER_MAIL_TASK = "accounts.deliver_mail"
# A worker that is killed sends its batch again, so batches are small.
DELIVERY_BATCH_SIZE = 10
FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DOUBLING_COUNT = 7

logger = logging.getLogger(__name__)


def queue_mail(messages: Iterable[OutgoingMail]) -> None:
    get_session().add_all(messages)
    enqueue_task(DELIVER_MAIL_TASK)


def delete_mail(condition: ColumnElement[bool]) -> None:
    """Skips the messages that a worker is sending, instead of waiting for the mail server."""
    idle_ids = select(OutgoingMail.id).where(condition).with_for_update(skip_locked=True)
    get_session().execute(delete(OutgoingMail).where(OutgoingMail.id.in_(idle_ids)))


def deliver_message(message: OutgoingMail) -> None:
    try:
        get_services().mailer.send(message.recipient, message.subject, message.body)
    except MailDeliveryError as error:
        logger.warning("Mail delivery failed: %s", error, extra={"mail_id": message.id})
        doubling_count = min(message.failure_count, MAX_RETRY_DOUBLING_COUNT)
        message.due_at = get_current_time() + FIRST_RETRY_DELAY * 2**doubling_count
        message.failure_count += 1
    else:
        get_session().delete(message)


def deliver_mail() -> None:
    now = get_current_time()
    delete_mail(OutgoingMail.expires_at <= now)
    statement = (
        select(OutgoingMail)
        .where(OutgoingMail.due_at <= now, OutgoingMail.expires_at > now)
        # A code expires first, so it does not wait behind the invitations of a roster.
        .order_by(OutgoingMail.expires_at)
        .limit(DELIVERY_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    messages = get_session().scalars(statement).all()
    for message in messages:
        deliver_message(message)
    if len(messages) == DELIVERY_BATCH_SIZE:
        enqueue_task(DELIVER_MAIL_TASK)
