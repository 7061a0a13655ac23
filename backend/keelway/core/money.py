from decimal import ROUND_HALF_UP, Decimal
from enum import StrEnum

CENT = Decimal("0.01")
AMOUNT_LIMIT = Decimal(10) ** 15


class Currency(StrEnum):
    USD = "USD"
    EUR = "EUR"
    GBP = "GBP"
    SGD = "SGD"
    CNY = "CNY"
    IDR = "IDR"


def round_money(amount: Decimal) -> Decimal:
    return amount.quantize(CENT, ROUND_HALF_UP)
