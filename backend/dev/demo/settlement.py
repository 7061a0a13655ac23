"""Leaves one freight statement paid, one awaiting payment and one with the back office."""

from datetime import timedelta
from decimal import Decimal

from dev.demo.context import Demo, set_clock_back
from dev.demo.wallet import fund_wallet
from keelway.core.clock import get_now
from keelway.core.money import round_money
from keelway.organizations.access import Actor
from keelway.settlement.disputes import dispute_statement, refer_dispute
from keelway.settlement.issuing import reissue_statement
from keelway.settlement.payment import pay_statement
from keelway.settlement.schemas import StatementAmendmentRequest, StatementSummary
from keelway.settlement.views import get_statement_summary

RESPONSE_DELAY = timedelta(days=1, hours=19, minutes=40)


def seed_settlements(demo: Demo) -> None:
    _seed_payment(demo, "completed_selat")
    _seed_reissue(demo, "completed")
    _seed_referral(demo, "completed_referred")


def _seed_payment(demo: Demo, key: str) -> None:
    statement, shipper, _ = _get_statement_and_parties(demo, key)
    with set_clock_back(_get_response_age(statement)):
        fund_wallet(shipper, statement.payable_amount, statement.currency)
        pay_statement(shipper, statement.booking_id, statement.revision)


def _seed_reissue(demo: Demo, key: str) -> None:
    statement, shipper, carrier = _get_statement_and_parties(demo, key)
    _seed_dispute(statement, shipper, "The terminal’s log shows a longer rain stop at loading.")
    body = StatementAmendmentRequest(
        revision=statement.revision,
        loaded_t=statement.loaded_t,
        demurrage_amount=round_money(statement.demurrage_amount * Decimal("0.8")),
        despatch_amount=statement.despatch_amount,
        remark="We checked with the agent and took a fifth off the demurrage.",
    )
    with set_clock_back(timedelta(days=1, hours=16)):
        reissue_statement(carrier, statement.booking_id, body)


def _seed_referral(demo: Demo, key: str) -> None:
    statement, shipper, carrier = _get_statement_and_parties(demo, key)
    _seed_dispute(
        statement, shipper, "The holds failed inspection, so the first NOR was not valid."
    )
    remark = "The surveyor passed the holds before NOR. We have had no answer since."
    with set_clock_back(timedelta(days=2, hours=9)):
        refer_dispute(carrier, statement.booking_id, statement.revision, remark)


def _seed_dispute(statement: StatementSummary, shipper: Actor, remark: str) -> None:
    with set_clock_back(_get_response_age(statement)):
        dispute_statement(shipper, statement.booking_id, statement.revision, remark)


def _get_statement_and_parties(demo: Demo, key: str) -> tuple[StatementSummary, Actor, Actor]:
    booking = demo.bookings[key]
    return (
        get_statement_summary(booking.id),
        demo.get_admin(booking.shipper_org_id),
        demo.get_admin(booking.carrier_org_id),
    )


def _get_response_age(statement: StatementSummary) -> timedelta:
    return get_now() - statement.issued_at - RESPONSE_DELAY
