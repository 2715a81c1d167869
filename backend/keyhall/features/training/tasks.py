from datetime import time

from keyhall.core.tasks import BackgroundTask
from keyhall.features.training.service.enrollment import renew_yearly_assignments
from keyhall.features.training.service.notifications import send_reminders
from keyhall.features.training.service.overdue import mark_overdue

# The two that notify run in the morning, so that no push is sent at night.
TASKS = [
    BackgroundTask("training.mark_overdue", mark_overdue, time(3, 5)),
    BackgroundTask("training.renew_assignments", renew_yearly_assignments, time(9, 50)),
    BackgroundTask("training.send_reminders", send_reminders, time(10, 0)),
]
