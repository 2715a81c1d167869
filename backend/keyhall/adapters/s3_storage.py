"""Stores media in a private bucket of Amazon S3 or a compatible server."""

import io
import logging
from collections.abc import Iterator
from contextlib import contextmanager
from typing import IO, Any

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from keyhall.core.errors import ServiceUnavailableError

READ_BLOCK_BYTES = 1024 * 1024
CLIENT_CONFIG = Config(
    connect_timeout=5,
    read_timeout=30,
    retries={"mode": "standard", "total_max_attempts": 2},
    max_pool_connections=50,
    # Several compatible servers refuse the checksum trailers that boto3 sends by default.
    request_checksum_calculation="when_required",
    response_checksum_validation="when_required",
)

logger = logging.getLogger(__name__)


@contextmanager
def translate_errors(key: str) -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        if isinstance(error, ClientError) and error.response["Error"]["Code"] == "404":
            raise FileNotFoundError(key) from error
        logger.exception("Media store request failed", extra={"key": key})
        raise ServiceUnavailableError("The media store is unavailable; retry") from error


class S3ObjectReader(io.RawIOBase):
    """A seekable view of an object. Each read is one Range request."""

    def __init__(self, client: Any, bucket: str, key: str) -> None:
        self.client = client
        self.bucket = bucket
        self.key = key
        self.position = 0
        with translate_errors(key):
            self.byte_count: int = client.head_object(Bucket=bucket, Key=key)["ContentLength"]

    def readable(self) -> bool:
        return True

    def seekable(self) -> bool:
        return True

    def seek(self, offset: int, whence: int = io.SEEK_SET) -> int:
        origin = {io.SEEK_SET: 0, io.SEEK_CUR: self.position, io.SEEK_END: self.byte_count}[whence]
        if origin + offset < 0:
            raise OSError(f"offset={offset} is before the start of key={self.key}")
        self.position = origin + offset
        return self.position

    def read_range(self, max_byte_count: int) -> bytes:
        end = min(self.position + max_byte_count, self.byte_count)
        if end <= self.position:
            return b""
        with translate_errors(self.key):
            response = self.client.get_object(
                Bucket=self.bucket, Key=self.key, Range=f"bytes={self.position}-{end - 1}"
            )
            content: bytes = response["Body"].read()
        self.position += len(content)
        return content

    def readinto(self, buffer: Any) -> int:
        content = self.read_range(len(buffer))
        buffer[: len(content)] = content
        return len(content)

    def readall(self) -> bytes:
        return self.read_range(self.byte_count)


class S3MediaStorage:
    def __init__(self, bucket: str, endpoint_url: str | None) -> None:
        """boto3 finds the region and the credentials in its own AWS_* variables or a role."""
        self.bucket = bucket
        self.client = boto3.Session().client("s3", endpoint_url=endpoint_url, config=CLIENT_CONFIG)

    def save(self, key: str, content: IO[bytes]) -> None:
        # This streams `content`, where upload_fileobj would buffer up to ten parts of 8 MB.
        with translate_errors(key):
            self.client.put_object(Bucket=self.bucket, Key=key, Body=content)

    def open(self, key: str) -> IO[bytes]:
        return io.BufferedReader(S3ObjectReader(self.client, self.bucket, key), READ_BLOCK_BYTES)

    def delete(self, key: str) -> None:
        with translate_errors(key):
            self.client.delete_object(Bucket=self.bucket, Key=key)
