"""Creating, editing and publishing voyages."""

from decimal import Decimal

from keelway.core.database import get_entity, insert_entity, lock_entity_if_present
from keelway.core.errors import ConflictError, FieldError
from keelway.core.i18n import _
from keelway.core.money import AMOUNT_LIMIT, Currency
from keelway.fleet.models import Vessel
from keelway.organizations.access import Actor, check_verified
from keelway.ports.itinerary import (
    Itinerary,
    check_itinerary,
    check_laycan_not_passed,
    copy_itinerary,
)
from keelway.sea_routes.service import get_sea_route
from keelway.voyages.access import get_own_vessel_id, lock_own_voyage, set_voyage_following
from keelway.voyages.announcements import notify_laycan_changed
from keelway.voyages.laytime_terms import LaytimeTerms
from keelway.voyages.lifecycle import VOYAGE_TRANSITIONS, change_voyage_status
from keelway.voyages.listing import sync_voyage_listing
from keelway.voyages.models import DEFAULT_DEPOSIT_PCT, EDITABLE_STATUSES, Voyage, VoyageStatus
from keelway.voyages.port_changes import run_port_change_handlers
from keelway.voyages.schemas import VoyagePatch, VoyageRequest

# Attribute names and their request fields.
_ROUTE_FIELDS = {
    "vessel_id": "vesselId",
    "load_port": "loadPort",
    "discharge_port": "dischargePort",
}


def create_voyage(actor: Actor, body: VoyageRequest) -> Voyage:
    """Create a draft."""
    vessel = _lock_usable_vessel(actor, body.vessel_id)
    voyage = Voyage(**dict(body), org_id=actor.org_id, status=VoyageStatus.DRAFT)
    _check_voyage(voyage, vessel)
    return _insert_voyage(voyage, actor.user_id)


def create_voyage_for_booking(
    vessel: Vessel,
    itinerary: Itinerary,
    *,
    capacity_t: Decimal,
    rate_per_t: Decimal,
    currency: Currency,
    deposit_pct: Decimal = DEFAULT_DEPOSIT_PCT,
    laytime_terms: LaytimeTerms | None = None,
    actor_id: str | None,
) -> Voyage:
    """Create the closed voyage of a vessel booking, from terms that the caller has validated."""
    voyage = Voyage(
        **copy_itinerary(itinerary),
        org_id=vessel.org_id,
        vessel_id=vessel.id,
        capacity_t=capacity_t,
        rate_per_t=rate_per_t,
        currency=currency,
        deposit_pct=deposit_pct,
        laytime_terms=laytime_terms,
        status=VoyageStatus.CLOSED,
        is_created_for_booking=True,
    )
    return _insert_voyage(voyage, actor_id)


def update_voyage(actor: Actor, voyage_id: str, patch: VoyagePatch) -> Voyage:
    voyage = _lock_vessel_and_voyage(actor, voyage_id, patch.vessel_id)
    if voyage.status not in EDITABLE_STATUSES:
        raise ConflictError("voyage_not_editable", _("This voyage can no longer be edited."))
    changes = {
        name: value
        for name, value in patch
        if name in patch.model_fields_set and value != getattr(voyage, name)
    }
    _check_changes_keep_bookings(voyage, patch, set(changes))

    vessel = get_entity(Vessel, patch.vessel_id or voyage.vessel_id)
    voyage.vessel = vessel
    for name, value in changes.items():
        setattr(voyage, name, value)
    _check_voyage(voyage, vessel)
    if "laycan_end" in changes and voyage.status == VoyageStatus.PUBLISHED:
        check_laycan_not_passed(voyage)
    if changes.keys() & {"load_port", "discharge_port"}:
        _set_distance(voyage)
        run_port_change_handlers(voyage)
    if changes.keys() & {"laycan_start", "laycan_end"}:
        notify_laycan_changed(voyage)
    sync_voyage_listing(voyage)
    return voyage


def publish_voyage(actor: Actor, voyage_id: str) -> Voyage:
    """Put a draft or a closed voyage on the Market."""
    voyage = _lock_vessel_and_voyage(actor, voyage_id)
    check_verified(actor)
    if voyage.is_created_for_booking:
        raise ConflictError(
            "voyage_private", _("This voyage was arranged for one booking and stays private.")
        )
    _check_voyage(voyage, voyage.vessel)
    check_laycan_not_passed(voyage)
    change_voyage_status(voyage, VoyageStatus.PUBLISHED, actor.user_id)
    return voyage


def close_voyage(actor: Actor, voyage_id: str) -> Voyage:
    voyage = lock_own_voyage(actor, voyage_id)
    change_voyage_status(voyage, VoyageStatus.CLOSED, actor.user_id)
    return voyage


def _insert_voyage(voyage: Voyage, actor_id: str | None) -> Voyage:
    _set_distance(voyage)
    insert_entity(voyage)
    VOYAGE_TRANSITIONS.record_creation(voyage, actor_id)
    set_voyage_following(voyage.id, voyage.org_id, True)
    return voyage


def _set_distance(voyage: Voyage) -> None:
    voyage.distance_nm = get_sea_route(voyage.load_port, voyage.discharge_port).distance_nm


def _lock_vessel_and_voyage(actor: Actor, voyage_id: str, new_vessel_id: str = "") -> Voyage:
    """Lock the vessel first, so that its deadweight and archival cannot change meanwhile."""
    vessel_id = get_own_vessel_id(actor, voyage_id)
    _lock_usable_vessel(actor, new_vessel_id or vessel_id)
    return lock_own_voyage(actor, voyage_id)


def _lock_usable_vessel(actor: Actor, vessel_id: str) -> Vessel:
    vessel = lock_entity_if_present(Vessel, vessel_id)
    if vessel is None or vessel.org_id != actor.org_id or vessel.is_archived:
        raise FieldError("vesselId", _("Choose a vessel from your fleet."))
    return vessel


def _check_voyage(voyage: Voyage, vessel: Vessel) -> None:
    check_itinerary(voyage)
    if voyage.capacity_t > vessel.dwt:
        raise FieldError(
            "capacityT", _("This is more than the vessel’s deadweight of {dwt} t.", dwt=vessel.dwt)
        )
    if voyage.capacity_t * voyage.rate_per_t >= AMOUNT_LIMIT:
        raise FieldError(
            "ratePerT", _("Rate times capacity must be less than {limit}.", limit=AMOUNT_LIMIT)
        )


def _check_changes_keep_bookings(
    voyage: Voyage, patch: VoyagePatch, changed_names: set[str]
) -> None:
    for name, field in _ROUTE_FIELDS.items():
        if name in changed_names and voyage.is_route_fixed:
            message = _("The vessel and ports are fixed once cargo is booked.")
            raise ConflictError("route_fixed", message, {field: message})
    if "capacity_t" in changed_names and patch.capacity_t < voyage.booked_t:
        raise FieldError("capacityT", _("{booked} t are already booked.", booked=voyage.booked_t))
