from datetime import date, datetime

from keelway.integrations.registry import get_integrations


def get_now() -> datetime:
    return get_integrations().clock.get_now()


def get_today() -> date:
    """Return the current calendar date in UTC."""
    return get_now().date()
