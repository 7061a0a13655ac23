"""The status and the history of a freight statement."""

from decimal import Decimal

from keelway.core.database import insert_rows
from keelway.core.status_events import EntityType, TransitionTable
from keelway.settlement.access import LockedStatement
from keelway.settlement.messages import notify_event
from keelway.settlement.models import StatementEvent, StatementEventKind, StatementStatus

STATEMENT_TRANSITIONS = TransitionTable(
    EntityType.FREIGHT_STATEMENT,
    # A reissue or a release of the deposit can keep the status, and still sends a `status` event.
    {
        StatementStatus.ISSUED: set(StatementStatus) - {StatementStatus.REFERRED},
        StatementStatus.ACCEPTED: {
            StatementStatus.ISSUED,
            StatementStatus.DISPUTED,
            StatementStatus.PAID,
        },
        StatementStatus.DISPUTED: set(StatementStatus) - {StatementStatus.DISPUTED},
        StatementStatus.REFERRED: set(StatementStatus) - {StatementStatus.ISSUED},
        StatementStatus.PAID: {StatementStatus.PAID, StatementStatus.DISPUTED},
    },
    party_attributes=("shipper_org_id", "carrier_org_id"),
)


def change_statement_status(locked: LockedStatement, status: StatementStatus) -> None:
    statement = locked.statement
    STATEMENT_TRANSITIONS.change_status(statement, status, locked.actor_id)
    statement.awaited_org_id = {
        StatementStatus.ISSUED: statement.shipper_org_id,
        StatementStatus.ACCEPTED: statement.carrier_org_id,
        StatementStatus.DISPUTED: statement.carrier_org_id,
    }.get(status)


def record_event(
    locked: LockedStatement,
    kind: StatementEventKind,
    amount: Decimal | None = None,
    remark: str | None = None,
) -> None:
    """Append to the history, and notify the parties."""
    statement = locked.statement
    event = {
        "statement_id": statement.id,
        "kind": kind,
        "role": locked.role,
        "revision": statement.revision,
        "loaded_t": statement.loaded_t,
        "demurrage_amount": statement.demurrage_amount,
        "despatch_amount": statement.despatch_amount,
        "amount": amount,
        "remark": remark or None,
    }
    insert_rows(StatementEvent, [event])
    notify_event(locked.booking, kind, locked.role, amount)
