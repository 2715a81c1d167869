from datetime import time

from keyhall.core.tasks import BackgroundTask
from keyhall.features.accounts.sessions import delete_expired_sessions

TASKS = [BackgroundTask("accounts.delete_expired_sessions", delete_expired_sessions, time(3, 0))]
