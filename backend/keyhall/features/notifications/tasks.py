from datetime import time, timedelta

from keyhall.core.tasks import BackgroundTask
from keyhall.features.notifications.service import delivery, inbox, sending

SWEEP_INTERVAL = timedelta(seconds=15)

TASKS = [
    BackgroundTask(sending.EXPAND_BROADCASTS_TASK, delivery.expand_broadcasts, SWEEP_INTERVAL),
    BackgroundTask(sending.DELIVER_PUSHES_TASK, delivery.deliver_pushes, SWEEP_INTERVAL),
    BackgroundTask("notifications.delete_old", inbox.delete_old_notifications, time(3, 10)),
]
