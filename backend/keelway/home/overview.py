"""Home in three statements, which are built once and read only what is current."""

from sqlalchemy import bindparam, exists, func, or_, select

from keelway.bookings.models import BookingGroup, BookingParty
from keelway.cargo.models import CargoOrder
from keelway.core.database import db
from keelway.fleet.models import Vessel
from keelway.home.actions import list_actions
from keelway.home.schemas import HomeResponse
from keelway.home.voyages import list_current_voyages
from keelway.notifications.models import Notification
from keelway.organizations.access import Actor
from keelway.organizations.models import Invitation, Membership, Organization
from keelway.voyages.models import Voyage, VoyageStatus
from keelway.wallet.models import ZERO, Wallet

_ORG_ID = bindparam("org_id", type_=Organization.id.type)
_USER_ID = bindparam("user_id", type_=Membership.user_id.type)
_SUMMARY_STATEMENT = (
    select(
        select(func.count())
        .where(BookingParty.org_id == _ORG_ID, BookingParty.status_group == BookingGroup.OPEN)
        .label("open_booking_count"),
        select(func.count())
        .select_from(Notification)
        .filter_by(user_id=_USER_ID, org_id=_ORG_ID, read=False)
        .label("unread_count"),
        func.coalesce(Wallet.balance, ZERO).label("balance"),
        Organization.default_currency.label("currency"),
        exists().where(Vessel.org_id == _ORG_ID).label("has_vessel"),
        exists()
        .where(Voyage.org_id == _ORG_ID, Voyage.status != VoyageStatus.DRAFT)
        .label("has_voyage"),
        exists().where(CargoOrder.org_id == _ORG_ID).label("has_cargo_order"),
        or_(
            exists().where(Membership.org_id == _ORG_ID, Membership.user_id != _USER_ID),
            exists().where(Invitation.org_id == _ORG_ID),
        ).label("has_teammate"),
    )
    .outerjoin_from(Organization, Wallet, Wallet.id == Organization.wallet_id)
    .where(Organization.id == _ORG_ID)
)


def get_home(actor: Actor) -> HomeResponse:
    parameters = {"org_id": actor.org_id, "user_id": actor.user_id}
    summary = db.session.connection().execute(_SUMMARY_STATEMENT, parameters).one()
    voyages, active_voyage_count = list_current_voyages(actor.org_id)
    return HomeResponse(
        **summary._asdict(),
        active_voyage_count=active_voyage_count,
        voyages=voyages,
        actions=list_actions(actor, voyages),
    )
