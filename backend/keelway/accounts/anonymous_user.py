"""One row stands for every purged user, so that their records cannot be linked to each other."""

from typing import Annotated

from pydantic import AfterValidator
from sqlalchemy.dialects.mysql import insert

from keelway.accounts.models import User
from keelway.core.database import db
from keelway.core.i18n import SOURCE_LANGUAGE, _, get_request_language

ANONYMOUS_USER_ID = "00000000-0000-0000-0000-000000000000"
ANONYMOUS_USER_NAME = _("Deleted user")
# Address validation rejects the reserved `.invalid` domain, so nobody can sign in with it.
ANONYMOUS_USER_EMAIL = "deleted-user@keelway.invalid"


def insert_anonymous_user() -> None:
    statement = insert(User).values(
        id=ANONYMOUS_USER_ID,
        email=ANONYMOUS_USER_EMAIL,
        display_name=ANONYMOUS_USER_NAME.template,
        language=SOURCE_LANGUAGE,
    )
    db.session.execute(statement.on_duplicate_key_update(id=ANONYMOUS_USER_ID))


def _translate_anonymous_name(name: str) -> str:
    is_anonymous = name == ANONYMOUS_USER_NAME.template
    return ANONYMOUS_USER_NAME.render(get_request_language()) if is_anonymous else name


# For responses: the display name of a user who may have been purged.
AuthorName = Annotated[str, AfterValidator(_translate_anonymous_name)]
