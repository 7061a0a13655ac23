"""An organization's wallets: one per currency, opened on first use."""

from decimal import Decimal
from functools import cache

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.mysql import insert

from keelway.core.database import db, get_entity, lock_entity
from keelway.core.ids import generate_id
from keelway.core.model_columns import build_model_column
from keelway.core.money import Currency
from keelway.core.pagination import PagedStatement
from keelway.organizations.models import Organization
from keelway.wallet.models import ZERO, Deposit, Wallet
from keelway.wallet.schemas import (
    HeldDepositPage,
    HeldDepositQuery,
    HeldDepositResponse,
    WalletResponse,
)

_WALLET_STATEMENT = select(Wallet).filter_by(
    org_id=bindparam("org_id"), currency=bindparam("currency")
)
_WALLETS_STATEMENT = (
    select(
        Organization.wallet_id.label("default_id"),
        Organization.default_currency,
        Wallet.id,
        Wallet.currency,
        Wallet.balance,
        Wallet.held,
        Wallet.reserved,
        (Wallet.id == Organization.wallet_id).label("is_default"),
        select(func.count())
        .where(Deposit.wallet_id == Wallet.id, Deposit.is_held)
        .scalar_subquery()
        .label("deposit_count"),
    )
    .outerjoin(Wallet, Wallet.org_id == Organization.id)
    .where(Organization.id == bindparam("org_id"))
)


def find_wallet(org_id: str, currency: Currency) -> Wallet | None:
    return db.session.scalar(_WALLET_STATEMENT, {"org_id": org_id, "currency": currency})


def get_balance(org_id: str, currency: Currency) -> Decimal:
    """Return the available balance, without opening the wallet."""
    wallet = find_wallet(org_id, currency)
    return wallet.balance if wallet else ZERO


def get_or_open_wallet(org_id: str, currency: Currency) -> Wallet:
    if wallet := find_wallet(org_id, currency):
        return wallet
    organization = get_entity(Organization, org_id)
    is_default = currency == organization.default_currency
    wallet_id = organization.wallet_id if is_default else generate_id()
    # The no-op update keeps the row of a concurrent request that opened the wallet first.
    db.session.execute(
        insert(Wallet)
        .values(id=wallet_id, org_id=org_id, currency=currency)
        .on_duplicate_key_update(currency=currency)
    )
    return db.session.scalars(_WALLET_STATEMENT, {"org_id": org_id, "currency": currency}).one()


def list_wallets(org_id: str) -> list[WalletResponse]:
    """Return the default wallet first, even if it is not open yet."""
    rows = db.session.connection().execute(_WALLETS_STATEMENT, {"org_id": org_id}).all()
    wallets = [WalletResponse.model_validate(row) for row in rows if row.id]
    if not any(wallet.is_default for wallet in wallets):
        wallets.append(
            WalletResponse(
                id=rows[0].default_id, currency=rows[0].default_currency, is_default=True
            )
        )
    return sorted(wallets, key=lambda wallet: (not wallet.is_default, wallet.currency))


def set_default_currency(org_id: str, currency: Currency) -> None:
    organization = lock_entity(Organization, org_id)
    # Opens the previous default, so that the id which clients have seen keeps its currency.
    get_or_open_wallet(org_id, organization.default_currency)
    organization.wallet_id = get_or_open_wallet(org_id, currency).id
    organization.default_currency = currency
    db.session.flush()


def list_held_deposits(org_id: str, query: HeldDepositQuery) -> HeldDepositPage:
    statement = _build_deposit_statement(bool(query.currency))
    rows, next_cursor = statement.fetch_page(query, org_id=org_id, currency=query.currency)
    items = [row[0] for row in rows]
    return HeldDepositPage(items=items, next_cursor=next_cursor)


@cache
def _build_deposit_statement(has_currency_filter: bool) -> PagedStatement:
    item = build_model_column(
        HeldDepositResponse, Deposit, currency=Wallet.currency, carrier_name=Organization.name
    )
    statement = (
        select(item)
        .join_from(Deposit, Wallet)
        .join(Organization, Organization.id == Deposit.carrier_org_id)
        .where(Wallet.org_id == bindparam("org_id"), Deposit.is_held)
    )
    if has_currency_filter:
        statement = statement.where(Wallet.currency == bindparam("currency"))
    return PagedStatement(statement, Deposit.id)
