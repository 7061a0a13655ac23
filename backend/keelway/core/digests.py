import hmac

from keelway.core.settings import get_settings


def calculate_digest(secret: str) -> str:
    """Return a keyed hash for storing `secret`. The key stops brute force of short codes."""
    return hmac.new(get_settings().secret_key.encode(), secret.encode(), "sha256").hexdigest()
