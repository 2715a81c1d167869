"""Single-use codes that prove ownership of an address, to set up an account or reset a password."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.core.services import get_settings
from keyhall.features.accounts.models import EmailCode, OutgoingMail
from keyhall.features.accounts.schemas import CODE_LENGTH
from keyhall.features.accounts.service.admission import is_admitted
from keyhall.features.accounts.service.mail import delete_mail, queue_mail

CODE_LIFETIME_MINUTES = 15
MAX_FAILURE_COUNT = 5
CODE_MAIL_SUBJECT = "Your Keyhall code"
CODE_MAIL_BODY = """\
Your code for Keyhall at {brokerage_name} is:

{code}

Enter it in the app within {lifetime_minutes} minutes. It works once.

If you didn't ask for a code, ignore this message: your account is unchanged.
Nobody at your brokerage will ever ask you for it.
"""


def hash_code(email: str, code: str) -> str:
    """Keyed, because so few codes exist that a plain hash could be reversed."""
    key = get_settings().secret_key.get_secret_value().encode()
    return hmac.digest(key, f"email_code:{email}:{code}".encode(), "sha256").hex()


def send_code(email: str) -> None:
    """Replace the code of `email`. An address that is not admitted gets the work but no mail."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    expires_at = get_current_time() + timedelta(minutes=CODE_LIFETIME_MINUTES)
    values = {"code_hash": hash_code(email, code), "failure_count": 0, "expires_at": expires_at}
    get_session().execute(
        insert(EmailCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[EmailCode.email], set_=values)
    )
    delete_mail((OutgoingMail.recipient == email) & (OutgoingMail.subject == CODE_MAIL_SUBJECT))
    body = CODE_MAIL_BODY.format(
        brokerage_name=get_settings().brokerage_name,
        code=code,
        lifetime_minutes=CODE_LIFETIME_MINUTES,
    )
    message = OutgoingMail(
        recipient=email, subject=CODE_MAIL_SUBJECT, body=body, expires_at=expires_at
    )
    queue_mail([message] if is_admitted(email) else [])


def check_code(email: str, code: str) -> bool:
    """Count a wrong `code`, which the caller must commit. The row stays locked until then."""
    stored_code = get_session().get(EmailCode, email, with_for_update=True)
    if (
        stored_code is None
        or stored_code.expires_at <= get_current_time()
        or stored_code.failure_count >= MAX_FAILURE_COUNT
    ):
        return False
    is_match = hmac.compare_digest(stored_code.code_hash, hash_code(email, code))
    if not is_match:
        stored_code.failure_count += 1
    return is_match


def delete_code(email: str) -> None:
    get_session().execute(delete(EmailCode).where(EmailCode.email == email))
