from sqlalchemy import bindparam, select

from keelway.accounts.models import User
from keelway.accounts.schemas import ProfilePatch
from keelway.core.database import (
    db,
    get_entity,
    insert_entity,
)

_EMAIL_STATEMENT = select(User).filter_by(email=bindparam("email"))


def find_user_by_email(email: str) -> User | None:
    return db.session.scalar(_EMAIL_STATEMENT, {"email": email})


def get_or_create_user(email: str, language: str) -> User:
    return find_user_by_email(email) or insert_entity(User(email=email, language=language))


def get_user(user_id: str) -> User:
    return get_entity(User, user_id)


def update_profile(user_id: str, patch: ProfilePatch) -> User:
    user = get_user(user_id)
    for name, value in patch.model_dump(exclude_none=True).items():
        setattr(user, name, value)
    return user
