from datetime import timedelta

from keyhall.core.tasks import BackgroundTask
from keyhall.features.feed.service.events import send_reminders

TASKS = [BackgroundTask("feed.send_event_reminders", send_reminders, timedelta(minutes=1))]
