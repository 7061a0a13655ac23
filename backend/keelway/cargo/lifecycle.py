"""Changes that other features make to a cargo order. The caller holds the order's row lock."""

from decimal import Decimal

from keelway.cargo.listing import sync_cargo_listing
from keelway.cargo.models import CargoOrder, CargoOrderStatus
from keelway.core.errors import ConflictError
from keelway.core.i18n import _
from keelway.core.status_events import EntityType, TransitionTable

CARGO_ORDER_TRANSITIONS = TransitionTable(
    EntityType.CARGO_ORDER,
    {
        CargoOrderStatus.DRAFT: {CargoOrderStatus.OPEN, CargoOrderStatus.CANCELLED},
        CargoOrderStatus.OPEN: {
            CargoOrderStatus.BOOKED,
            CargoOrderStatus.IN_TRANSIT,
            CargoOrderStatus.CANCELLED,
        },
        CargoOrderStatus.BOOKED: {
            CargoOrderStatus.OPEN,
            CargoOrderStatus.IN_TRANSIT,
            CargoOrderStatus.CANCELLED,
        },
        # An order goes back when its only sailed booking is cancelled.
        CargoOrderStatus.IN_TRANSIT: {
            CargoOrderStatus.DELIVERED,
            CargoOrderStatus.BOOKED,
            CargoOrderStatus.OPEN,
        },
    },
)


def change_cargo_order_status(
    order: CargoOrder, status: CargoOrderStatus, actor_id: str | None
) -> None:
    """Apply one transition or raise a 409. The order's bookings are the caller's concern."""
    CARGO_ORDER_TRANSITIONS.change_status(order, status, actor_id)
    sync_cargo_listing(order)


def set_derived_status(
    order: CargoOrder, actor_id: str | None, *, has_sailed: bool, is_delivered: bool
) -> None:
    """Give an order the status that follows from its live bookings, and update its listing.

    `has_sailed` means that any of them has sailed, and `is_delivered` that there is at least one
    and all are completed. A draft or cancelled order is left unchanged.
    """
    if order.status in (CargoOrderStatus.DRAFT, CargoOrderStatus.CANCELLED):
        return
    if is_delivered:
        status = CargoOrderStatus.DELIVERED
    elif has_sailed:
        status = CargoOrderStatus.IN_TRANSIT
    else:
        status = CargoOrderStatus.OPEN if order.remaining_t > 0 else CargoOrderStatus.BOOKED
    if status != order.status:
        CARGO_ORDER_TRANSITIONS.change_status(order, status, actor_id)
    sync_cargo_listing(order)


def reserve_cargo_tonnage(order: CargoOrder, quantity_t: Decimal) -> None:
    """Add to `booked_t` or raise a 409. Call `set_derived_status` afterwards."""
    if order.status != CargoOrderStatus.OPEN or quantity_t > order.remaining_t:
        raise ConflictError("cargo_unavailable", _("This cargo is no longer available."))
    order.booked_t += quantity_t


def release_cargo_tonnage(order: CargoOrder, quantity_t: Decimal) -> None:
    """Subtract from `booked_t`. Call `set_derived_status` afterwards."""
    order.booked_t -= quantity_t
