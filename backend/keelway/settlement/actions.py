"""Which party may take which action on a freight statement, and when."""

from enum import StrEnum

from keelway.bookings.models import BookingRole
from keelway.organizations.access import Actor
from keelway.organizations.permissions import Permission
from keelway.settlement.models import FreightStatement, StatementStatus


class StatementAction(StrEnum):
    PAY = "pay"
    ACCEPT = "accept"
    DISPUTE = "dispute"
    REISSUE = "reissue"
    REFER = "refer"
    RECORD_PAYMENT = "record_payment"


_MONEY_ACTIONS = {StatementAction.PAY, StatementAction.ACCEPT, StatementAction.RECORD_PAYMENT}


def list_allowed_actions(
    actor: Actor, statement: FreightStatement, role: BookingRole
) -> list[StatementAction]:
    return [
        action
        for action in list_party_actions(statement, role)
        if actor.has_permission(Permission.PAY if action in _MONEY_ACTIONS else Permission.TRADE)
    ]


def list_party_actions(statement: FreightStatement, role: BookingRole) -> list[StatementAction]:
    is_shipper = role == BookingRole.SHIPPER
    actions = _list_shipper_actions(statement) if is_shipper else _list_carrier_actions(statement)
    if statement.status == StatementStatus.DISPUTED and statement.deposit_held_amount > 0:
        actions.append(StatementAction.REFER)
    return actions


def _list_shipper_actions(statement: FreightStatement) -> list[StatementAction]:
    agreement = (
        StatementAction.PAY if statement.payer == BookingRole.SHIPPER else StatementAction.ACCEPT
    )
    match statement.status:
        case StatementStatus.ISSUED:
            return [agreement, StatementAction.DISPUTE]
        case StatementStatus.ACCEPTED:
            return [StatementAction.RECORD_PAYMENT, StatementAction.DISPUTE]
        case StatementStatus.DISPUTED | StatementStatus.REFERRED:
            return [agreement]
        case StatementStatus.PAID:
            # The deposit is still held only if the carrier recorded the payment.
            return [StatementAction.DISPUTE] if statement.deposit_held_amount > 0 else []


def _list_carrier_actions(statement: FreightStatement) -> list[StatementAction]:
    if statement.status == StatementStatus.PAID:
        return []
    if statement.status == StatementStatus.ACCEPTED:
        return [StatementAction.PAY, StatementAction.REISSUE]
    is_deposit_contested = (
        statement.status != StatementStatus.ISSUED and statement.deposit_held_amount > 0
    )
    if statement.payer == BookingRole.SHIPPER and not is_deposit_contested:
        return [StatementAction.REISSUE, StatementAction.RECORD_PAYMENT]
    return [StatementAction.REISSUE]
