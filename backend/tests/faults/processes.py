"""Child processes that a test may stop, kill and start again."""

import os
import random
import signal
import socket
import subprocess
from contextlib import suppress

import psutil

# Below the range of ephemeral ports, so no client takes the port of a stopped server.
PORT_RANGE = range(20000, 32000)


def find_free_port():
    while True:
        port = random.SystemRandom().choice(PORT_RANGE)
        with suppress(OSError), socket.create_server(("127.0.0.1", port)):
            return port


class Process:
    """A command in a process group of its own, so that signals reach its children too."""

    def __init__(self, name, command, environment, directory):
        self.command = command
        self.environment = environment
        self.directory = directory
        self.log_path = directory / f"{name}.log"
        self.popen = None

    def start(self):
        with self.log_path.open("ab") as log_file:
            self.popen = subprocess.Popen(
                self.command,
                env=self.environment,
                cwd=self.directory,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                start_new_session=True,
            )

    def send_signal(self, signal_number):
        os.killpg(self.popen.pid, signal_number)

    def kill(self):
        if self.popen is not None:
            with suppress(ProcessLookupError):
                self.send_signal(signal.SIGKILL)
            self.popen.wait()
            self.popen = None

    def kill_children(self):
        """Kill the workers and leave the supervising parent, as the kernel does without memory."""
        for child in psutil.Process(self.popen.pid).children():
            child.kill()

    def read_log(self):
        return self.log_path.read_text()
