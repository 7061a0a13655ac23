"""One device at a time reports for a voyage. A phone asks here whether it is still that device."""

from sqlalchemy import delete, select

from keelway.accounts.models import User
from keelway.core.database import db, get_entity
from keelway.core.errors import ConflictError
from keelway.core.i18n import _
from keelway.organizations.access import Actor
from keelway.organizations.models import Membership, MembershipStatus
from keelway.organizations.permissions import Permission, get_roles_with_permission
from keelway.tracking.models import ReportingDevice
from keelway.tracking.schemas import ReportingDeviceResponse
from keelway.voyages.access import get_own_voyage, lock_own_voyage
from keelway.voyages.models import VoyageStatus


def get_reporting_device(
    actor: Actor, voyage_id: str, device_id: str | None
) -> ReportingDeviceResponse:
    voyage = get_own_voyage(actor, voyage_id)
    row = db.session.execute(
        select(ReportingDevice.device_id, User.id, User.display_name)
        .join(User)
        .join(Membership, Membership.user_id == User.id)
        .where(
            ReportingDevice.voyage_id == voyage.id,
            User.is_sharing_location,
            Membership.org_id == voyage.org_id,
            Membership.status == MembershipStatus.ACTIVE,
            Membership.role.in_(get_roles_with_permission(Permission.OPERATE)),
        )
    ).first()
    if row is None or voyage.status != VoyageStatus.IN_PROGRESS:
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
