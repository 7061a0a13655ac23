"""One device at a time reports for a voyage. A phone asks here whether it is still that device."""

from sqlalchemy import and_, bindparam, delete, select

from keelway.accounts.models import User
from keelway.core.columns import is_one_of
from keelway.core.database import db, fetch_row, get_entity
from keelway.core.errors import ConflictError
from keelway.core.i18n import _
from keelway.organizations.access import Actor
from keelway.organizations.models import Membership, MembershipStatus
from keelway.organizations.permissions import Permission, get_roles_with_permission
from keelway.tracking.models import ReportingDevice
from keelway.tracking.schemas import ReportingDeviceResponse
from keelway.voyages.access import lock_own_voyage
from keelway.voyages.models import Voyage, VoyageStatus

_DEVICE_STATEMENT = (
    select(Voyage.status, ReportingDevice.device_id, User.id, User.display_name)
    .outerjoin_from(Voyage, ReportingDevice)
    .outerjoin(
        Membership,
        and_(
            Membership.user_id == ReportingDevice.user_id,
            Membership.org_id == Voyage.org_id,
            Membership.status == MembershipStatus.ACTIVE,
            is_one_of(Membership.role, get_roles_with_permission(Permission.OPERATE)),
        ),
    )
    .outerjoin(User, and_(User.id == Membership.user_id, User.is_sharing_location))
    .where(Voyage.id == bindparam("voyage_id"), Voyage.org_id == bindparam("org_id"))
)


def get_reporting_device(
    actor: Actor, voyage_id: str, device_id: str | None
) -> ReportingDeviceResponse:
    row = fetch_row(_DEVICE_STATEMENT, voyage_id=voyage_id, org_id=actor.org_id)
    if row.id is None or row.status != VoyageStatus.IN_PROGRESS:
        return ReportingDeviceResponse(is_this_device=False, reporter_name=None)
    return ReportingDeviceResponse(
        is_this_device=(row.id, row.device_id) == (actor.user_id, device_id),
        reporter_name=row.display_name,
    )


def claim_reporting(actor: Actor, voyage_id: str, device_id: str) -> None:
    """Make `device_id` the reporting device, in place of any other."""
    voyage = lock_own_voyage(actor, voyage_id)
    if voyage.status != VoyageStatus.IN_PROGRESS:
        raise ConflictError(
            "voyage_not_in_progress", _("A phone can report only while the voyage is in progress.")
        )
    if not get_entity(User, actor.user_id).is_sharing_location:
        raise ConflictError("location_sharing_off", _("Turn on location sharing first."))
    db.session.merge(
        ReportingDevice(voyage_id=voyage.id, user_id=actor.user_id, device_id=device_id)
    )


def release_reporting(actor: Actor, voyage_id: str, device_id: str) -> None:
    """Do nothing if another device has taken over."""
    voyage = lock_own_voyage(actor, voyage_id)
    db.session.execute(
        delete(ReportingDevice).filter_by(
            voyage_id=voyage.id, user_id=actor.user_id, device_id=device_id
        )
    )
