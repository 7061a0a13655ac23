"""The sign-in rate limits of the API and the back office."""

from flask_limiter import RouteLimit

from keelway.core.digests import calculate_digest
from keelway.core.rate_limits import limiter
from keelway.core.settings import get_settings

ADDRESS_RATE_LIMIT = "5 per 15 minutes;30 per day"

limit_by_client = limiter.limit(lambda: get_settings().sign_in_client_rate_limit, methods=["POST"])


def limit_codes_by_address(email: str) -> RouteLimit:
    """Return a context manager that counts one code for `email`, whichever route sends it."""
    return limiter.shared_limit(
        ADDRESS_RATE_LIMIT, "sign_in_codes", key_func=lambda: calculate_digest(email)
    )
