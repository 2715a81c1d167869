from collections.abc import Callable
from typing import TypeVar

import gevent

ResultType = TypeVar("ResultType")


def run_in_thread(function: Callable[[], ResultType]) -> ResultType:
    """Run blocking `function` off the gevent loop. It has no app context or database session."""

    # The pool prints the traceback of any exception that leaves it, expected ones included.
    def capture_outcome() -> tuple[ResultType] | Exception:
        try:
            return (function(),)
        except Exception as error:  # noqa: BLE001
            return error

    outcome = gevent.get_hub().threadpool.apply(capture_outcome)
    if isinstance(outcome, Exception):
        raise outcome
    return outcome[0]
