from datetime import time, timedelta

from sqlalchemy import delete

from keyhall.core.clock import get_current_time
from keyhall.core.database import get_session
from keyhall.core.tasks import BackgroundTask
from keyhall.features.accounts.models import EmailCode, SsoAttempt
from keyhall.features.accounts.service.mail import DELIVER_MAIL_TASK, deliver_mail
from keyhall.features.accounts.service.sessions import delete_expired_sessions


def delete_expired_challenges() -> None:
    now = get_current_time()
    get_session().execute(delete(EmailCode).where(EmailCode.expires_at <= now))
    get_session().execute(delete(SsoAttempt).where(SsoAttempt.expires_at <= now))


TASKS = [
    BackgroundTask(DELIVER_MAIL_TASK, deliver_mail, timedelta(seconds=15)),
    BackgroundTask(
        "accounts.delete_expired_challenges", delete_expired_challenges, timedelta(hours=1)
    ),
    BackgroundTask("accounts.delete_expired_sessions", delete_expired_sessions, time(3, 0)),
]
