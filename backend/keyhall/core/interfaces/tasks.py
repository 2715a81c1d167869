from typing import Protocol


class TaskQueue(Protocol):
    def enqueue(self, task_name: str) -> None: ...
