"""Starts an enquiry about a listing, or an offer of a vessel on a cargo order."""

from sqlalchemy import bindparam, select

from keelway.cargo.access import (
    add_cargo_order_party,
    get_own_cargo_order,
    get_visible_cargo_order,
)
from keelway.cargo.models import CargoOrder, CargoOrderStatus
from keelway.core.database import db, get_entity, insert_entity, insert_rows
from keelway.core.errors import ConflictError, FieldError, NotFoundError
from keelway.core.i18n import _
from keelway.enquiries.access import EnquiryAction, lock_enquiry_for_action
from keelway.enquiries.messages import append_message
from keelway.enquiries.models import (
    ACTIVE_STATUSES,
    Enquiry,
    EnquiryBox,
    EnquiryMessageKind,
    EnquiryParty,
)
from keelway.enquiries.schemas import EnquiryRequest
from keelway.enquiries.transitions import ENQUIRY_TRANSITIONS
from keelway.fleet.access import add_vessel_party
from keelway.fleet.models import Vessel
from keelway.market.listings import is_vessel_on_market
from keelway.organizations.access import Actor
from keelway.voyages.access import add_voyage_party, get_visible_voyage
from keelway.voyages.models import Voyage

_ACTIVE_ENQUIRY_STATEMENT = (
    select(Enquiry)
    .where(
        Enquiry.shipper_org_id == bindparam("shipper_org_id"),
        Enquiry.carrier_org_id == bindparam("carrier_org_id"),
        Enquiry.vessel_id == bindparam("vessel_id"),
        Enquiry.voyage_id.is_not_distinct_from(bindparam("voyage_id")),
        Enquiry.cargo_order_id.is_not_distinct_from(bindparam("cargo_order_id")),
        Enquiry.status.in_(ACTIVE_STATUSES),
    )
    .limit(1)
    .with_for_update()
)


def start_enquiry(actor: Actor, body: EnquiryRequest) -> Enquiry:
    """Start a thread, or continue the active one that has the same parties and records."""
    vessel, voyage = _get_vessel_and_voyage(actor, body)
    order: CargoOrder | None
    if vessel.org_id == actor.org_id:
        order = _get_market_order(actor, body.cargo_order_id)
    else:
        order = _get_open_order(actor, body.cargo_order_id) if body.cargo_order_id else None
    subject = {
        "shipper_org_id": order.org_id if order else actor.org_id,
        "carrier_org_id": vessel.org_id,
        "vessel_id": vessel.id,
        "voyage_id": voyage.id if voyage else None,
        "cargo_order_id": order.id if order else None,
    }
    enquiry = db.session.scalar(_ACTIVE_ENQUIRY_STATEMENT, subject) or _insert_enquiry(
        actor, Enquiry(from_org_id=actor.org_id, **subject)
    )
    append_message(actor, enquiry, EnquiryMessageKind.TEXT, body.text)
    return enquiry


def add_cargo_order(actor: Actor, enquiry_id: str, cargo_order_id: str) -> None:
    """Attach one of the shipper's orders to an enquiry that has none."""
    enquiry = lock_enquiry_for_action(actor, enquiry_id, EnquiryAction.ADD_CARGO)
    enquiry.cargo_order = _get_open_order(actor, cargo_order_id)
    add_cargo_order_party(cargo_order_id, enquiry.carrier_org_id)
    append_message(actor, enquiry, EnquiryMessageKind.CARGO_ADDED)


def _get_vessel_and_voyage(actor: Actor, body: EnquiryRequest) -> tuple[Vessel, Voyage | None]:
    if body.voyage_id and body.vessel_id is None:
        voyage = get_visible_voyage(actor, body.voyage_id)
        if not voyage.is_on_market:
            raise ConflictError("voyage_unavailable", _("This voyage isn’t on the Market."))
        return voyage.vessel, voyage
    if body.vessel_id is None or body.voyage_id:
        raise FieldError("voyageId", _("Choose either a voyage or a vessel."))
    vessel = get_entity(Vessel, body.vessel_id)
    if vessel.org_id != actor.org_id and not is_vessel_on_market(vessel.id):
        raise NotFoundError
    if vessel.is_archived:
        raise ConflictError("vessel_unavailable", _("This vessel no longer takes bookings."))
    return vessel, None


def _get_market_order(actor: Actor, cargo_order_id: str | None) -> CargoOrder:
    order = get_visible_cargo_order(actor, cargo_order_id) if cargo_order_id else None
    if order is None or order.org_id == actor.org_id:
        raise ConflictError("own_listing", _("You can’t enquire about your own listing."))
    if not order.is_on_market:
        raise ConflictError("cargo_unavailable", _("This cargo is no longer on the Market."))
    return order


def _get_open_order(actor: Actor, cargo_order_id: str) -> CargoOrder:
    order = get_own_cargo_order(actor, cargo_order_id)
    if order.status != CargoOrderStatus.OPEN:
        raise FieldError("cargoOrderId", _("Choose an open cargo order."))
    return order


def _insert_enquiry(actor: Actor, enquiry: Enquiry) -> Enquiry:
    insert_entity(enquiry)
    ENQUIRY_TRANSITIONS.record_creation(enquiry, actor.user_id)
    boxes = {enquiry.from_org_id: EnquiryBox.SENT, enquiry.to_org_id: EnquiryBox.INBOX}
    parties = [
        {
            "enquiry_id": enquiry.id,
            "org_id": org_id,
            "counterparty_id": enquiry.get_counterparty_id(org_id),
            "box": box,
            "is_unanswered": box == EnquiryBox.INBOX,
        }
        for org_id, box in boxes.items()
    ]
    insert_rows(EnquiryParty, parties)
    add_vessel_party(enquiry.vessel_id, enquiry.shipper_org_id)
    if enquiry.voyage_id:
        add_voyage_party(enquiry.voyage_id, enquiry.shipper_org_id)
    if enquiry.cargo_order_id:
        add_cargo_order_party(enquiry.cargo_order_id, enquiry.carrier_org_id)
    return enquiry
