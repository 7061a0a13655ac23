"""What SOF, tally and position entries share. Entries are append-only."""

from datetime import datetime
from typing import Annotated, TypeVar
from uuid import UUID

from pydantic import AfterValidator, Field, WithJsonSchema
from sqlalchemy import ForeignKey, select
from sqlalchemy.orm import Mapped, mapped_column

from keelway.core.clock import get_now
from keelway.core.columns import ID
from keelway.core.database import Entity, db
from keelway.core.errors import FieldError
from keelway.core.i18n import _
from keelway.core.schemas import RequestModel

EntryId = Annotated[
    str,
    AfterValidator(lambda value: str(UUID(value))),
    WithJsonSchema({"type": "string", "format": "uuid"}),
]


class RevisableEntryRequest(RequestModel):
    id: EntryId
    replaces_id: EntryId | None = None
    is_void: bool = Field(default=False, description="Withdraws the entry that `replacesId` names.")


class VoyageEntry(Entity):
    """An entry whose id was generated on the device."""

    __abstract__ = True

    voyage_id: Mapped[str] = mapped_column(ForeignKey("voyages.id"))
    received_at: Mapped[datetime] = mapped_column(default=get_now)


class RevisableEntry(VoyageEntry):
    """An edit is a new row. Revisions share `original_id`, and only the newest is not replaced."""

    __abstract__ = True

    original_id: Mapped[str] = mapped_column(ID, index=True)
    replaces_id: Mapped[str | None] = mapped_column(ID)
    is_replaced: Mapped[bool] = mapped_column(default=False)
    is_void: Mapped[bool] = mapped_column(default=False)


RevisableT = TypeVar("RevisableT", bound=RevisableEntry)


def find_newest_revision(
    model: type[RevisableT], voyage_id: str, entry_id: str
) -> RevisableT | None:
    entry = db.session.get(model, entry_id)
    if entry is None or entry.voyage_id != voyage_id:
        return None
    return db.session.scalar(
        select(model).filter_by(original_id=entry.original_id, is_replaced=False)
    )


def get_replaced_entry(
    model: type[RevisableT], voyage_id: str, item: RevisableEntryRequest
) -> RevisableT | None:
    """Return the revision that `item` replaces: the newest, even if another device edited it."""
    if item.replaces_id is None and not item.is_void:
        return None
    replaced = find_newest_revision(model, voyage_id, item.replaces_id or "")
    if replaced is None:
        raise FieldError("replacesId", _("The entry that this corrects was not saved."))
    return replaced


def add_revision(entry: RevisableT, replaced: RevisableT | None) -> None:
    entry.original_id = replaced.original_id if replaced else entry.id
    if replaced:
        entry.replaces_id = replaced.id
        replaced.is_replaced = True
    db.session.add(entry)
