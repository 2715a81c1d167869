from datetime import time, timedelta

from keyhall.core.tasks import BackgroundTask
from keyhall.features.training.service.enrollment import renew_yearly_assignments
from keyhall.features.training.service.notifications import send_reminders
from keyhall.features.training.service.overdue import mark_overdue

# The two tasks that notify act on the learners in whose office it is daytime.
NOTIFICATION_INTERVAL = timedelta(minutes=15)

TASKS = [
    BackgroundTask("training.mark_overdue", mark_overdue, time(3, 5)),
    BackgroundTask("training.renew_assignments", renew_yearly_assignments, NOTIFICATION_INTERVAL),
    BackgroundTask("training.send_reminders", send_reminders, NOTIFICATION_INTERVAL),
]
