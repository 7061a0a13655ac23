"""A copy of a user's own data. Each section names its columns, so that no secret is included."""

from typing import Any

from pydantic.alias_generators import to_camel
from sqlalchemy import select

from keelway.accounts.models import Passkey, User, UserSession
from keelway.accounts.schemas import UserResponse
from keelway.accounts.users import get_user
from keelway.back_office.models import Decision
from keelway.core.clock import get_now
from keelway.core.database import db
from keelway.core.pagination import AnySelect
from keelway.core.status_events import StatusEvent
from keelway.documents.models import Document
from keelway.enquiries.models import EnquiryMessage
from keelway.market.models import SavedSearch
from keelway.notifications.models import Notification, NotificationPreference
from keelway.organizations.models import Invitation, Membership, Organization
from keelway.privacy.purge import is_transaction_created_by
from keelway.privacy.references import ModelColumn
from keelway.privacy.schemas import DataExportResponse
from keelway.sof.models import SofEntry, SofSignOff
from keelway.tally.models import TallyEntry
from keelway.tracking.models import PositionReport, ReportingDevice
from keelway.wallet.models import Transaction

# By section name: the column that holds the user's id, and the names of the exported columns.
SECTIONS: dict[str, tuple[ModelColumn, str]] = {
    "devices": (UserSession.user_id, "device_name created_at expires_at"),
    "passkeys": (Passkey.user_id, "device_name created_at last_used_at"),
    "notifications": (Notification.user_id, "org_id kind title body read at"),
    "notificationPreferences": (
        NotificationPreference.user_id,
        "category is_push_enabled is_email_enabled",
    ),
    "savedSearches": (SavedSearch.user_id, "org_id name tab filters"),
    "enquiryMessages": (EnquiryMessage.author_id, "enquiry_id kind text sent_at"),
    "sofEntries": (SofEntry.author_id, "voyage_id port_call type at reason remark is_void"),
    "sofSignOffs": (SofSignOff.signer_id, "voyage_id port_call signed_at signature"),
    "tallyEntries": (TallyEntry.clerk_id, "voyage_id direction tonnes pieces at is_void"),
    "positions": (
        PositionReport.reporter_id,
        "voyage_id lat lon speed_kn course_deg reported_at source",
    ),
    "reportingDevices": (ReportingDevice.user_id, "voyage_id device_id"),
    "documents": (Document.uploaded_by, "org_id name mime size_bytes uploaded_at"),
    "statusChanges": (StatusEvent.actor_id, "entity_type entity_id from_status to_status at"),
    "reviewerDecisions": (Decision.reviewer_id, "kind at"),
}


def build_export(user_id: str) -> DataExportResponse:
    user = get_user(user_id)
    return DataExportResponse(
        exported_at=get_now(),
        profile=UserResponse.model_validate(user),
        records={name: _fetch_rows(statement) for name, statement in _build_statements(user)},
    )


def _build_statements(user: User) -> list[tuple[str, AnySelect]]:
    organization_name = Organization.name.label("organization_name")
    memberships = _select_columns(Membership, "org_id role status").add_columns(organization_name)
    invitations = _select_columns(Invitation, "role expires_at").add_columns(organization_name)
    payments = _select_columns(
        Transaction, "org_id type amount currency at card_last_digits account_name account_number"
    )
    return [
        ("memberships", memberships.join(Organization).where(Membership.user_id == user.id)),
        ("invitations", invitations.join(Organization).where(Invitation.email == user.email)),
        ("payments", payments.where(is_transaction_created_by(user.id))),
        *(
            (name, _select_columns(column.class_, column_names).where(column == user.id))
            for name, (column, column_names) in SECTIONS.items()
        ),
    ]


def _select_columns(model: Any, column_names: str) -> AnySelect:
    columns = [getattr(model, name) for name in column_names.split()]
    return select(*columns).select_from(model).order_by(*model.__table__.primary_key)


def _fetch_rows(statement: AnySelect) -> list[dict[str, Any]]:
    rows = db.session.execute(statement).mappings()
    return [{to_camel(name): value for name, value in row.items()} for row in rows]
