"""Reads voyages as one organization may see them."""

from collections.abc import Set
from functools import cache

from sqlalchemy import and_, bindparam, case, select, true

from keelway.core.columns import is_one_of
from keelway.core.database import AnyRow, fetch_row
from keelway.core.errors import NotFoundError
from keelway.core.model_columns import build_model_column
from keelway.core.pagination import AnySelect, Details, PagedStatement
from keelway.core.status_events import list_status_events
from keelway.fleet.models import Vessel
from keelway.fleet.schemas import VesselSummary
from keelway.market.filters import is_listing_visible
from keelway.organizations.access import Actor
from keelway.organizations.models import Organization
from keelway.organizations.permissions import Permission
from keelway.organizations.schemas import OrganizationSummary
from keelway.ports.itinerary import get_port_columns
from keelway.voyages.models import (
    ACTIVE_STATUSES,
    EDITABLE_STATUSES,
    UPCOMING_STATUSES,
    Voyage,
    VoyageParty,
    VoyageStatus,
)
from keelway.voyages.schemas import (
    LatestPositionResponse,
    VoyageAction,
    VoyageGroup,
    VoyageListItem,
    VoyagePage,
    VoyageQuery,
    VoyageResponse,
)

GROUP_STATUSES: dict[VoyageGroup, Set[VoyageStatus]] = {
    VoyageGroup.CURRENT: ACTIVE_STATUSES | {VoyageStatus.DRAFT},
    VoyageGroup.ACTIVE: ACTIVE_STATUSES,
    VoyageGroup.UNDERWAY: {VoyageStatus.IN_PROGRESS},
    VoyageGroup.UPCOMING: UPCOMING_STATUSES,
    VoyageGroup.DRAFT: {VoyageStatus.DRAFT},
    VoyageGroup.PAST: {VoyageStatus.COMPLETED, VoyageStatus.CANCELLED},
}

_LATEST_POSITION = build_model_column(
    LatestPositionResponse,
    None,
    **{name: getattr(Voyage, f"position_{name}") for name in LatestPositionResponse.model_fields},
)


def _select_responses(model: type[VoyageListItem]) -> AnySelect:
    response = build_model_column(
        model,
        Voyage,
        **get_port_columns(Voyage),
        vessel=build_model_column(VesselSummary, Vessel),
        organization=build_model_column(OrganizationSummary, Organization),
        latest_position=case((Voyage.position_reported_at.is_not(None), _LATEST_POSITION)),
    )
    return (
        select(response.label("response"), Voyage.has_listing, Voyage.is_created_for_booking)
        .join_from(Voyage, Voyage.vessel)
        .join(Voyage.organization)
    )


_LIST_DETAILS = Details(_select_responses(VoyageListItem), Voyage.id)
# `is_following` is null for an organization that is not a party.
_DETAIL_STATEMENT = (
    _select_responses(VoyageResponse)
    .add_columns(VoyageParty.is_following)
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
    items = [_complete_response(actor, row, is_following=True) for row in rows]
    return VoyagePage(items=items, next_cursor=next_cursor)


def get_voyage_response(actor: Actor, voyage_id: str) -> VoyageResponse:
    row = fetch_row(_DETAIL_STATEMENT, voyage_id=voyage_id, org_id=actor.org_id)
    response: VoyageResponse = row.response
    _complete_response(actor, row, bool(row.is_following))
    if row.is_following is None and not response.is_on_market:
        raise NotFoundError
    if response.is_following:
        response.status_events = list(list_status_events(voyage_id))
    return response


@cache
def _build_list_statement(
    group: VoyageGroup | None, is_own: bool | None, has_vessel_filter: bool
) -> PagedStatement:
    statement = (
        select()
        .join_from(VoyageParty, Voyage)
        .where(VoyageParty.org_id == bindparam("org_id"), VoyageParty.is_following == true())
    )
    if group:
        statement = statement.where(is_one_of(Voyage.status, GROUP_STATUSES[group]))
    if has_vessel_filter:
        statement = statement.where(Voyage.vessel_id == bindparam("vessel_id"))
    if is_own is not None:
        is_carrier = Voyage.org_id == bindparam("org_id")
        statement = statement.where(is_carrier if is_own else ~is_carrier)
    if group in (None, VoyageGroup.PAST):
        return PagedStatement(statement, VoyageParty.voyage_id, details=_LIST_DETAILS)
    return PagedStatement(
        statement, Voyage.laycan_start, Voyage.id, is_descending=False, details=_LIST_DETAILS
    )


def _complete_response(actor: Actor, row: AnyRow, is_following: bool) -> VoyageListItem:
    response: VoyageListItem = row.response
    response.is_own = response.org_id == actor.org_id
    response.is_following = is_following
    response.is_on_market = row.has_listing and is_listing_visible(
        response.organization.is_verified, response.laycan_end
    )
    response.allowed_actions = _list_allowed_actions(actor, response, row.is_created_for_booking)
    if not is_following:
        response.sailed_at = response.completed_at = response.eta_at = None
        response.latest_position = response.remaining_nm = None
    return response


def _list_allowed_actions(
    actor: Actor, voyage: VoyageListItem, is_created_for_booking: bool
) -> list[VoyageAction]:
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
        and not is_created_for_booking,
        VoyageAction.DUPLICATE: can_trade,
        VoyageAction.CANCEL: can_trade and status in EDITABLE_STATUSES,
        VoyageAction.OPERATE: can_operate
        and status not in (VoyageStatus.DRAFT, VoyageStatus.CANCELLED),
        VoyageAction.COMPLETE: can_operate and status == VoyageStatus.IN_PROGRESS,
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]
