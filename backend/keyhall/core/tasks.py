"""Background tasks.

A task takes no arguments: it finds its work in the database, and running it twice is harmless.
Every task runs on a schedule, so a lost `enqueue_task` call only delays the work.
"""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import time, timedelta

from flask import Flask

from keyhall.core.database import open_transaction, run_after_commit
from keyhall.core.services import get_services


@dataclass(frozen=True)
class BackgroundTask:
    name: str
    run: Callable[[], None]
    # An interval, or a time of day in DEFAULT_TIME_ZONE.
    schedule: timedelta | time


def enqueue_task(task_name: str) -> None:
    """Run the task soon after the current transaction commits."""
    run_after_commit(lambda: get_services().task_queue.enqueue(task_name))


def run_task(app: Flask, task: BackgroundTask) -> None:
    with open_transaction(app):
        task.run()
