from typing import Protocol


class PushSender(Protocol):
    def send_push(self, user_id: str, title: str, body: str, deep_link: str) -> None:
        """Send to the user's devices, or raise so that the outbox retries it."""
