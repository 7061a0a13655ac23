from redis import Redis, RedisError
from sqlalchemy import select

from keelway.core.database import db
from keelway.core.errors import UnavailableError
from keelway.core.settings import get_settings

REDIS_TIMEOUT_SECONDS = 1


def check_dependencies() -> None:
    """Raise an error that answers 503 unless MySQL and Redis respond."""
    db.session.execute(select(1))
    if redis_url := get_settings().redis_url:
        try:
            with Redis.from_url(redis_url, socket_timeout=REDIS_TIMEOUT_SECONDS) as redis:
                redis.ping()
        except RedisError as error:
            raise UnavailableError from error
