from datetime import timedelta

from keyhall.core.tasks import BackgroundTask
from keyhall.features.bookings.service.notifications import send_reminders

TASKS = [BackgroundTask("bookings.send_reminders", send_reminders, timedelta(minutes=1))]
