import io
import os
import random
import sys
import threading
import tracemalloc

import pytest
import requests

from keyhall.adapters.s3_storage import READ_BLOCK_BYTES, S3MediaStorage
from keyhall.core.database import open_transaction
from keyhall.core.pdf import render_pdf
from keyhall.features.media.service.attachments import attach_document
from keyhall.features.media.service.uploads import MAX_FILE_BYTES
from tests.faults.processes import Process, find_free_port
from tests.support.sockets import wait_until

pytestmark = pytest.mark.xdist_group("s3")

CONTENT = b"%PDF-1.7" + random.Random(1).randbytes(2 * READ_BLOCK_BYTES)


def is_answering(url):
    try:
        return requests.get(url, timeout=60).ok
    except requests.ConnectionError:
        return False


@pytest.fixture(scope="module")
def endpoint_url(tmp_path_factory):
    """moto runs in its own process, so that its memory does not count as the adapter's."""
    port = find_free_port()
    command = [sys.executable, "-m", "moto.server", "--host=127.0.0.1", f"--port={port}"]
    server = Process("moto", command, {"PATH": os.environ["PATH"]}, tmp_path_factory.mktemp("s3"))
    server.start()
    try:
        wait_until(lambda: is_answering(f"http://127.0.0.1:{port}"))
        yield f"http://127.0.0.1:{port}"
    finally:
        server.kill()


@pytest.fixture
def storage(services, endpoint_url, monkeypatch):
    monkeypatch.setenv("AWS_ACCESS_KEY_ID", "test")
    monkeypatch.setenv("AWS_SECRET_ACCESS_KEY", "test")
    monkeypatch.setenv("AWS_DEFAULT_REGION", "us-east-1")
    monkeypatch.setenv("AWS_EC2_METADATA_DISABLED", "true")
    services.media_storage = S3MediaStorage("media", endpoint_url)
    services.media_storage.client.create_bucket(Bucket="media")
    return services.media_storage


def upload_file(client, content):
    return client.post("/media", data={"file": (content, "handbook.pdf")})


def test_uploaded_file_downloads_unchanged(storage, agent_client):
    url = upload_file(agent_client, io.BytesIO(CONTENT)).json["url"]

    assert agent_client.get(url).data == CONTENT


def test_range_request_reads_only_its_block(storage, agent_client):
    url = upload_file(agent_client, io.BytesIO(CONTENT)).json["url"]
    ranges = []
    storage.client.meta.events.register(
        "provide-client-params.s3.GetObject", lambda params, **_: ranges.append(params["Range"])
    )

    response = agent_client.get(url, headers={"Range": "bytes=-100"})

    assert response.data == CONTENT[-100:]
    assert ranges == [f"bytes={len(CONTENT) - 100}-{len(CONTENT) - 1}"]


def test_largest_file_is_never_held_whole(storage, agent_client, tmp_path):
    path = tmp_path / "handbook.pdf"
    path.write_bytes(CONTENT.ljust(MAX_FILE_BYTES))

    tracemalloc.start()
    try:
        url = upload_file(agent_client, path.open("rb")).json["url"]
        byte_count = sum(map(len, agent_client.get(url).iter_encoded()))
        _, peak_byte_count = tracemalloc.get_traced_memory()
    finally:
        tracemalloc.stop()

    assert byte_count == MAX_FILE_BYTES
    assert peak_byte_count < MAX_FILE_BYTES / 5


def test_attached_document_is_read_from_the_store_in_the_request_thread(
    app, storage, admin, admin_client
):
    """Under gevent, a socket works only in the thread that opened it."""
    content = render_pdf(lambda document: document.cell(text="Page"), title="Test", text="Page")
    url = upload_file(admin_client, io.BytesIO(content)).json["url"]
    thread_ids = set()
    storage.client.meta.events.register(
        "provide-client-params.s3.GetObject", lambda **_: thread_ids.add(threading.get_ident())
    )

    with open_transaction(app):
        attach_document(url, admin)

    assert thread_ids == {threading.get_ident()}


def test_deleted_key_is_not_found(storage):
    storage.save("key", io.BytesIO(b"content"))

    storage.delete("key")

    with pytest.raises(FileNotFoundError):
        storage.open("key")


def test_failing_store_answers_503(storage, agent_client):
    storage.bucket = "missing"

    assert upload_file(agent_client, io.BytesIO(CONTENT)).status_code == 503
