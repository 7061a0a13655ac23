"""State transitions and their history."""

from collections.abc import Mapping, Sequence, Set
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Generic, TypeVar

from sqlalchemy import Index, String, bindparam, select
from sqlalchemy.orm import Mapped, mapped_column

from keelway.core.clock import get_now
from keelway.core.columns import ID
from keelway.core.database import Entity, fetch_rows, insert_rows
from keelway.core.errors import ConflictError
from keelway.core.i18n import _
from keelway.core.model_columns import build_model_column
from keelway.core.schemas import ResponseModel
from keelway.core.sockets import (
    declare_socket_payload,
    enqueue_socket_event,
    get_organization_room,
    get_voyage_room,
)


class EntityType(StrEnum):
    ORGANIZATION = "organization"
    VESSEL = "vessel"
    VOYAGE = "voyage"
    CARGO_ORDER = "cargo_order"
    ENQUIRY = "enquiry"
    BOOKING = "booking"
    FREIGHT_STATEMENT = "freight_statement"
    TRANSACTION = "transaction"
    DOCUMENT = "document"


class StatusEvent(Entity):
    __tablename__ = "status_events"
    __table_args__ = (Index(None, "entity_id", "id"),)

    entity_type: Mapped[EntityType]
    entity_id: Mapped[str] = mapped_column(ID)
    from_status: Mapped[str | None] = mapped_column(String(32))
    to_status: Mapped[str] = mapped_column(String(32))
    # None when a job or the payment gateway caused the transition.
    actor_id: Mapped[str | None] = mapped_column(ID, index=True)
    at: Mapped[datetime] = mapped_column(default=get_now)


class StatusEventResponse(ResponseModel):
    from_status: str | None
    to_status: str
    at: datetime


@declare_socket_payload("status")
class StatusChangeResponse(StatusEventResponse):
    entity_type: EntityType
    entity_id: str


StatusT = TypeVar("StatusT", bound=StrEnum)


@dataclass(frozen=True)
class TransitionTable(Generic[StatusT]):
    """The statuses that may follow each status of one entity type."""

    entity_type: EntityType
    next_statuses: Mapping[StatusT, Set[StatusT]]
    status_attribute: str = "status"
    # The entity's attributes that hold the ids of the organizations that get its `status` events.
    party_attributes: Sequence[str] = ("org_id",)

    def is_allowed(self, from_status: StatusT, to_status: StatusT) -> bool:
        return to_status in self.next_statuses.get(from_status, ())

    def record_creation(self, entity: Entity, actor_id: str | None) -> None:
        self._record_event(entity, None, actor_id)

    def change_status(self, entity: Entity, to_status: StatusT, actor_id: str | None) -> None:
        """Move the locked `entity` to `to_status`, or raise a 409."""
        from_status = getattr(entity, self.status_attribute)
        if not self.is_allowed(from_status, to_status):
            raise ConflictError(
                "status_changed", _("The status has changed, so this is no longer possible.")
            )
        setattr(entity, self.status_attribute, to_status)
        self._record_event(entity, from_status, actor_id)

    def _record_event(self, entity: Entity, from_status: str | None, actor_id: str | None) -> None:
        event = StatusChangeResponse(
            entity_type=self.entity_type,
            entity_id=entity.id,
            from_status=from_status,
            to_status=getattr(entity, self.status_attribute),
            at=get_now(),
        )
        insert_rows(StatusEvent, [vars(event) | {"actor_id": actor_id}])
        rooms = [get_organization_room(getattr(entity, name)) for name in self.party_attributes]
        if self.entity_type == EntityType.VOYAGE:
            rooms.append(get_voyage_room(entity.id))
        enqueue_socket_event(rooms, "status", event)


_HISTORY_STATEMENT = (
    select(build_model_column(StatusEventResponse, StatusEvent))
    .where(StatusEvent.entity_id == bindparam("entity_id"))
    .order_by(StatusEvent.id)
)


def list_status_events(entity_id: str) -> Sequence[StatusEventResponse]:
    """Return the history of an entity, oldest first."""
    return [row[0] for row in fetch_rows(_HISTORY_STATEMENT, entity_id=entity_id)]
