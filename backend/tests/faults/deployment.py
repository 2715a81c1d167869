"""The processes of docs/deployment.md, on loopback, with a Redis and a database of their own."""

import os
import secrets
import sys
from contextlib import suppress

import requests
from redis import Redis, RedisError
from sqlalchemy import NullPool, create_engine, text

from keyhall.core.database import parse_database_url
from keyhall.core.socket_managers import CHANNEL
from keyhall.features.accounts.service.mail import DELIVER_MAIL_TASK
from keyhall.features.notifications.service.sending import DELIVER_PUSHES_TASK
from tests.faults.processes import Process, find_free_port
from tests.support.sockets import WAIT_TIMEOUT_SECONDS, wait_until


class Deployment:
    def __init__(self, database_url, directory, push_relay, mail_server):
        self.directory = directory
        self.engine = create_engine(parse_database_url(database_url), poolclass=NullPool)
        redis_port = find_free_port()
        self.redis_client = Redis.from_url(f"redis://127.0.0.1:{redis_port}")
        self.environment = {
            **{name: value for name, value in os.environ.items() if name.startswith("PG")},
            "PATH": os.environ["PATH"],
            "HOME": os.environ["HOME"],
            "TMPDIR": str(directory),
            "BROKERAGE_NAME": "Example Realty",
            "DATABASE_URL": database_url,
            "MAIL_DEFAULT_SENDER": "keyhall@brokerage.example",
            "MAIL_PORT": str(mail_server.server.port),
            "MAIL_SERVER": "127.0.0.1",
            "MAIL_USE_TLS": "false",
            "MEDIA_DIRECTORY": str(directory / "media"),
            "METRICS_TOKEN": secrets.token_hex(),
            "PUSH_RELAY_URL": push_relay.server.url_for("/"),
            "REDIS_URL": f"redis://127.0.0.1:{redis_port}",
            "SECRET_KEY": secrets.token_hex(),
        }
        self.processes = []
        self.redis = self.add_process(
            "redis",
            ["redis-server", "--bind", "127.0.0.1", "--port", str(redis_port), "--save", ""],
        )
        self.first_api = self.add_api("first_api")
        self.second_api = self.add_api("second_api")
        self.push_worker = self.add_worker("push", f"--queues={DELIVER_PUSHES_TASK}")
        self.mail_worker = self.add_worker("mail", f"--queues={DELIVER_MAIL_TASK}")
        self.main_worker = self.add_worker(
            "main", f"--exclude-queues={DELIVER_PUSHES_TASK},{DELIVER_MAIL_TASK}"
        )
        self.beat = self.add_python_process("beat", "celery", "--app=keyhall.worker", "beat")

    def add_process(self, name, command):
        self.processes.append(Process(name, command, self.environment, self.directory))
        return self.processes[-1]

    def add_python_process(self, name, *arguments):
        return self.add_process(name, [sys.executable, "-m", *arguments])

    def add_api(self, name):
        address = f"127.0.0.1:{find_free_port()}"
        process = self.add_python_process(
            name,
            "gunicorn",
            "--config=python:keyhall.gunicorn_config",
            f"--bind={address}",
            "--workers=1",
        )
        process.url = f"http://{address}"
        return process

    def add_worker(self, name, queue_option):
        return self.add_python_process(
            f"{name}_worker",
            "celery",
            "--app=keyhall.worker",
            "worker",
            "--concurrency=1",
            "--without-mingle",
            "--without-gossip",
            f"--hostname={name}@%h",
            queue_option,
        )

    def start(self):
        for process in self.processes:
            process.start()
        wait_until_ready(self.first_api)
        wait_until_ready(self.second_api)

    def stop(self):
        for process in self.processes:
            process.kill()

    def count_subscribers(self):
        with suppress(RedisError):
            return self.redis_client.pubsub_numsub(CHANNEL)[0][1]
        return 0

    def execute(self, statement):
        with self.engine.begin() as connection:
            result = connection.execute(text(statement))
            return result.scalars().all() if result.returns_rows else None

    def drop_database_connections(self):
        self.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = current_database() AND pid <> pg_backend_pid()"
            " AND backend_type = 'client backend'"
        )


def is_ready(api):
    with suppress(requests.ConnectionError):
        return requests.get(f"{api.url}/health/ready", timeout=WAIT_TIMEOUT_SECONDS).ok
    return False


def wait_until_ready(api):
    wait_until(lambda: is_ready(api))
