from datetime import timedelta
from decimal import Decimal

from dev.demo.context import Demo, set_clock_back
from dev.demo.logins import DEMO_ORGANIZATIONS
from dev.payment_gateway import get_fake_gateway
from keelway.core.money import Currency
from keelway.integrations.payments import PaymentStatus
from keelway.organizations.access import Actor
from keelway.organizations.models import OrganizationType
from keelway.wallet.models import PaymentMethod, Transaction
from keelway.wallet.schemas import TopUpRequest, WithdrawalRequest
from keelway.wallet.top_ups import confirm_bank_transfer, create_top_up, refresh_card_top_up
from keelway.wallet.withdrawals import mark_withdrawal_paid, request_withdrawal

OPENING_BALANCES = {
    OrganizationType.SHIPPER: 1_500_000,
    OrganizationType.OWNER: 180_000,
    OrganizationType.OPERATOR: 120_000,
    OrganizationType.BROKER: 400_000,
}
# The organizations whose wallets have a longer history.
FEATURED_KEYS = ("granaria", "heron", "selat", "fairlead")


def seed_wallets(demo: Demo) -> None:
    for entry in DEMO_ORGANIZATIONS:
        if not entry.is_verified:
            continue
        admin = demo.admins[entry.key]
        with set_clock_back(timedelta(days=170)):
            fund_wallet(admin, OPENING_BALANCES[entry.type])
        if entry.key in FEATURED_KEYS:
            _seed_history(admin, entry.name)


def fund_wallet(actor: Actor, amount: Decimal | int, currency: Currency = Currency.USD) -> None:
    body = TopUpRequest(
        amount=Decimal(amount), currency=currency, method=PaymentMethod.BANK_TRANSFER
    )
    confirm_bank_transfer(create_top_up(actor, body).id, None)


def _seed_history(admin: Actor, account_name: str) -> None:
    with set_clock_back(timedelta(days=64, hours=5)):
        fund_wallet(admin, 85_000, Currency.EUR)
    with set_clock_back(timedelta(days=45, hours=2)):
        withdrawal = _request_withdrawal(admin, 40_000, account_name)
    with set_clock_back(timedelta(days=44)):
        mark_withdrawal_paid(withdrawal.id, None)
    with set_clock_back(timedelta(days=29, hours=7)):
        _top_up_by_card(admin, 60_000, "failed")
    with set_clock_back(timedelta(days=3, hours=4)):
        _request_withdrawal(admin, 15_000, account_name)
    with set_clock_back(timedelta(days=1, hours=1)):
        _top_up_by_card(admin, 50_000, "succeeded")


def _top_up_by_card(actor: Actor, amount: int, status: PaymentStatus) -> None:
    body = TopUpRequest(amount=Decimal(amount), currency=Currency.USD, method=PaymentMethod.CARD)
    top_up = create_top_up(actor, body)
    assert top_up.provider_ref, "a card top-up must have a provider_ref"
    get_fake_gateway().set_status(top_up.provider_ref, status)
    refresh_card_top_up(top_up.id)


def _request_withdrawal(actor: Actor, amount: int, account_name: str) -> Transaction:
    body = WithdrawalRequest(
        amount=Decimal(amount),
        currency=Currency.USD,
        account_name=account_name,
        account_number="GB82 WEST 1234 5698 7654 32",
    )
    return request_withdrawal(actor, body)
