"""Runs blocking work in a native thread, so that the gevent worker keeps answering."""

from collections.abc import Callable
from enum import Enum, auto
from threading import Lock
from typing import TypeVar

import gevent

ResultType = TypeVar("ResultType")


class ThreadQueue(Enum):
    """Each queue runs one function at a time.

    Native threads that compete for a lock which gevent has patched can hang for good. Two calls
    into one library share its locks, including those of the modules that it imports on first use.
    """

    DISK = auto()
    IMAGE = auto()
    FILE_PARSING = auto()
    PASSWORD = auto()
    PDF = auto()
    POLICY_INDEX = auto()


LOCKS_BY_QUEUE = {queue: Lock() for queue in ThreadQueue}


def run_in_thread(queue: ThreadQueue, function: Callable[[], ResultType]) -> ResultType:
    """`function` has no app context or database session, and must not use a socket."""

    # The pool prints the traceback of any exception that leaves it, expected ones included.
    def capture_outcome() -> tuple[ResultType] | Exception:
        try:
            return (function(),)
        except Exception as error:  # noqa: BLE001
            return error

    with LOCKS_BY_QUEUE[queue]:
        outcome = gevent.get_hub().threadpool.apply(capture_outcome)
    if isinstance(outcome, Exception):
        raise outcome
    return outcome[0]
