"""What one organization may know about another."""

from sqlalchemy import ColumnElement, bindparam, exists, func, or_, select
from sqlalchemy.sql.elements import BindParameter

from keelway.cargo.models import CargoOrder, CargoOrderParty
from keelway.core.clock import get_today
from keelway.core.database import db
from keelway.core.errors import NotFoundError
from keelway.enquiries.models import EnquiryParty
from keelway.market.models import Listing
from keelway.organizations.access import Actor
from keelway.organizations.models import Organization, VerificationStatus
from keelway.profiles.schemas import OrganizationProfileResponse
from keelway.voyages.models import Voyage, VoyageParty, VoyageStatus

OrgId = BindParameter[str]

_VIEWER_ID: OrgId = bindparam("viewer_id")
_PROFILE_ID: OrgId = bindparam("profile_id")
_IS_VERIFIED = Organization.verification_status == VerificationStatus.VERIFIED


def _build_party_condition(party_id: OrgId, owner_id: OrgId) -> ColumnElement[bool]:
    """Test whether `party_id` is a party to a voyage or cargo order of `owner_id`."""
    return or_(
        exists().where(
            VoyageParty.org_id == party_id,
            Voyage.id == VoyageParty.voyage_id,
            Voyage.org_id == owner_id,
        ),
        exists().where(
            CargoOrderParty.org_id == party_id,
            CargoOrder.id == CargoOrderParty.cargo_order_id,
            CargoOrder.org_id == owner_id,
        ),
    )


_PROFILE_STATEMENT = select(
    Organization.id,
    Organization.name,
    Organization.type,
    Organization.country,
    Organization.created_at,
    _IS_VERIFIED.label("is_verified"),
    select(func.count())
    .select_from(VoyageParty)
    .join(Voyage, Voyage.id == VoyageParty.voyage_id)
    .where(
        VoyageParty.org_id == _PROFILE_ID,
        VoyageParty.is_following,
        Voyage.status == VoyageStatus.COMPLETED,
    )
    .scalar_subquery()
    .label("completed_voyage_count"),
).where(
    Organization.id == _PROFILE_ID,
    or_(
        Organization.id == _VIEWER_ID,
        _IS_VERIFIED
        & exists().where(Listing.org_id == _PROFILE_ID, Listing.end_date >= bindparam("today")),
        _build_party_condition(_VIEWER_ID, _PROFILE_ID),
        _build_party_condition(_PROFILE_ID, _VIEWER_ID),
        exists().where(
            EnquiryParty.org_id == _VIEWER_ID, EnquiryParty.counterparty_id == _PROFILE_ID
        ),
    ),
)


def get_profile(actor: Actor, org_id: str) -> OrganizationProfileResponse:
    """Return the actor's organization, one that is on the Market, or a counterparty."""
    parameters = {"viewer_id": actor.org_id, "profile_id": org_id, "today": get_today()}
    row = db.session.execute(_PROFILE_STATEMENT, parameters).first()
    if row is None:
        raise NotFoundError
    return OrganizationProfileResponse.model_validate(row._asdict())
