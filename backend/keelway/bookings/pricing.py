from decimal import Decimal

from keelway.core.money import round_money


def calculate_freight(quantity_t: Decimal, rate: Decimal) -> Decimal:
    return round_money(quantity_t * rate)


def calculate_deposit(quantity_t: Decimal, rate: Decimal, deposit_pct: Decimal) -> Decimal:
    """Round once, so the result can differ from `deposit_pct` percent of the rounded freight."""
    return round_money(quantity_t * rate * deposit_pct / 100)
