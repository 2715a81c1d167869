from datetime import timedelta

from keyhall.core.tasks import BackgroundTask
from keyhall.features.escalations.service.assignment import assign_waiting_escalations
from keyhall.features.escalations.service.reminders import send_reminders

INTERVAL = timedelta(minutes=10)

TASKS = [
    BackgroundTask("escalations.assign_waiting", assign_waiting_escalations, INTERVAL),
    BackgroundTask("escalations.send_reminders", send_reminders, INTERVAL),
]
