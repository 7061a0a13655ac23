from datetime import timedelta

from sqlalchemy import delete

from keelway.accounts.models import PasskeyChallenge, SignInCode, UserSession
from keelway.core.clock import get_now
from keelway.core.database import db
from keelway.core.jobs import register_periodic_job


@register_periodic_job(timedelta(minutes=5))
def delete_expired_sign_in_codes() -> None:
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= get_now()))


@register_periodic_job(timedelta(hours=1))
def delete_expired_sessions() -> None:
    db.session.execute(delete(UserSession).where(UserSession.expires_at <= get_now()))


@register_periodic_job(timedelta(minutes=5))
def delete_expired_passkey_challenges() -> None:
    db.session.execute(delete(PasskeyChallenge).where(PasskeyChallenge.expires_at <= get_now()))
