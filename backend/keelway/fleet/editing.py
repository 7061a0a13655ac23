from collections.abc import Sequence

from sqlalchemy import select

from keelway.core.clock import get_now
from keelway.core.database import db, lock_entity
from keelway.core.errors import ConflictError, FieldError, NotFoundError
from keelway.core.i18n import _
from keelway.core.ids import generate_id
from keelway.fleet.change_checks import run_vessel_checks
from keelway.fleet.holds import get_custom_holds, replace_holds, resolve_holds
from keelway.fleet.listing import write_listing
from keelway.fleet.models import Availability, Hold, Vessel
from keelway.fleet.schemas import AvailabilityRequest, VesselPatch, VesselRequest
from keelway.organizations.access import Actor, check_verified
from keelway.organizations.models import Organization

_CHILD_FIELDS = {"holds", "availability"}


def create_vessel(actor: Actor, body: VesselRequest) -> Vessel:
    """Add a vessel. If an archived vessel has its IMO number, restore that one with `body`."""
    if body.listed:
        check_verified(actor)
    existing = lock_vessels_by_imo(actor.org_id, [body.imo]).get(body.imo)
    if existing is None:
        return insert_vessels(actor.org_id, [validate_vessel(body)])[0]
    if not existing.is_archived:
        raise _build_duplicate_error(existing)
    existing.archived_at = None
    return update_vessel(actor, existing.id, VesselPatch.model_validate(body.model_dump()))


def validate_vessel(body: VesselRequest) -> VesselRequest:
    """Apply the rules that span fields, and return `body` with its default hold."""
    _check_availability(body.availability)
    return body.model_copy(update={"holds": list(resolve_holds(body.holds, body.dwt))})


def insert_vessels(org_id: str, bodies: Sequence[VesselRequest]) -> list[Vessel]:
    """Store `bodies`, which passed `validate_vessel`. The caller holds `lock_vessels_by_imo`."""
    # Rows that already have their ids are inserted in batches instead of one by one.
    vessels = [
        Vessel(
            id=generate_id(),
            org_id=org_id,
            holds=[Hold(id=generate_id(), **hold.model_dump()) for hold in body.holds],
            availability=[
                Availability(id=generate_id(), **window.model_dump())
                for window in body.availability
            ],
            **body.model_dump(exclude=_CHILD_FIELDS),
        )
        for body in bodies
    ]
    db.session.add_all(vessels)
    db.session.flush()
    for vessel in vessels:
        if vessel.listed:
            write_listing(vessel)
    return vessels


def update_vessel(actor: Actor, vessel_id: str, patch: VesselPatch) -> Vessel:
    changed_fields = patch.model_fields_set
    same_imo = lock_vessels_by_imo(actor.org_id, [patch.imo]) if "imo" in changed_fields else {}
    vessel = lock_own_vessel(actor, vessel_id)
    if (other := same_imo.get(patch.imo)) and other.id != vessel.id:
        raise _build_duplicate_error(other)
    if patch.listed and not vessel.listed:
        check_verified(actor)

    holds = patch.holds if "holds" in changed_fields else get_custom_holds(vessel)
    for name, value in patch.model_dump(exclude_unset=True, exclude=_CHILD_FIELDS).items():
        setattr(vessel, name, value)
    replace_holds(vessel, resolve_holds(holds, vessel.dwt))
    if "availability" in changed_fields:
        _check_availability(patch.availability)
        vessel.availability = [Availability(**window.model_dump()) for window in patch.availability]
    return _complete_change(vessel)


def archive_vessel(actor: Actor, vessel_id: str) -> Vessel:
    vessel = lock_own_vessel(actor, vessel_id)
    vessel.archived_at = get_now()
    vessel.listed = False
    return _complete_change(vessel)


def lock_own_vessel(actor: Actor, vessel_id: str) -> Vessel:
    """Lock a vessel that belongs to the actor's organization and is not archived."""
    vessel = lock_entity(Vessel, vessel_id)
    if vessel.org_id != actor.org_id:
        raise NotFoundError
    if vessel.is_archived:
        raise ConflictError("vessel_archived", _("This vessel is archived."))
    return vessel


def lock_vessels_by_imo(org_id: str, imos: Sequence[str]) -> dict[str, Vessel]:
    """Return the organization's vessels that have one of `imos`, archived ones included.

    Locks the organization, so that no other transaction can take one of these numbers.
    """
    lock_entity(Organization, org_id)
    statement = select(Vessel).where(Vessel.org_id == org_id, Vessel.imo.in_(imos))
    return {vessel.imo: vessel for vessel in db.session.scalars(statement)}


def _complete_change(vessel: Vessel) -> Vessel:
    db.session.flush()
    run_vessel_checks(vessel)
    write_listing(vessel)
    return vessel


def _check_availability(windows: Sequence[AvailabilityRequest]) -> None:
    for index, window in enumerate(windows):
        if window.to_date < window.from_date:
            message = _("The last day can’t be before the first.")
            raise FieldError(f"availability.{index}.toDate", message)


def _build_duplicate_error(existing: Vessel) -> FieldError:
    message = (
        _("Your archived vessel {name} has this IMO number.", name=existing.name)
        if existing.is_archived
        else _("{name} in your fleet already has this IMO number.", name=existing.name)
    )
    return FieldError("imo", message, "duplicate_imo")
