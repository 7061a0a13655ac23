"""Replaces a user's name and address where they were typed into, or copied into, other text.

A name is neither unique nor verified, so only text that concerns the user's organizations changes.
"""

import json
from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, or_, select, union

from keelway.accounts.models import User
from keelway.back_office.models import Decision
from keelway.bookings.models import Booking
from keelway.cargo.models import CargoOrder
from keelway.core.database import db
from keelway.core.idempotency import IdempotencyRecord
from keelway.core.outbox import OutboxMessage
from keelway.core.sockets import get_organization_room, get_user_room, get_voyage_room
from keelway.enquiries.models import Quote
from keelway.fleet.models import Vessel
from keelway.organizations.models import Membership, Organization
from keelway.ports.catalog import get_port
from keelway.privacy.free_text import is_organization_or_counterparty, list_text_columns
from keelway.privacy.redactor import Redactor
from keelway.privacy.references import ModelColumn
from keelway.voyages.models import Voyage, VoyageParty


def redact_mentions(user: User) -> None:
    org_ids = _list_related_org_ids(user.id)
    redactor = Redactor(user.email, user.display_name, _list_record_names(org_ids))
    address_redactor = Redactor(user.email)
    for column, scope in list_text_columns(org_ids):
        # A display name is chosen freely, so redacting it would let a party delete a clause.
        is_contract_text = column is Quote.terms or column is Booking.other_terms
        _redact_column(column, address_redactor if is_contract_text else redactor, scope)

    related_user_ids = select(Membership.user_id).where(
        is_organization_or_counterparty(Membership.org_id, org_ids)
    )
    _redact_stored_responses(address_redactor)
    _redact_stored_responses(redactor, IdempotencyRecord.user_id.in_(related_user_ids))

    user_ids = set(db.session.scalars(related_user_ids))
    rooms = {*map(get_user_room, user_ids), *_list_shared_rooms(org_ids)}
    for message in db.session.scalars(select(OutboxMessage).with_for_update()).all():
        is_related = message.user_id in user_ids or not rooms.isdisjoint(
            message.payload.get("rooms", ())
        )
        message.payload = (redactor if is_related else address_redactor).redact_json(
            message.payload
        )


def _list_related_org_ids(user_id: str) -> Sequence[str]:
    return db.session.scalars(
        union(
            select(Membership.org_id).filter_by(user_id=user_id),
            select(Decision.org_id).filter_by(reviewer_id=user_id),
        )
    ).all()


def _list_shared_rooms(org_ids: Sequence[str]) -> list[str]:
    """Return the socket rooms of the organizations, their counterparties and their voyages."""
    party_ids = select(Organization.id).where(
        is_organization_or_counterparty(Organization.id, org_ids)
    )
    voyage_ids = select(VoyageParty.voyage_id).where(VoyageParty.org_id.in_(org_ids))
    return [
        *map(get_organization_room, db.session.scalars(party_ids)),
        *map(get_voyage_room, db.session.scalars(voyage_ids)),
    ]


def _list_record_names(org_ids: Sequence[str]) -> list[str]:
    """Return the names of the organizations and of the vessels and ports that they deal with."""
    voyage_ids = select(VoyageParty.voyage_id).where(VoyageParty.org_id.in_(org_ids))
    is_related_voyage = Voyage.id.in_(voyage_ids)
    names = union(
        select(Organization.name).where(Organization.id.in_(org_ids)),
        select(Vessel.name).where(Vessel.org_id.in_(org_ids)),
        select(Vessel.name).join(Voyage).where(is_related_voyage),
    )
    routes = union(
        select(Voyage.load_port, Voyage.discharge_port).where(is_related_voyage),
        select(CargoOrder.load_port, CargoOrder.discharge_port).where(
            CargoOrder.org_id.in_(org_ids)
        ),
    )
    port_names = {get_port(code).name for route in db.session.execute(routes) for code in route}
    return [*db.session.scalars(names), *port_names]


def _redact_column(column: ModelColumn, redactor: Redactor, scope: ColumnElement[bool]) -> None:
    max_length = getattr(column.type, "length", None)
    for row in _lock_matching_rows(column, redactor.search_terms, scope):
        setattr(row, column.key, redactor.redact_text(getattr(row, column.key))[:max_length])


def _redact_stored_responses(redactor: Redactor, *conditions: ColumnElement[bool]) -> None:
    """Deleting another user's idempotency record would let their retried request run twice."""
    terms = redactor.search_terms + [json.dumps(term)[1:-1] for term in redactor.search_terms]
    for record in _lock_matching_rows(IdempotencyRecord.response_body, terms, *conditions):
        record.response_body = json.dumps(redactor.redact_json(json.loads(record.response_body)))


def _lock_matching_rows(
    column: ModelColumn, terms: list[str], *conditions: ColumnElement[bool]
) -> Sequence[Any]:
    has_term = or_(*(column.icontains(term, autoescape=True) for term in terms))
    statement = select(column.class_).where(has_term, *conditions).with_for_update()
    return db.session.scalars(statement).unique().all()
