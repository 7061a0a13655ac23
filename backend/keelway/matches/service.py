"""Finds the Market's listings that fit an organization's own cargo order, voyage or vessel."""

from decimal import Decimal

from keelway.cargo.access import get_own_cargo_order
from keelway.cargo.models import CargoOrderStatus
from keelway.core.clock import get_today
from keelway.core.database import get_entity
from keelway.core.errors import NotFoundError
from keelway.fleet.models import Vessel
from keelway.market.schemas import ListingResponse
from keelway.market.search import encode_listing
from keelway.matches.fit import BALLAST_SPEED_KN, TradeWindow
from keelway.matches.ranking import MAX_MATCH_COUNT, Match, match_cargo, match_ships
from keelway.matches.schemas import MatchAction, MatchList, MatchReason, MatchResponse
from keelway.organizations.access import Actor
from keelway.organizations.permissions import Permission
from keelway.ports.itinerary import Itinerary
from keelway.voyages.access import get_own_voyage
from keelway.voyages.models import EDITABLE_STATUSES, VoyageStatus

MAX_WINDOW_COUNT = 5


def list_cargo_order_matches(actor: Actor, cargo_order_id: str) -> MatchList:
    order = get_own_cargo_order(actor, cargo_order_id)
    cargo = _build_window(order, order.remaining_t)
    if cargo is None or order.status not in (CargoOrderStatus.DRAFT, CargoOrderStatus.OPEN):
        return _build_list(order.commodity, [], is_matchable=False)
    can_trade = actor.has_permission(Permission.TRADE) and order.status == CargoOrderStatus.OPEN
    items = [
        _build_response(match, _get_shipper_actions(match) if can_trade else [])
        for match in match_ships(actor.org_id, cargo, order.packaging)
    ]
    return _build_list(order.commodity, items)


def list_voyage_matches(actor: Actor, voyage_id: str) -> MatchList:
    voyage = get_own_voyage(actor, voyage_id)
    ship = _build_window(voyage, voyage.free_t)
    ships = [ship] if ship and voyage.status in EDITABLE_STATUSES else []
    can_offer = actor.has_permission(Permission.TRADE) and voyage.status == VoyageStatus.PUBLISHED
    return _list_cargo_matches(get_entity(Vessel, voyage.vessel_id), ships, can_offer)


def list_vessel_matches(actor: Actor, vessel_id: str) -> MatchList:
    vessel = get_entity(Vessel, vessel_id)
    if vessel.org_id != actor.org_id:
        raise NotFoundError
    ships = [
        TradeWindow(window.open_port, None, window.from_date, window.to_date, vessel.dwt)
        for window in vessel.availability
        if window.to_date >= get_today() and not vessel.is_archived
    ]
    can_offer = actor.has_permission(Permission.TRADE)
    return _list_cargo_matches(vessel, ships[:MAX_WINDOW_COUNT], can_offer)


def _list_cargo_matches(vessel: Vessel, ships: list[TradeWindow], can_offer: bool) -> MatchList:
    items = [
        _build_response(match, [MatchAction.OFFER] if can_offer else [])
        for match in match_cargo(vessel.org_id, ships, vessel.type)
    ]
    return _build_list(vessel.name, items, is_matchable=bool(ships))


def _build_window(itinerary: Itinerary, available_t: Decimal) -> TradeWindow | None:
    if itinerary.has_laycan_passed or available_t <= 0:
        return None
    return TradeWindow(
        itinerary.load_port,
        itinerary.discharge_port,
        itinerary.laycan_start,
        itinerary.laycan_end,
        available_t,
    )


def _get_shipper_actions(match: Match) -> list[MatchAction]:
    """A voyage between other ports needs the carrier's agreement before it can be booked."""
    is_bookable = match.ship.discharge_port is None or match.fit.is_same_route
    return [MatchAction.ENQUIRE, MatchAction.BOOK] if is_bookable else [MatchAction.ENQUIRE]


def _build_response(match: Match, actions: list[MatchAction]) -> MatchResponse:
    listing = encode_listing(match.candidate.card, match.candidate.name)
    return MatchResponse(
        listing=ListingResponse.model_validate_json(listing),
        reason=MatchReason.model_validate(match.fit),
        allowed_actions=actions,
    )


def _build_list(title: str, items: list[MatchResponse], is_matchable: bool = True) -> MatchList:
    return MatchList(
        items=items,
        title=title,
        is_matchable=is_matchable,
        is_at_limit=len(items) == MAX_MATCH_COUNT,
        speed_kn=BALLAST_SPEED_KN,
    )
