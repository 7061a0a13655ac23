"""Random sequences of trading, sailing, settling and withdrawing, through the API."""

from collections import defaultdict
from datetime import timedelta
from decimal import Decimal

from hypothesis import HealthCheck, Phase, settings
from hypothesis import strategies as st
from hypothesis.stateful import Bundle, RuleBasedStateMachine, initialize, invariant, multiple, rule
from sqlalchemy import select

from dev.clock import clock
from keelway.bookings.models import LIVE_STATUSES, Booking, BookingStatus
from keelway.cargo.models import CargoOrder
from keelway.core.money import CENT
from keelway.settlement.models import FreightStatement, StatementStatus
from keelway.voyages.models import Voyage
from keelway.wallet.models import Deposit, Transaction, TransactionDirection, Wallet
from keelway.wallet.withdrawals import mark_withdrawal_paid, reject_withdrawal
from tests.bookings.factories import create_booking, create_shipper
from tests.operations.factories import build_sof_entry, send_entries
from tests.organizations.factories import create_admin
from tests.settlement.factories import decide_refund, get_statement, send_statement_action
from tests.support.application import call_service, fetch_all, reset_state
from tests.support.client import get_json
from tests.voyages.factories import create_published_voyage
from tests.wallet.factories import assert_ledger_is_consistent, build_withdrawal_body, fund_wallet

OPENING_BALANCE = Decimal(60_000)
PARTIES = st.sampled_from(["shipper", "carrier"])
TONNES = st.sampled_from([1000, 1234.567, 3000])
AMOUNTS = st.sampled_from(["0.01", "333.33", "19000.00", "70000.00"])
# How many of confirming, paying, sailing and completing follow a request at once.
PROGRESS = st.sampled_from([4, 2, 1, 3, 0])
# Seeded by Hypothesis, but uniform: its own draws favour the first choice.
RANDOMS = st.randoms(use_true_random=True)
# Favours the actions that are seldom offered, and those that keep a statement open.
ACTION_WEIGHTS = {"reissue": 4, "dispute": 3, "refer": 6, "accept": 6, "pay": 3}
MAX_STATEMENT_ACTIONS = 7


def build_reissue_fields(random):
    return {
        "loadedT": random.choice([1000, 987.654]),
        "demurrageAmount": random.choice(["0", "333.33"]),
        # For a total that is positive, covered by the deposit, or owed by the carrier.
        "despatchAmount": random.choice(["0.01", "19000.00", "25000.00"]),
    }


def is_accepted(response):
    """A random action may be refused, but must not crash."""
    assert response.status_code in (200, 201, 403, 409, 422), response.json
    return response.status_code < 300


class MarketplaceMachine(RuleBasedStateMachine):
    bookings = Bundle("bookings")

    def __init__(self):
        super().__init__()
        reset_state()
        self.shipper, self.carrier = create_shipper(), create_admin()
        self.parties = [self.shipper, self.carrier]
        for party in self.parties:
            fund_wallet(party, OPENING_BALANCE)
        self.expected_total = 2 * OPENING_BALANCE
        self.pending_withdrawals = []
        self.voyage = None

    @initialize(target=bookings, random=RANDOMS)
    def create_first_bookings(self, random):
        """Start with a statement under way, a paid booking and an unpaid one."""
        bookings = [self.request_booking(1000, step_count) for step_count in (4, 2, 1)]
        self.settle_statement(bookings[0], random)
        return multiple(*bookings)

    @rule(target=bookings, tonnes=TONNES, step_count=PROGRESS)
    def request_booking(self, tonnes, step_count):
        """Share the newest voyage while it has room, and attempt the first `step_count` steps."""
        if not self.has_room(tonnes):
            self.voyage = create_published_voyage(self.carrier, ratePerT="19.99")
        parties = {"shipper": self.shipper, "carrier": self.carrier}
        booking = create_booking(voyage=self.voyage, quantity_t=tonnes, **parties)
        steps = [self.confirm_booking, self.pay_deposit, self.sail_voyage, self.complete_voyage]
        for step in steps[:step_count]:
            step(booking)
        return booking

    def has_room(self, tonnes):
        if self.voyage is None:
            return False
        voyage = get_json(self.carrier.get(f"/voyages/{self.voyage['id']}"))
        is_upcoming = clock.offset == timedelta() and voyage["status"] == "published"
        return is_upcoming and voyage["capacityT"] - voyage["bookedT"] >= tonnes

    @rule(booking=bookings)
    def confirm_booking(self, booking):
        is_accepted(booking.send_action(self.carrier, "confirm"))

    @rule(booking=bookings)
    def pay_deposit(self, booking):
        is_accepted(booking.send_action(self.shipper, "pay-deposit"))

    @rule(booking=bookings, party=PARTIES)
    def cancel_booking(self, booking, party):
        if not is_accepted(booking.send_action(getattr(self, party), "cancel")):
            is_accepted(booking.send_action(self.shipper, "propose-cancellation"))
            is_accepted(booking.send_action(self.carrier, "agree-cancellation"))

    @rule(booking=bookings)
    def sail_voyage(self, booking):
        send_entries(self.carrier, booking.voyage_id, build_sof_entry("sailed"))

    @rule(booking=bookings)
    def complete_voyage(self, booking):
        is_accepted(self.carrier.post(f"/voyages/{booking.voyage_id}/complete"))

    @rule(booking=bookings)
    def cancel_voyage(self, booking):
        is_accepted(self.carrier.post(f"/voyages/{booking.voyage_id}/cancel"))

    @rule(hours=st.sampled_from([73, 169]))
    def advance_clock(self, hours):
        clock.advance_and_run_jobs(timedelta(hours=hours))

    @rule(booking=bookings, random=RANDOMS)
    def settle_statement(self, booking, random):
        """Take up to `MAX_STATEMENT_ACTIONS` of the actions that either party is offered."""
        if booking.get_booking()["status"] != "completed":
            return
        for _ in range(random.randint(3, MAX_STATEMENT_ACTIONS)):
            statements = [get_statement(booking, party) for party in self.parties]
            statement = statements[0]
            offers = [
                (party, action)
                for party, body in zip(self.parties, statements, strict=True)
                for action in body["allowedActions"]
            ]
            if not offers:
                return
            if statement["status"] == "referred" and random.random() < 0.6:
                held_cents = int(Decimal(statement["depositHeldAmount"]) * 100)
                decide_refund(booking, random.randint(0, held_cents) * CENT)
                continue
            weights = [ACTION_WEIGHTS.get(action, 1) for _, action in offers]
            [(party, action)] = random.choices(offers, weights)
            fields = build_reissue_fields(random) if action == "reissue" else {}
            response = send_statement_action(
                booking,
                party,
                action.replace("_", "-"),
                revision=statement["revision"],
                remark="Remark",
                **fields,
            )
            assert is_accepted(response) or response.json["code"] == "insufficient_balance"

    @rule(party=PARTIES, amount=AMOUNTS)
    def top_up_wallet(self, party, amount):
        fund_wallet(getattr(self, party), amount)
        self.expected_total += Decimal(amount)

    @rule(party=PARTIES, amount=AMOUNTS)
    def request_withdrawal(self, party, amount):
        response = getattr(self, party).post("/withdrawals", build_withdrawal_body(amount))
        if is_accepted(response):
            self.pending_withdrawals.append(response.json)

    @rule(is_paid=st.booleans())
    def resolve_withdrawal(self, is_paid):
        if not self.pending_withdrawals:
            return
        withdrawal = self.pending_withdrawals.pop()
        if is_paid:
            call_service(mark_withdrawal_paid, withdrawal["id"], None)
            self.expected_total -= Decimal(withdrawal["amount"])
        else:
            call_service(reject_withdrawal, withdrawal["id"], None, "Unknown account")

    @invariant()
    def check_wallets(self):
        wallets = fetch_all(select(Wallet))
        assert sum(wallet.total for wallet in wallets) == self.expected_total
        assert all(min(wallet.balance, wallet.held, wallet.reserved) >= 0 for wallet in wallets)
        assert_ledger_is_consistent()

    @invariant()
    def check_booked_tonnes(self):
        live_tonnes = defaultdict(Decimal)
        for booking in fetch_all(select(Booking).where(Booking.status.in_(LIVE_STATUSES))):
            live_tonnes[booking.voyage_id] += booking.quantity_t
            live_tonnes[booking.cargo_order_id] += booking.quantity_t
        for record in [*fetch_all(select(Voyage)), *fetch_all(select(CargoOrder))]:
            assert record.booked_t == live_tonnes[record.id]

    @invariant()
    def check_held_deposits(self):
        held = {item.booking_id: item.held_amount for item in fetch_all(select(Deposit))}
        statements = {item.booking_id: item for item in fetch_all(select(FreightStatement))}
        for booking in fetch_all(select(Booking)):
            if booking.status == BookingStatus.COMPLETED:
                expected = statements[booking.id].deposit_held_amount
            elif booking.status in (BookingStatus.DEPOSIT_PAID, BookingStatus.ACTIVE):
                expected = booking.deposit_amount
            else:
                expected = 0
            assert held.get(booking.id, 0) == expected

    @invariant()
    def check_carrier_received_exactly_the_charges(self):
        for statement in fetch_all(
            select(FreightStatement).filter_by(status=StatementStatus.PAID, is_paid_outside=False)
        ):
            transactions = fetch_all(
                select(Transaction).filter_by(
                    booking_id=statement.booking_id, org_id=statement.carrier_org_id
                )
            )
            received = sum(
                item.amount if item.direction == TransactionDirection.INCOMING else -item.amount
                for item in transactions
            )
            charges = statement.freight_amount + statement.demurrage_amount
            assert received == charges - statement.despatch_amount


TestMarketplace = MarketplaceMachine.TestCase
TestMarketplace.settings = settings(
    max_examples=4,
    stateful_step_count=20,
    derandomize=True,
    deadline=None,
    # Shrinking replays hundreds of examples against the database.
    phases=[Phase.generate],
    suppress_health_check=list(HealthCheck),
)
