"""Lets features whose records depend on a voyage's ports update them when the ports change."""

from collections.abc import Callable

from keelway.voyages.models import Voyage

PortChangeHandler = Callable[[Voyage], None]

_handlers: list[PortChangeHandler] = []


def register_port_change_handler(handler: PortChangeHandler) -> PortChangeHandler:
    """Call `handler` with the locked voyage after its load or discharge port changed."""
    _handlers.append(handler)
    return handler


def run_port_change_handlers(voyage: Voyage) -> None:
    for handler in _handlers:
        handler(voyage)
