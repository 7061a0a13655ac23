"""The limits on the quantity and the freight of a booking request or a quote."""

from decimal import Decimal

from keelway.bookings.pricing import calculate_freight
from keelway.cargo.models import CargoOrder
from keelway.core.errors import FieldError
from keelway.core.i18n import _
from keelway.core.money import AMOUNT_LIMIT


def check_vessel_capacity(quantity_t: Decimal, free_t: Decimal) -> None:
    if quantity_t > free_t:
        raise FieldError("quantityT", _("Only {free} t are free on this vessel.", free=free_t))


def check_order_quantity(quantity_t: Decimal, order: CargoOrder) -> None:
    if quantity_t > order.remaining_t:
        raise FieldError(
            "quantityT",
            _("Only {quantity} t of this order are left to book.", quantity=order.remaining_t),
        )


def check_freight_limit(quantity_t: Decimal, rate: Decimal) -> None:
    if calculate_freight(quantity_t, rate) >= AMOUNT_LIMIT:
        raise FieldError(
            "rate", _("Rate times quantity must be less than {limit}.", limit=AMOUNT_LIMIT)
        )
