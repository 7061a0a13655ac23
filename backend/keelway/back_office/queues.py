"""The statements that select what awaits a reviewer."""

from sqlalchemy import ColumnElement, exists, func, or_, select
from sqlalchemy.orm import contains_eager

from keelway.accounts.models import User
from keelway.bookings.models import Booking, BookingStatus
from keelway.core.database import db
from keelway.core.pagination import AnySelect
from keelway.organizations.models import (
    Membership,
    MembershipStatus,
    Organization,
    VerificationStatus,
)
from keelway.organizations.permissions import Role
from keelway.settlement.models import FreightStatement, StatementStatus
from keelway.verification.models import VerificationSubmission
from keelway.wallet.models import (
    PaymentMethod,
    Transaction,
    TransactionStatus,
    TransactionType,
    Wallet,
)

_OPEN_BOOKING_STATUSES = (
    BookingStatus.REQUESTED,
    BookingStatus.CONFIRMED,
    BookingStatus.DEPOSIT_PAID,
    BookingStatus.ACTIVE,
)


def count_rows(statement: AnySelect) -> int:
    return db.session.execute(select(func.count()).select_from(statement.subquery())).scalar_one()


def select_pending_submissions() -> AnySelect:
    return _select_submissions().where(VerificationSubmission.decided_at.is_(None))


def select_approved_submissions(search_text: str) -> AnySelect:
    columns = (
        Organization.name,
        VerificationSubmission.legal_name,
        VerificationSubmission.registration_number,
    )
    return _select_submissions().where(
        Organization.verification_status == VerificationStatus.VERIFIED,
        # Each earlier submission of a verified organization was rejected or revoked.
        VerificationSubmission.rejection_reason.is_(None),
        or_(*(column.contains(search_text, autoescape=True) for column in columns)),
    )


def select_pending_transfers(transaction_type: TransactionType) -> AnySelect:
    return (
        select(Transaction, Organization.name)
        .join(Organization, Organization.id == Transaction.org_id)
        .where(
            Transaction.status == TransactionStatus.PENDING,
            Transaction.method == PaymentMethod.BANK_TRANSFER,
            Transaction.type == transaction_type,
        )
    )


def select_referred_statements() -> AnySelect:
    return select(FreightStatement.id).filter_by(status=StatementStatus.REFERRED)


def select_members(org_id: str | ColumnElement[str]) -> AnySelect:
    """Select the active members who have not requested deletion."""
    return (
        select(User, Membership.role)
        .join(Membership, Membership.user_id == User.id)
        .where(
            Membership.org_id == org_id,
            Membership.status == MembershipStatus.ACTIVE,
            User.deletion_requested_at.is_(None),
        )
    )


def select_funded_wallets(org_id: str | ColumnElement[str]) -> AnySelect:
    return select(Wallet).where(
        Wallet.org_id == org_id, Wallet.balance + Wallet.held + Wallet.reserved > 0
    )


def select_open_bookings(org_id: str | ColumnElement[str]) -> AnySelect:
    """A completed booking is open until its freight statement is paid."""
    has_unpaid_statement = exists().where(
        FreightStatement.booking_id == Booking.id, FreightStatement.status != StatementStatus.PAID
    )
    return select(Booking).where(
        or_(Booking.shipper_org_id == org_id, Booking.carrier_org_id == org_id),
        or_(Booking.status.in_(_OPEN_BOOKING_STATUSES), has_unpaid_statement),
    )


def select_organizations_without_admin() -> AnySelect:
    """An organization with no member, no funds and no open booking needs no admin."""
    org_id = Organization.id.expression
    has_members = select_members(org_id).exists()
    return select(Organization, has_members.label("has_members")).where(
        ~select_members(org_id).where(Membership.role == Role.ADMIN).exists(),
        or_(
            has_members,
            select_funded_wallets(org_id).exists(),
            select_open_bookings(org_id).exists(),
        ),
    )


def _select_submissions() -> AnySelect:
    return (
        select(VerificationSubmission)
        .join(VerificationSubmission.organization)
        .options(contains_eager(VerificationSubmission.organization))
    )
