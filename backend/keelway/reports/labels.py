"""Labels that several reports share."""

from keelway.core.i18n import _
from keelway.sof.models import PortCall, SofEventType
from keelway.voyages.laytime_terms import StoppageReason

PORT_CALL_LABELS = {PortCall.LOAD: _("Load port"), PortCall.DISCHARGE: _("Discharge port")}

EVENT_LABELS = {
    SofEventType.ARRIVED: _("Arrived"),
    SofEventType.NOR_TENDERED: _("NOR tendered"),
    SofEventType.BERTHED: _("Berthed"),
    SofEventType.LOADING_START: _("Loading started"),
    SofEventType.LOADING_END: _("Loading ended"),
    SofEventType.DISCHARGE_START: _("Discharge started"),
    SofEventType.DISCHARGE_END: _("Discharge ended"),
    SofEventType.STOPPAGE_START: _("Stopped"),
    SofEventType.STOPPAGE_END: _("Resumed"),
    SofEventType.SAILED: _("Sailed"),
    SofEventType.OTHER: _("Other"),
}

STOPPAGE_LABELS = {
    StoppageReason.WEATHER: _("Stopped: weather"),
    StoppageReason.SHIFTING: _("Stopped: shifting"),
    StoppageReason.STRIKE: _("Stopped: strike"),
    StoppageReason.VESSEL_BREAKDOWN: _("Stopped: vessel breakdown"),
    StoppageReason.IDLE: _("Stopped: idle"),
}
