"""Starts a report with the parties, the vessel and the route."""

from keelway.bookings.schemas import BookingResponse
from keelway.core.i18n import Message, _
from keelway.reports import theme
from keelway.reports.formats import format_port, format_tonnes, join_text
from keelway.reports.layout import Fact, Report
from keelway.voyages.schemas import VoyageResponse


def create_booking_report(title: Message, booking: BookingResponse, language: str) -> Report:
    report = Report(title, booking.reference, language)
    parties = [(_("Shipper"), booking.shipper.name), (_("Carrier"), booking.carrier.name)]
    report.add_panel([*parties, (_("Vessel"), booking.vessel_name)])
    report.add_panel(_list_route_facts(booking))
    cargo = join_text(booking.commodity, format_tonnes(booking.quantity_t))
    report.add_panel([(_("Booked cargo"), cargo)], column_count=1)
    return report


def create_voyage_report(title: Message, voyage: VoyageResponse, language: str) -> Report:
    vessel = voyage.vessel
    report = Report(title, f"{vessel.name} · {voyage.load_port}–{voyage.discharge_port}", language)
    report.add_panel(
        [
            (_("Carrier"), voyage.organization.name),
            (_("Vessel"), vessel.name),
            (_("IMO number"), vessel.imo),
            *_list_route_facts(voyage),
        ]
    )
    return report


def add_scope_note(report: Report, voyage: VoyageResponse) -> None:
    if not voyage.is_own:
        report.add_paragraph(_("This copy shows one shipper’s cargo only."), theme.MUTED)


def _list_route_facts(record: BookingResponse | VoyageResponse) -> list[Fact]:
    return [
        (_("Load port"), format_port(record.load_port_details)),
        (_("Discharge port"), format_port(record.discharge_port_details)),
        (_("Laycan"), join_text(record.laycan_start, record.laycan_end, separator=" – ")),
    ]
