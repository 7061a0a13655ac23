from datetime import datetime, timedelta

from keelway.core.clock import get_now

STALE_AFTER = timedelta(hours=6)


def is_position_stale(reported_at: datetime) -> bool:
    return get_now() - reported_at > STALE_AFTER
