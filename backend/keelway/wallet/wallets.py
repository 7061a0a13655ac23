"""An organization's wallets: one per currency, opened on first use."""

from decimal import Decimal

from sqlalchemy import select
from sqlalchemy.dialects.mysql import insert

from keelway.core.database import db, get_entity
from keelway.core.ids import generate_id
from keelway.core.money import Currency
from keelway.organizations.models import Organization
from keelway.wallet.models import ZERO, Wallet


def find_wallet(org_id: str, currency: Currency) -> Wallet | None:
    return db.session.scalar(select(Wallet).filter_by(org_id=org_id, currency=currency))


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
    return db.session.scalars(select(Wallet).filter_by(org_id=org_id, currency=currency)).one()
