"""What awaits a member's answer, payment or report."""

from collections.abc import Sequence

from sqlalchemy import and_, bindparam, case, literal, null, select, union_all

from keelway.bookings.models import Booking, BookingGroup, BookingParty, BookingRole, BookingStatus
from keelway.core.clock import get_now
from keelway.core.columns import UtcDateTime
from keelway.core.database import db
from keelway.enquiries.models import Enquiry, EnquiryParty, Quote
from keelway.fleet.models import Vessel
from keelway.home.schemas import HomeAction, HomeActionKind, HomeVoyage
from keelway.home.sql import is_one_of
from keelway.organizations.access import Actor
from keelway.organizations.models import Organization
from keelway.organizations.permissions import Permission
from keelway.settlement.models import FreightStatement, StatementStatus
from keelway.tracking.staleness import is_position_stale
from keelway.voyages.models import VoyageStatus

MAX_ACTION_COUNT = 50

REQUIRED_PERMISSIONS = {
    HomeActionKind.CONFIRM_BOOKING: Permission.TRADE,
    HomeActionKind.PAY_DEPOSIT: Permission.PAY,
    HomeActionKind.ANSWER_CANCELLATION: Permission.TRADE,
    HomeActionKind.ANSWER_QUOTE: Permission.TRADE,
    HomeActionKind.REVIEW_STATEMENT: Permission.PAY,
    HomeActionKind.ANSWER_DISPUTE: Permission.TRADE,
    HomeActionKind.PAY_STATEMENT_REFUND: Permission.PAY,
    HomeActionKind.REPORT_POSITION: Permission.OPERATE,
}

_ORG_ID = bindparam("org_id", type_=Organization.id.type)
_NOW = bindparam("now", type_=UtcDateTime)
_IS_SHIPPER = Booking.shipper_org_id == _ORG_ID
_COUNTERPARTY_ID = case((_IS_SHIPPER, Booking.carrier_org_id), else_=Booking.shipper_org_id)
_OWN_ROLE = case((_IS_SHIPPER, BookingRole.SHIPPER.value), else_=BookingRole.CARRIER.value)
_IS_DEPOSIT_DUE = and_(Booking.status == BookingStatus.CONFIRMED, Booking.deposit_due_at > _NOW)

_BOOKING_KIND = case(
    (
        and_(Booking.status == BookingStatus.REQUESTED, ~_IS_SHIPPER),
        HomeActionKind.CONFIRM_BOOKING.value,
    ),
    (and_(_IS_DEPOSIT_DUE, _IS_SHIPPER), HomeActionKind.PAY_DEPOSIT.value),
    (Booking.cancellation_proposed_by != _OWN_ROLE, HomeActionKind.ANSWER_CANCELLATION.value),
)
_STATEMENT_KIND = case(
    (FreightStatement.status == StatementStatus.ISSUED, HomeActionKind.REVIEW_STATEMENT.value),
    (
        FreightStatement.status == StatementStatus.ACCEPTED,
        HomeActionKind.PAY_STATEMENT_REFUND.value,
    ),
    else_=HomeActionKind.ANSWER_DISPUTE.value,
)

_ACTIONS = union_all(
    select(
        _BOOKING_KIND.label("kind"),
        Booking.id.label("record_id"),
        Booking.vessel_id,
        _COUNTERPARTY_ID.label("counterparty_id"),
        Booking.quantity_t,
        Booking.deposit_amount.label("amount"),
        Booking.currency,
        case((_IS_DEPOSIT_DUE, Booking.deposit_due_at)).label("due_at"),
    )
    .join(BookingParty)
    .where(
        BookingParty.org_id == _ORG_ID,
        is_one_of(BookingParty.status_group, {BookingGroup.OPEN, BookingGroup.ACTIVE}),
        _BOOKING_KIND.is_not(None),
    ),
    select(
        literal(HomeActionKind.ANSWER_QUOTE.value),
        Enquiry.id,
        Enquiry.vessel_id,
        EnquiryParty.counterparty_id,
        Quote.quantity_t,
        Quote.rate,
        Quote.currency,
        EnquiryParty.answer_due_at,
    )
    .join_from(EnquiryParty, Enquiry)
    .join(Quote, Quote.id == Enquiry.latest_quote_id)
    .where(EnquiryParty.org_id == _ORG_ID, EnquiryParty.answer_due_at > _NOW),
    select(
        _STATEMENT_KIND,
        Booking.id,
        Booking.vessel_id,
        _COUNTERPARTY_ID,
        FreightStatement.loaded_t,
        null(),
        Booking.currency,
        null(),
    )
    .join_from(FreightStatement, Booking)
    .where(FreightStatement.awaited_org_id == _ORG_ID),
).subquery()

_ACTIONS_STATEMENT = (
    select(
        *_ACTIONS.c["kind", "record_id", "quantity_t", "amount", "currency", "due_at"],
        Vessel.name.label("vessel_name"),
        Organization.name.label("counterparty_name"),
    )
    # Outer joins make the optimizer start with the union.
    .outerjoin_from(_ACTIONS, Vessel, Vessel.id == _ACTIONS.c.vessel_id)
    .outerjoin(Organization, Organization.id == _ACTIONS.c.counterparty_id)
    .order_by(_ACTIONS.c.due_at.is_(None), _ACTIONS.c.due_at, _ACTIONS.c.record_id)
    .limit(MAX_ACTION_COUNT)
)


def list_actions(actor: Actor, voyages: Sequence[HomeVoyage]) -> list[HomeAction]:
    """List what the role of `actor` may act on. `voyages` are checked for a missing position."""
    actions = []
    if actor.has_permission(Permission.TRADE) or actor.has_permission(Permission.PAY):
        parameters = {"org_id": actor.org_id, "now": get_now()}
        rows = db.session.connection().execute(_ACTIONS_STATEMENT, parameters)
        actions = [HomeAction(**row._asdict()) for row in rows]
    actions += [
        HomeAction(
            kind=HomeActionKind.REPORT_POSITION, record_id=voyage.id, vessel_name=voyage.vessel_name
        )
        for voyage in voyages
        if _is_position_due(voyage)
    ]
    return [action for action in actions if actor.has_permission(REQUIRED_PERMISSIONS[action.kind])]


def _is_position_due(voyage: HomeVoyage) -> bool:
    if not voyage.is_own or voyage.status != VoyageStatus.IN_PROGRESS:
        return False
    reported_at = voyage.position_reported_at
    return reported_at is None or is_position_stale(reported_at)
