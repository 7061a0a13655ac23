"""What awaits a member's answer, payment or report."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, bindparam, case, literal, null, select, true, union_all

from keelway.bookings.models import Booking, BookingRole, BookingStatus
from keelway.core.columns import NOW
from keelway.core.database import fetch_rows
from keelway.core.model_columns import build_model_column
from keelway.core.pagination import AnySelect
from keelway.enquiries.models import Enquiry, EnquiryParty, Quote
from keelway.fleet.models import Vessel
from keelway.home.schemas import HomeAction, HomeActionKind, HomeVoyage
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
    HomeActionKind.ANSWER_ENQUIRY: Permission.TRADE,
    HomeActionKind.ANSWER_QUOTE: Permission.TRADE,
    HomeActionKind.REVIEW_STATEMENT: Permission.PAY,
    HomeActionKind.ANSWER_DISPUTE: Permission.TRADE,
    HomeActionKind.PAY_STATEMENT_REFUND: Permission.PAY,
    HomeActionKind.REPORT_POSITION: Permission.OPERATE,
}

_ORG_ID = bindparam("org_id", type_=Organization.id.type)
_IS_SHIPPER = Booking.shipper_org_id == _ORG_ID
_IS_CARRIER = Booking.carrier_org_id == _ORG_ID
_COUNTERPARTY_ID = case((_IS_SHIPPER, Booking.carrier_org_id), else_=Booking.shipper_org_id)
_HAS_NO_PROPOSER = Booking.cancellation_proposed_by.is_(None)

_STATEMENT_KIND = case(
    (FreightStatement.status == StatementStatus.ISSUED, HomeActionKind.REVIEW_STATEMENT.value),
    (
        FreightStatement.status == StatementStatus.ACCEPTED,
        HomeActionKind.PAY_STATEMENT_REFUND.value,
    ),
    else_=HomeActionKind.ANSWER_DISPUTE.value,
)


def _select_bookings(kind: HomeActionKind, *conditions: ColumnElement[bool]) -> AnySelect:
    due_at = Booking.deposit_due_at if kind == HomeActionKind.PAY_DEPOSIT else null()
    return select(
        literal(kind.value).label("kind"),
        Booking.id.label("record_id"),
        Booking.vessel_id,
        _COUNTERPARTY_ID.label("counterparty_id"),
        Booking.quantity_t,
        Booking.deposit_amount.label("amount"),
        Booking.currency,
        due_at.label("due_at"),
    ).where(*conditions)


# Only an active booking has a proposer. Testing it lets the index deliver the rows in order.
_ACTIONS = union_all(
    _select_bookings(
        HomeActionKind.PAY_DEPOSIT,
        _IS_SHIPPER,
        Booking.status == BookingStatus.CONFIRMED,
        _HAS_NO_PROPOSER,
        Booking.deposit_due_at > NOW,
    )
    .order_by(Booking.deposit_due_at, Booking.id)
    .limit(MAX_ACTION_COUNT),
    _select_bookings(
        HomeActionKind.CONFIRM_BOOKING,
        _IS_CARRIER,
        Booking.status == BookingStatus.REQUESTED,
        _HAS_NO_PROPOSER,
    )
    .order_by(Booking.id)
    .limit(MAX_ACTION_COUNT),
    *(
        _select_bookings(
            HomeActionKind.ANSWER_CANCELLATION,
            is_party,
            Booking.status == BookingStatus.ACTIVE,
            Booking.cancellation_proposed_by == proposer,
        )
        for is_party, proposer in (
            (_IS_SHIPPER, BookingRole.CARRIER),
            (_IS_CARRIER, BookingRole.SHIPPER),
        )
    ),
    select(
        literal(HomeActionKind.ANSWER_ENQUIRY.value),
        Enquiry.id,
        Enquiry.vessel_id,
        EnquiryParty.counterparty_id,
        null(),
        null(),
        null(),
        null(),
    )
    .join_from(EnquiryParty, Enquiry)
    .where(EnquiryParty.org_id == _ORG_ID, EnquiryParty.is_unanswered == true())
    .order_by(EnquiryParty.enquiry_id)
    .limit(MAX_ACTION_COUNT),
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
    .where(EnquiryParty.org_id == _ORG_ID, EnquiryParty.answer_due_at > NOW),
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
        build_model_column(
            HomeAction, _ACTIONS.c, vessel_name=Vessel.name, counterparty_name=Organization.name
        )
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
        actions = [row[0] for row in fetch_rows(_ACTIONS_STATEMENT, org_id=actor.org_id)]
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
