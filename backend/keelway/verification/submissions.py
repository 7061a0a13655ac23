"""An organization's side of verification."""

from collections.abc import Sequence

from sqlalchemy import select

from keelway.core.database import db, get_entity, insert_entity
from keelway.core.errors import FieldError
from keelway.core.i18n import _
from keelway.documents.views import list_company_documents
from keelway.organizations.access import Actor
from keelway.organizations.models import Organization, VerificationStatus
from keelway.organizations.permissions import Permission
from keelway.organizations.verification import VERIFICATION_TRANSITIONS, change_verification_status
from keelway.verification.models import VerificationSubmission
from keelway.verification.schemas import VerificationRequest, VerificationResponse


def submit_verification(actor: Actor, body: VerificationRequest) -> VerificationSubmission:
    # This locks the organization, so that no document is deleted after the check below.
    change_verification_status(actor.org_id, VerificationStatus.PENDING, actor.user_id)
    if not list_company_documents(actor.org_id):
        raise FieldError("documents", _("Add at least one company document."))
    return insert_entity(VerificationSubmission(org_id=actor.org_id, **body.model_dump()))


def list_submissions(org_id: str) -> Sequence[VerificationSubmission]:
    """Return the organization's submissions, newest first."""
    statement = select(VerificationSubmission).filter_by(org_id=org_id)
    return db.session.scalars(statement.order_by(VerificationSubmission.id.desc())).all()


def find_current_submission(org_id: str) -> VerificationSubmission | None:
    return next(iter(list_submissions(org_id)), None)


def get_verification(actor: Actor) -> VerificationResponse:
    status = get_entity(Organization, actor.org_id).verification_status
    if not actor.has_permission(Permission.ADMINISTER):
        return VerificationResponse(status=status, submission=None, allowed_actions=[])
    can_submit = VERIFICATION_TRANSITIONS.is_allowed(status, VerificationStatus.PENDING)
    return VerificationResponse(
        status=status,
        submission=find_current_submission(actor.org_id),
        allowed_actions=["submit"] if can_submit else [],
    )
