from typing import IO

import gevent


class CooperativeInput:
    """A request body that lets the worker's other requests run between two reads.

    gevent switches only when a read would block. A proxy that has buffered an upload sends it
    faster than it is parsed, so no read ever does.
    """

    def __init__(self, body: IO[bytes]) -> None:
        self.body = body

    def read(self, size: int = -1) -> bytes:
        gevent.sleep(0)
        return self.body.read(size)
