"""Runs queued and scheduled tasks inside the development API, in place of Celery."""

import logging
import time
from datetime import timedelta
from threading import Thread

from flask import Flask

from dev.fakes import MemoryTaskQueue
from keyhall.core.tasks import BackgroundTask, run_task
from keyhall.features import load_tasks

# A development server rarely runs overnight, so nightly tasks run at start and then hourly.
NIGHTLY_TASK_INTERVAL = timedelta(hours=1)

logger = logging.getLogger(__name__)


def consume_tasks(app: Flask, queue: MemoryTaskQueue) -> None:
    tasks = load_tasks()
    while True:
        task_name = queue.task_names.get()
        try:
            run_task(app, tasks[task_name])
        except Exception:
            logger.exception("Task failed", extra={"task_name": task_name})


def schedule_task(queue: MemoryTaskQueue, task: BackgroundTask) -> None:
    interval = task.schedule if isinstance(task.schedule, timedelta) else NIGHTLY_TASK_INTERVAL
    while True:
        queue.enqueue(task.name)
        time.sleep(interval.total_seconds())


def start_task_runner(app: Flask, queue: MemoryTaskQueue) -> None:
    Thread(target=consume_tasks, args=(app, queue), daemon=True).start()
    for task in load_tasks().values():
        Thread(target=schedule_task, args=(queue, task), daemon=True).start()
