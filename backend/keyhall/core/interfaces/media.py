from typing import IO, Protocol


class MediaStorage(Protocol):
    def save(self, key: str, content: IO[bytes]) -> None:
        """Store `content` from its current position, without holding it whole in memory."""

    def open(self, key: str) -> IO[bytes]:
        """Return a seekable stream, which the caller closes, or raise FileNotFoundError."""

    def delete(self, key: str) -> None:
        """Remove `key`; a missing key is not an error."""
