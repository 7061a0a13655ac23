import base64
import secrets

from keelway.core.clock import get_now


def generate_id() -> str:
    """Return 32 characters that sort by creation time: 56 bits of microseconds, 104 random bits."""
    microseconds = int(get_now().timestamp() * 1_000_000)
    return base64.b32hexencode(microseconds.to_bytes(7) + secrets.token_bytes(13)).decode().lower()
