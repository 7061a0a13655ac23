"""Reads of vessels. Each takes one statement, holds and availability windows included."""

from functools import lru_cache
from operator import attrgetter

from sqlalchemy import bindparam, or_, select

from keelway.core.database import fetch_row
from keelway.core.errors import NotFoundError
from keelway.core.model_columns import build_list_column, build_model_column
from keelway.core.pagination import Details, PagedStatement
from keelway.fleet.access import is_vessel_party
from keelway.fleet.models import Availability, Hold, Vessel
from keelway.fleet.schemas import (
    AvailabilityResponse,
    HoldResponse,
    VesselAction,
    VesselPage,
    VesselQuery,
    VesselResponse,
)
from keelway.market.listings import is_vessel_on_market
from keelway.organizations.access import Actor
from keelway.organizations.models import Organization
from keelway.organizations.permissions import Permission
from keelway.organizations.schemas import OrganizationSummary

_RESPONSE = build_model_column(
    VesselResponse,
    Vessel,
    organization=build_model_column(OrganizationSummary, Organization),
    is_archived=Vessel.archived_at.is_not(None),
    holds=build_list_column(build_model_column(HoldResponse, Hold), Hold.vessel_id == Vessel.id),
    availability=build_list_column(
        build_model_column(
            AvailabilityResponse, Availability, open_port_details=Availability.open_port
        ),
        Availability.vessel_id == Vessel.id,
    ),
)
_RESPONSES = select(_RESPONSE.label("response")).join_from(Vessel, Organization)
_DETAIL_STATEMENT = _RESPONSES.where(Vessel.id == bindparam("vessel_id"))


def get_vessel(actor: Actor, vessel_id: str) -> VesselResponse:
    """Return a vessel that is the actor's, on the Market or shared with it, or raise a 404."""
    vessel = _complete_response(actor, fetch_row(_DETAIL_STATEMENT, vessel_id=vessel_id).response)
    if vessel.org_id == actor.org_id or is_vessel_on_market(vessel_id):
        return vessel
    if not is_vessel_party(vessel_id, actor.org_id):
        raise NotFoundError
    vessel.allowed_actions = []
    return vessel


def list_vessels(actor: Actor, query: VesselQuery) -> VesselPage:
    statement = _build_list_statement(query.query)
    rows, next_cursor = statement.fetch_page(query, org_id=actor.org_id)
    items = [_complete_response(actor, row.response) for row in rows]
    return VesselPage(items=items, next_cursor=next_cursor)


@lru_cache(maxsize=64)
def _build_list_statement(text: str) -> PagedStatement:
    statement = select().where(Vessel.org_id == bindparam("org_id"), Vessel.archived_at.is_(None))
    if text:
        imo_prefix = text.lower().removeprefix("imo").strip()
        statement = statement.where(
            or_(
                Vessel.name.contains(text, autoescape=True),
                Vessel.imo.startswith(imo_prefix, autoescape=True),
            )
        )
    details = Details(_RESPONSES, Vessel.id)
    return PagedStatement(statement, Vessel.name, Vessel.id, is_descending=False, details=details)


def _complete_response(actor: Actor, vessel: VesselResponse) -> VesselResponse:
    # The availability of a vessel that is not offered is private.
    if vessel.org_id != actor.org_id and not vessel.listed:
        vessel.availability = []
    vessel.availability.sort(key=attrgetter("from_date", "id"))
    vessel.holds.sort(key=attrgetter("number"))
    vessel.allowed_actions = _get_allowed_actions(actor, vessel)
    return vessel


def _get_allowed_actions(actor: Actor, vessel: VesselResponse) -> list[VesselAction]:
    if vessel.is_archived or not actor.has_permission(Permission.TRADE):
        return []
    if vessel.org_id != actor.org_id:
        return (
            [VesselAction.ENQUIRE, VesselAction.BOOK] if vessel.listed else [VesselAction.ENQUIRE]
        )
    listing_action = VesselAction.WITHDRAW if vessel.listed else VesselAction.OFFER
    return [VesselAction.EDIT, listing_action, VesselAction.PLAN_VOYAGE, VesselAction.ARCHIVE]
