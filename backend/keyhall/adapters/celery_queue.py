"""Runs the background tasks on Celery.

Each task has a queue of its own name, which holds at most about one message: a task finds all of
its work in the database, so a second waiting message would add nothing.
"""

from collections.abc import Collection
from datetime import time, timedelta
from functools import partial
from typing import Any

from celery import Celery, Task
from celery.schedules import crontab
from flask import Flask
from sqlalchemy.exc import OperationalError

from keyhall.core.background_sender import (
    REDIS_TIMEOUT_SECONDS,
    BackgroundSender,
    create_redis_client,
    retry_until_success,
)
from keyhall.core.settings import ProductionSettings
from keyhall.core.tasks import BackgroundTask, run_task

ENQUEUE_INTERVAL_SECONDS = 0.1
DAILY_TASK_RETRY_DELAY_SECONDS = 60


def create_celery(settings: ProductionSettings) -> Celery:
    redis = create_redis_client(str(settings.redis_url))

    class CoalescedTask(Task):  # type: ignore[type-arg]
        def apply_async(self, *args: Any, **kwargs: Any) -> Any:
            """Both `delay` and beat call this. After an error, beat would skip a daily run."""
            publish = partial(super().apply_async, *args, **kwargs)
            return retry_until_success(lambda: None if redis.llen(self.name) else publish())

    celery: Celery = Celery("keyhall", broker=str(settings.redis_url), task_cls=CoalescedTask)
    celery.conf.update(
        timezone=settings.default_time_zone,
        task_ignore_result=True,
        broker_transport_options={
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_keepalive": True,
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
    # A daily task that a fault interrupts runs again; the others wait for their next interval.
    is_daily = isinstance(task.schedule, time)

    @celery.task(
        name=task.name,
        queue=task.name,
        shared=False,
        acks_late=is_daily,
        autoretry_for=(OperationalError,) if is_daily else (),
        default_retry_delay=DAILY_TASK_RETRY_DELAY_SECONDS,
        max_retries=None,
    )
    def run_celery_task() -> None:
        run_task(app, task)

    celery.add_periodic_task(convert_schedule(task.schedule), run_celery_task.s(), name=task.name)


def register_tasks(celery: Celery, app: Flask, tasks: Collection[BackgroundTask]) -> None:
    celery.conf.task_queues = {task.name: {"routing_key": task.name} for task in tasks}
    for task in tasks:
        register_task(celery, app, task)


class CeleryTaskQueue:
    def __init__(self, celery: Celery) -> None:
        self.celery = celery
        self.sender = BackgroundSender(
            self.publish_tasks, interval_seconds=ENQUEUE_INTERVAL_SECONDS
        )

    def enqueue(self, task_name: str) -> None:
        self.sender.submit(task_name)

    def publish_tasks(self, task_names: list[str]) -> None:
        for task_name in set(task_names):
            self.celery.tasks[task_name].delay()
