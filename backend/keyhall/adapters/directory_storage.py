import os
import shutil
from pathlib import Path
from typing import IO

from keyhall.core.threads import ThreadQueue, run_in_thread


def write_file(path: Path, content: IO[bytes]) -> None:
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        shutil.copyfileobj(content, file)
        file.flush()
        os.fsync(file.fileno())


class DirectoryMediaStorage:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    def get_path(self, key: str) -> Path:
        # Keys start with a UUID; its first two digits spread the files over 256 directories.
        return self.directory / key[:2] / key

    def save(self, key: str, content: IO[bytes]) -> None:
        run_in_thread(ThreadQueue.DISK, lambda: write_file(self.get_path(key), content))

    def open(self, key: str) -> IO[bytes]:
        return self.get_path(key).open("rb")

    def delete(self, key: str) -> None:
        self.get_path(key).unlink(missing_ok=True)
