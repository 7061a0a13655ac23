import email
import email.policy

from aiosmtpd.controller import Controller

from system_tests.support.processes import find_free_port


class SmtpServer:
    """A real SMTP server on loopback that keeps what it receives."""

    def __init__(self):
        self.port = find_free_port()
        self.messages = []
        self._controller = None

    def start(self):
        if not self._controller:
            self._controller = Controller(self, hostname="127.0.0.1", port=self.port)
            self._controller.start()

    def stop(self):
        if self._controller:
            self._controller.stop()
            self._controller = None

    def list_texts(self, recipient):
        return [
            message.get_body(("plain",)).get_content()
            for message in self.messages
            if message["To"] == recipient
        ]

    async def handle_DATA(self, _server, _session, envelope):  # noqa: N802
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"
