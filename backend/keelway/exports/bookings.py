from sqlalchemy import select
from sqlalchemy.orm import aliased

from keelway.bookings.models import Booking, BookingParty, BookingRole
from keelway.cargo.models import CargoOrder
from keelway.core.csv_files import CsvValue
from keelway.core.database import db
from keelway.core.money import round_money
from keelway.exports.tonnes import format_tonnes
from keelway.fleet.models import Vessel
from keelway.organizations.access import Actor
from keelway.organizations.models import Organization
from keelway.ports.catalog import get_port

HEADER = (
    "Reference",
    "Status",
    "Our role",
    "Shipper",
    "Carrier",
    "Vessel",
    "IMO number",
    "Commodity",
    "Load port",
    "Load port code",
    "Discharge port",
    "Discharge port code",
    "Laycan start",
    "Laycan end",
    "Quantity (t)",
    "Currency",
    "Rate per tonne",
    "Freight",
    "Deposit (%)",
    "Deposit",
    "Requested (UTC)",
    "Confirmed (UTC)",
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
            row.status,
            BookingRole.SHIPPER if row.shipper_org_id == actor.org_id else BookingRole.CARRIER,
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
            round_money(row.quantity_t * row.rate),
            row.deposit_pct,
            row.deposit_amount,
            row.requested_at.date(),
            row.confirmed_at and row.confirmed_at.date(),
        ]
        for row in db.session.execute(statement)
    ]
