from collections.abc import Iterable
from datetime import time, timedelta
from typing import get_args

from celery import Celery
from celery.schedules import crontab
from flask import Flask

from keyhall.core.settings import ProductionSettings
from keyhall.core.tasks import BackgroundTask, QueueName, run_task

BROKER_CONNECT_TIMEOUT_SECONDS = 0.5


def create_celery(settings: ProductionSettings) -> Celery:
    celery = Celery("keyhall", broker=str(settings.redis_url))
    celery.conf.update(
        timezone=settings.default_time_zone,
        task_ignore_result=True,
        task_default_queue="default",
        task_queues={name: {"routing_key": name} for name in get_args(QueueName)},
        # A request must not wait for Redis to come back: the schedule runs the task later.
        task_publish_retry=False,
        broker_transport_options={
            "socket_connect_timeout": BROKER_CONNECT_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        broker_connection_max_retries=None,
        worker_hijack_root_logger=False,
        worker_prefetch_multiplier=1,
    )
    return celery


def convert_schedule(schedule: timedelta | time) -> float | crontab:
    if isinstance(schedule, time):
        return crontab(hour=schedule.hour, minute=schedule.minute)
    return schedule.total_seconds()


def register_task(celery: Celery, app: Flask, task: BackgroundTask) -> None:
    @celery.task(name=task.name, queue=task.queue, shared=False)
    def run_celery_task() -> None:
        run_task(app, task)

    celery.add_periodic_task(convert_schedule(task.schedule), run_celery_task.s(), name=task.name)


def register_tasks(celery: Celery, app: Flask, tasks: Iterable[BackgroundTask]) -> None:
    for task in tasks:
        register_task(celery, app, task)


class CeleryTaskQueue:
    def __init__(self, celery: Celery) -> None:
        self.celery = celery

    def enqueue(self, task_name: str) -> None:
        self.celery.tasks[task_name].delay()
