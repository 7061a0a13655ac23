"""Tells a voyage's shippers about its Statement of Facts."""

from keelway.core.i18n import _
from keelway.ports.catalog import get_port
from keelway.sof.models import PortCall
from keelway.voyages.announcements import notify_shippers
from keelway.voyages.models import Voyage


def notify_arrived(voyage: Voyage, port_call: PortCall) -> None:
    body = _("{vessel} has arrived at {port}.", **_build_parameters(voyage, port_call))
    notify_shippers(voyage, "voyage.arrived", _("Vessel arrived"), body)


def notify_signed_off(voyage: Voyage, port_call: PortCall) -> None:
    body = _(
        "The Statement of Facts of {vessel} at {port} is signed off.",
        **_build_parameters(voyage, port_call),
    )
    notify_shippers(voyage, "voyage.sof_signed_off", _("Statement of Facts signed"), body)


def notify_corrected(voyage: Voyage, port_call: PortCall) -> None:
    body = _(
        "The Statement of Facts of {vessel} at {port} was corrected after sign-off.",
        **_build_parameters(voyage, port_call),
    )
    notify_shippers(voyage, "voyage.sof_corrected", _("Statement of Facts corrected"), body)


def _build_parameters(voyage: Voyage, port_call: PortCall) -> dict[str, str]:
    code = voyage.load_port if port_call == PortCall.LOAD else voyage.discharge_port
    return {"vessel": voyage.vessel.name, "port": get_port(code).name}
