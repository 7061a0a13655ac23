"""Each decision checks the reviewer, applies the change and logs it, in one transaction."""

from decimal import Decimal

from keelway.back_office.access import check_no_conflict_of_interest
from keelway.back_office.models import Decision, DecisionKind
from keelway.core.database import db, get_entity
from keelway.core.errors import ConflictError
from keelway.core.i18n import _
from keelway.settlement.access import lock_statement
from keelway.settlement.disputes import decide_dispute
from keelway.verification.decisions import approve_submission, reject_submission, revoke_submission
from keelway.verification.models import VerificationSubmission
from keelway.wallet.models import Transaction, TransactionType
from keelway.wallet.top_ups import confirm_bank_transfer, reject_bank_transfer
from keelway.wallet.withdrawals import mark_withdrawal_paid, reject_withdrawal


def approve_verification(reviewer_id: str, submission_id: str) -> None:
    submission = _get_decidable_submission(reviewer_id, submission_id)
    approve_submission(submission_id, reviewer_id)
    _log_verification(DecisionKind.VERIFICATION_APPROVED, reviewer_id, submission)


def reject_verification(reviewer_id: str, submission_id: str, reason: str) -> None:
    submission = _get_decidable_submission(reviewer_id, submission_id)
    reject_submission(submission_id, reviewer_id, reason)
    _log_verification(DecisionKind.VERIFICATION_REJECTED, reviewer_id, submission)


def revoke_verification(reviewer_id: str, submission_id: str, reason: str) -> None:
    submission = _get_decidable_submission(reviewer_id, submission_id)
    revoke_submission(submission_id, reviewer_id, reason)
    _log_verification(DecisionKind.VERIFICATION_REVOKED, reviewer_id, submission)


def confirm_transfer(reviewer_id: str, transaction_id: str) -> None:
    if _get_decidable_transfer(reviewer_id, transaction_id).type == TransactionType.WITHDRAWAL:
        withdrawal = mark_withdrawal_paid(transaction_id, reviewer_id)
        _log_transfer(DecisionKind.WITHDRAWAL_PAID, reviewer_id, withdrawal)
    else:
        top_up = confirm_bank_transfer(transaction_id, reviewer_id)
        _log_transfer(DecisionKind.TOP_UP_CONFIRMED, reviewer_id, top_up)


def reject_transfer(reviewer_id: str, transaction_id: str, reason: str) -> None:
    if _get_decidable_transfer(reviewer_id, transaction_id).type == TransactionType.WITHDRAWAL:
        withdrawal = reject_withdrawal(transaction_id, reviewer_id, reason)
        _log_transfer(DecisionKind.WITHDRAWAL_REJECTED, reviewer_id, withdrawal)
    else:
        top_up = reject_bank_transfer(transaction_id, reviewer_id, reason)
        _log_transfer(DecisionKind.TOP_UP_REJECTED, reviewer_id, top_up)


def decide_deposit(
    reviewer_id: str, booking_id: str, revision: int, refund_amount: Decimal, reason: str
) -> None:
    """`revision` is the revision of the freight statement that the reviewer saw."""
    locked = lock_statement(booking_id)
    booking = locked.booking
    check_no_conflict_of_interest(reviewer_id, booking.shipper_org_id, booking.carrier_org_id)
    if locked.statement.revision != revision:
        raise ConflictError("statement_revised", _("This dispute has changed since you opened it."))
    decide_dispute(booking_id, reviewer_id, refund_amount, reason)
    db.session.add(
        Decision(
            kind=DecisionKind.DEPOSIT_DECIDED,
            reviewer_id=reviewer_id,
            org_id=booking.shipper_org_id,
            reference=booking.reference,
            amount=refund_amount,
            currency=booking.currency,
            reason=reason,
        )
    )


def _get_decidable_submission(reviewer_id: str, submission_id: str) -> VerificationSubmission:
    submission = get_entity(VerificationSubmission, submission_id)
    check_no_conflict_of_interest(reviewer_id, submission.org_id)
    return submission


def _get_decidable_transfer(reviewer_id: str, transaction_id: str) -> Transaction:
    transfer = get_entity(Transaction, transaction_id)
    check_no_conflict_of_interest(reviewer_id, transfer.org_id)
    return transfer


def _log_verification(
    kind: DecisionKind, reviewer_id: str, submission: VerificationSubmission
) -> None:
    db.session.add(
        Decision(
            kind=kind,
            reviewer_id=reviewer_id,
            org_id=submission.org_id,
            reference=submission.registration_number,
            reason=submission.rejection_reason,
        )
    )


def _log_transfer(kind: DecisionKind, reviewer_id: str, transfer: Transaction) -> None:
    db.session.add(
        Decision(
            kind=kind,
            reviewer_id=reviewer_id,
            org_id=transfer.org_id,
            reference=transfer.provider_ref,
            amount=transfer.amount,
            currency=transfer.currency,
            reason=transfer.rejection_reason,
        )
    )
