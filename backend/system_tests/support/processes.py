import os
import signal
import socket
import subprocess
import time


def find_free_port():
    with socket.socket() as probe:
        probe.bind(("127.0.0.1", 0))
        return probe.getsockname()[1]


def is_port_open(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


def wait_until(condition, timeout_seconds=180):
    """Return the first truthy result of `condition`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{condition} was still false after {timeout_seconds} s")
        time.sleep(0.1)
    return result


class Process:
    """A server in its own process group, which can be killed and started again."""

    def __init__(self, command, log_path, environment=None, port=None):
        self.command = [str(argument) for argument in command]
        self.log_path = log_path
        self.environment = environment
        self.port = port
        self._popen = None

    def start(self):
        if self._popen:
            return
        with self.log_path.open("a") as log:
            self._popen = subprocess.Popen(
                self.command, env=self.environment, stdout=log, stderr=log, start_new_session=True
            )
        if self.port:
            wait_until(lambda: is_port_open(self.port))

    def terminate(self):
        """Send SIGTERM, and wait for the process to exit."""
        if self._popen:
            self._popen.terminate()
            self._popen.wait()
            self._popen = None

    def kill(self):
        if not self._popen:
            return
        os.killpg(self._popen.pid, signal.SIGKILL)
        self._popen.wait()
        self._popen = None
        if self.port:
            wait_until(lambda: not is_port_open(self.port))
