from sqlalchemy import select
from sqlalchemy.orm import aliased

from keelway.bookings.actions import get_booking_role
from keelway.bookings.labels import ROLE_LABELS, STATUS_LABELS
from keelway.bookings.models import Booking, BookingParty
from keelway.bookings.pricing import calculate_freight
from keelway.cargo.models import CargoOrder
from keelway.core.csv_files import CsvValue
from keelway.core.database import db
from keelway.core.i18n import _
from keelway.exports.tonnes import format_tonnes
from keelway.fleet.models import Vessel
from keelway.organizations.access import Actor
from keelway.organizations.models import Organization
from keelway.ports.catalog import get_port

HEADER = (
    _("Reference"),
    _("Status"),
    _("Our role"),
    _("Shipper"),
    _("Carrier"),
    _("Vessel"),
    _("IMO number"),
    _("Commodity"),
    _("Load port"),
    _("Load port code"),
    _("Discharge port"),
    _("Discharge port code"),
    _("Laycan start"),
    _("Laycan end"),
    _("Quantity (t)"),
    _("Currency"),
    _("Rate per tonne"),
    _("Freight"),
    _("Deposit (%)"),
    _("Deposit"),
    _("Requested (UTC)"),
    _("Confirmed (UTC)"),
)


def list_booking_rows(actor: Actor) -> list[list[CsvValue]]:
    """Return the bookings to which the actor's organization is a party, newest first."""
    shipper, carrier = aliased(Organization), aliased(Organization)
    statement = (
        select(
            Booking.__table__,
            shipper.name.label("shipper_name"),
            carrier.name.label("carrier_name"),
            Vessel.name.label("vessel_name"),
            Vessel.imo,
            CargoOrder.commodity,
        )
        .join(BookingParty, BookingParty.booking_id == Booking.id)
        .join(shipper, shipper.id == Booking.shipper_org_id)
        .join(carrier, carrier.id == Booking.carrier_org_id)
        .join(Vessel, Vessel.id == Booking.vessel_id)
        .join(CargoOrder, CargoOrder.id == Booking.cargo_order_id)
        .where(BookingParty.org_id == actor.org_id)
        .order_by(BookingParty.booking_id.desc())
    )
    return [
        [
            row.reference,
            STATUS_LABELS[row.status],
            ROLE_LABELS[get_booking_role(row, actor)],
            row.shipper_name,
            row.carrier_name,
            row.vessel_name,
            row.imo,
            row.commodity,
            get_port(row.load_port).name,
            row.load_port,
            get_port(row.discharge_port).name,
            row.discharge_port,
            row.laycan_start,
            row.laycan_end,
            format_tonnes(row.quantity_t),
            row.currency,
            row.rate,
            calculate_freight(row.quantity_t, row.rate),
            row.deposit_pct,
            row.deposit_amount,
            row.requested_at.date(),
            row.confirmed_at and row.confirmed_at.date(),
        ]
        for row in db.session.execute(statement)
    ]
