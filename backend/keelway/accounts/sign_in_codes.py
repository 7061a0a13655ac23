import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.mysql import insert

from keelway.accounts.models import SignInCode
from keelway.core.clock import get_now
from keelway.core.database import db
from keelway.core.digests import calculate_digest
from keelway.core.errors import FieldError
from keelway.core.i18n import _
from keelway.core.mail import enqueue_mail

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def send_sign_in_code(email: str, language: str) -> None:
    """Mail a new code, which replaces any earlier one. Whether an account exists is not read."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_digest": calculate_digest(email + code),
        "attempt_count": 0,
        "expires_at": get_now() + CODE_LIFETIME,
    }
    db.session.execute(
        insert(SignInCode).values(email=email, **values).on_duplicate_key_update(values)
    )
    enqueue_mail(
        email,
        language,
        _("{code} is your Keelway code", code=code),
        _(
            "Enter {code} to sign in to Keelway. It works once, for 10 minutes.\n\n"
            "If you didn’t ask for it, you can ignore this message.",
            code=code,
        ),
    )


def consume_sign_in_code(email: str, code: str) -> None:
    """Delete the code if it matches. Call this first: a mismatch commits the transaction."""
    stored = db.session.get(SignInCode, email, with_for_update=True)
    if (
        stored is None
        or stored.expires_at <= get_now()
        or stored.attempt_count >= MAX_ATTEMPT_COUNT
    ):
        raise FieldError("code", _("This code has expired. Ask for a new one."), "code_expired")
    if not hmac.compare_digest(stored.code_digest, calculate_digest(email + code)):
        stored.attempt_count += 1
        # The error below rolls back, and the attempt must still count.
        db.session.commit()
        raise FieldError("code", _("That code isn’t right. Check it and try again."), "code_wrong")
    db.session.delete(stored)
