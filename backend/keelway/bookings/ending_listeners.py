"""Lets features whose records refer to a booking react to its rejection or cancellation."""

from collections.abc import Callable

from keelway.bookings.models import Booking

EndingListener = Callable[[Booking], None]

_listeners: list[EndingListener] = []


def register_ending_listener(listener: EndingListener) -> EndingListener:
    """Call `listener` when a confirmed booking ends, while it and its voyage are locked."""
    _listeners.append(listener)
    return listener


def run_ending_listeners(booking: Booking) -> None:
    for listener in _listeners:
        listener(booking)
