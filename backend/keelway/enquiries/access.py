"""Which party may see an enquiry, and which actions it may take."""

from enum import StrEnum

from sqlalchemy import bindparam, select
from sqlalchemy.orm import joinedload

from keelway.cargo.models import CargoOrder
from keelway.core.database import db, find_loaded_entity, lock_entity
from keelway.core.errors import ConflictError, NotFoundError
from keelway.core.i18n import _
from keelway.enquiries.models import Enquiry
from keelway.enquiries.quote_status import QuoteStatus, get_quote_status
from keelway.fleet.models import Vessel
from keelway.organizations.access import Actor
from keelway.organizations.permissions import Permission
from keelway.ports.itinerary import ItineraryRequest
from keelway.voyages.models import Voyage

_DETAIL_STATEMENT = (
    select(Enquiry)
    .where(Enquiry.id == bindparam("enquiry_id"))
    .options(
        joinedload(Enquiry.vessel, innerjoin=True).load_only(Vessel.name, Vessel.dwt),
        joinedload(Enquiry.voyage),
        joinedload(Enquiry.cargo_order),
        joinedload(Enquiry.latest_quote),
    )
)
_SNAPSHOT_STATEMENT = (
    select(Enquiry)
    .where(Enquiry.id == bindparam("enquiry_id"))
    .options(
        joinedload(Enquiry.voyage).load_only(
            Voyage.vessel_id, *(getattr(Voyage, name) for name in ItineraryRequest.model_fields)
        ),
        joinedload(Enquiry.cargo_order).load_only(
            CargoOrder.commodity,
            CargoOrder.packaging,
            *(getattr(CargoOrder, name) for name in ItineraryRequest.model_fields),
        ),
    )
)


class EnquiryAction(StrEnum):
    MESSAGE = "message"
    ADD_CARGO = "add_cargo"
    QUOTE = "quote"
    ACCEPT = "accept"
    DECLINE = "decline"
    CLOSE = "close"


def get_visible_enquiry(actor: Actor, enquiry_id: str) -> Enquiry:
    """Return an enquiry that has the actor's organization as a party, or raise a 404."""
    enquiry = find_loaded_entity(Enquiry, enquiry_id) or db.session.scalar(
        _DETAIL_STATEMENT, {"enquiry_id": enquiry_id}
    )
    return _check_party(actor, enquiry)


def get_enquiry_for_quote_status(actor: Actor, enquiry_id: str) -> Enquiry:
    """Like `get_visible_enquiry`, but load only what `get_quote_status` reads."""
    return _check_party(actor, db.session.scalar(_SNAPSHOT_STATEMENT, {"enquiry_id": enquiry_id}))


def lock_visible_enquiry(actor: Actor, enquiry_id: str) -> Enquiry:
    """Lock the enquiry. This lock comes before those of its vessel, voyage and cargo order."""
    return _check_party(actor, lock_entity(Enquiry, enquiry_id))


def lock_enquiry_for_action(actor: Actor, enquiry_id: str, action: EnquiryAction) -> Enquiry:
    enquiry = lock_visible_enquiry(actor, enquiry_id)
    if action not in list_allowed_actions(actor, enquiry):
        raise ConflictError(
            "status_changed", _("This enquiry has changed, so this is no longer possible.")
        )
    return enquiry


def list_allowed_actions(actor: Actor, enquiry: Enquiry) -> list[EnquiryAction]:
    if not actor.has_permission(Permission.TRADE):
        return []
    if not enquiry.is_active:
        return [EnquiryAction.MESSAGE] if enquiry.booking_id else []
    quote = enquiry.latest_quote
    is_responder = actor.org_id != (quote.org_id if quote else enquiry.from_org_id)
    is_quote_valid = quote is not None and get_quote_status(enquiry, quote) == QuoteStatus.VALID
    # A shipper's quote or acceptance can lead to a booking, which needs a cargo order.
    is_cargo_required = actor.org_id == enquiry.shipper_org_id and enquiry.cargo_order is None
    conditions = {
        EnquiryAction.MESSAGE: True,
        EnquiryAction.ADD_CARGO: is_cargo_required,
        EnquiryAction.QUOTE: not is_cargo_required,
        EnquiryAction.ACCEPT: is_responder and is_quote_valid and not is_cargo_required,
        EnquiryAction.DECLINE: is_responder,
        EnquiryAction.CLOSE: True,
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]


def _check_party(actor: Actor, enquiry: Enquiry | None) -> Enquiry:
    if enquiry is None or actor.org_id not in (enquiry.shipper_org_id, enquiry.carrier_org_id):
        raise NotFoundError
    return enquiry
