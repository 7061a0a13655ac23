"""Reads voyages as one organization may see them."""

from collections.abc import Set
from functools import cache
from typing import TypeVar

from sqlalchemy import and_, bindparam, select, true
from sqlalchemy.orm import joinedload

from keelway.core.database import db
from keelway.core.errors import NotFoundError
from keelway.core.pagination import PagedStatement
from keelway.core.status_events import list_status_events
from keelway.organizations.access import Actor
from keelway.organizations.permissions import Permission
from keelway.voyages.models import (
    ACTIVE_STATUSES,
    EDITABLE_STATUSES,
    UPCOMING_STATUSES,
    Voyage,
    VoyageParty,
    VoyageStatus,
)
from keelway.voyages.schemas import (
    VoyageAction,
    VoyageGroup,
    VoyageListItem,
    VoyagePage,
    VoyageQuery,
    VoyageResponse,
)

ResponseT = TypeVar("ResponseT", bound=VoyageListItem)

GROUP_STATUSES: dict[VoyageGroup, Set[VoyageStatus]] = {
    VoyageGroup.CURRENT: ACTIVE_STATUSES | {VoyageStatus.DRAFT},
    VoyageGroup.ACTIVE: ACTIVE_STATUSES,
    VoyageGroup.UNDERWAY: {VoyageStatus.IN_PROGRESS},
    VoyageGroup.UPCOMING: UPCOMING_STATUSES,
    VoyageGroup.DRAFT: {VoyageStatus.DRAFT},
    VoyageGroup.PAST: {VoyageStatus.COMPLETED, VoyageStatus.CANCELLED},
}

_VOYAGES = select(Voyage).options(
    joinedload(Voyage.vessel, innerjoin=True), joinedload(Voyage.organization, innerjoin=True)
)
# `is_following` is null for an organization that is not a party.
_DETAIL_STATEMENT = (
    _VOYAGES.add_columns(VoyageParty.is_following)
    .outerjoin(
        VoyageParty,
        and_(VoyageParty.voyage_id == Voyage.id, VoyageParty.org_id == bindparam("org_id")),
    )
    .where(Voyage.id == bindparam("voyage_id"))
)


def list_voyages(actor: Actor, query: VoyageQuery) -> VoyagePage:
    """List the organization's voyages and those that carry its cargo.

    Groups of unfinished voyages start with the earliest laycan; other lists are newest first.
    """
    statement = _build_list_statement(query.group, query.is_own, bool(query.vessel_id))
    rows, next_cursor = statement.fetch_page(query, org_id=actor.org_id, vessel_id=query.vessel_id)
    items = [_build_response(VoyageListItem, actor, row[0], is_following=True) for row in rows]
    return VoyagePage(items=items, next_cursor=next_cursor)


def get_voyage_response(actor: Actor, voyage_id: str) -> VoyageResponse:
    parameters = {"voyage_id": voyage_id, "org_id": actor.org_id}
    row = db.session.execute(_DETAIL_STATEMENT, parameters).first()
    if row is None or (row.is_following is None and not row.Voyage.is_on_market):
        raise NotFoundError
    response = _build_response(VoyageResponse, actor, row.Voyage, bool(row.is_following))
    if response.is_following:
        response.status_events = list(list_status_events(voyage_id))
    return response


@cache
def _build_list_statement(
    group: VoyageGroup | None, is_own: bool | None, has_vessel_filter: bool
) -> PagedStatement:
    statement = _VOYAGES.join(VoyageParty).where(
        VoyageParty.org_id == bindparam("org_id"), VoyageParty.is_following == true()
    )
    if group:
        statement = statement.where(Voyage.status.in_(GROUP_STATUSES[group]))
    if has_vessel_filter:
        statement = statement.where(Voyage.vessel_id == bindparam("vessel_id"))
    if is_own is not None:
        is_carrier = Voyage.org_id == bindparam("org_id")
        statement = statement.where(is_carrier if is_own else ~is_carrier)
    if group in (None, VoyageGroup.PAST):
        return PagedStatement(statement, VoyageParty.voyage_id)
    return PagedStatement(statement, Voyage.laycan_start, Voyage.id, is_descending=False)


def _build_response(
    model: type[ResponseT], actor: Actor, voyage: Voyage, is_following: bool
) -> ResponseT:
    response = model.model_validate(voyage)
    response.is_own = voyage.org_id == actor.org_id
    response.is_following = is_following
    response.allowed_actions = _list_allowed_actions(actor, voyage)
    if not is_following:
        response.sailed_at = response.completed_at = response.eta_at = None
        response.latest_position = response.remaining_nm = None
    return response


def _list_allowed_actions(actor: Actor, voyage: Voyage) -> list[VoyageAction]:
    can_trade = actor.has_permission(Permission.TRADE)
    if voyage.org_id != actor.org_id:
        can_book = can_trade and voyage.is_on_market
        return [VoyageAction.BOOK, VoyageAction.ENQUIRE] if can_book else []

    status = voyage.status
    can_operate = actor.has_permission(Permission.OPERATE)
    conditions = {
        VoyageAction.EDIT: can_trade and status in EDITABLE_STATUSES,
        VoyageAction.PUBLISH: can_trade and status == VoyageStatus.DRAFT,
        VoyageAction.CLOSE: can_trade and status == VoyageStatus.PUBLISHED,
        VoyageAction.REOPEN: can_trade
        and status == VoyageStatus.CLOSED
        and not voyage.is_created_for_booking,
        VoyageAction.DUPLICATE: can_trade,
        VoyageAction.CANCEL: can_trade and status in EDITABLE_STATUSES,
        VoyageAction.OPERATE: can_operate
        and status not in (VoyageStatus.DRAFT, VoyageStatus.CANCELLED),
        VoyageAction.COMPLETE: can_operate and status == VoyageStatus.IN_PROGRESS,
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]
