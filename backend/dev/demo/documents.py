"""Generated sample documents, marked as specimens."""

from io import BytesIO

from fpdf import FPDF

from dev.demo.context import Demo
from keelway.bookings.models import Booking
from keelway.core.database import get_entity
from keelway.documents.editing import create_document, update_document
from keelway.documents.models import Document, DocumentEntityType
from keelway.documents.schemas import DocumentPatch
from keelway.documents.sharing import add_share
from keelway.fleet.models import Vessel
from keelway.organizations.access import Actor
from keelway.organizations.models import Organization
from keelway.ports.catalog import get_port

CLAUSES = [
    "Shipped at the port of loading in apparent good order and condition, for carriage to the "
    "port of discharge or so near to it as the vessel may safely get.",
    "Weight, measure, quality, quantity, condition, contents and value unknown.",
    "Freight is payable as per the charter party, whose terms are incorporated herein.",
]


def seed_documents(demo: Demo) -> None:
    for key in ("completed", "underway_heron", "loading", "underway"):
        _seed_booking_documents(demo, demo.bookings[key])
    create_sample_document(
        demo.admins["fairlead"],
        DocumentEntityType.CARGO_ORDER,
        demo.cargo_orders["Cape Meridian"].id,
        "Certificate of analysis",
        {"Commodity": "Citrus pulp pellets", "Moisture": "10.8%", "Protein": "6.2%"},
        tag="Certificate",
    )


def create_sample_document(
    actor: Actor,
    entity_type: DocumentEntityType,
    entity_id: str,
    title: str,
    facts: dict[str, str],
    *,
    tag: str,
    clauses: list[str] | None = None,
) -> Document:
    issuer = get_entity(Organization, actor.org_id).name
    content = BytesIO(_build_pdf(issuer, title, facts, clauses or []))
    document = create_document(actor, entity_type, entity_id, name=title, content=content)
    return update_document(actor, document.id, DocumentPatch(tags=[tag]))


def _seed_booking_documents(demo: Demo, booking: Booking) -> None:
    carrier = demo.get_admin(booking.carrier_org_id)
    shipper = demo.get_admin(booking.shipper_org_id)
    vessel = get_entity(Vessel, booking.vessel_id)
    vessel_facts = {"Vessel": vessel.name, "IMO number": vessel.imo}
    facts = vessel_facts | {
        "Booking": booking.reference,
        "Port of loading": get_port(booking.load_port).name,
        "Port of discharge": get_port(booking.discharge_port).name,
        "Quantity": f"{booking.quantity_t:,.0f} t",
    }
    on_vessel = (DocumentEntityType.VESSEL, vessel.id)
    on_voyage = (DocumentEntityType.VOYAGE, booking.voyage_id)
    on_booking = (DocumentEntityType.BOOKING, booking.id)
    create_sample_document(
        carrier, *on_vessel, "Certificate of class", vessel_facts, tag="Certificate"
    )
    create_sample_document(
        carrier, *on_voyage, "Hold inspection report", vessel_facts, tag="Survey"
    )
    origin_certificate = create_sample_document(
        shipper, *on_booking, "Certificate of origin", facts, tag="Certificate"
    )
    bill_of_lading = create_sample_document(
        carrier, *on_booking, "Bill of lading", facts, tag="Cargo", clauses=CLAUSES
    )
    add_share(shipper, origin_certificate.id, booking.id)
    add_share(carrier, bill_of_lading.id, booking.id)


def _build_pdf(issuer: str, title: str, facts: dict[str, str], clauses: list[str]) -> bytes:
    pdf = FPDF()
    pdf.core_fonts_encoding = "windows-1252"
    pdf.set_margins(20, 24)
    pdf.add_page()
    pdf.set_font("helvetica", "B", 26)
    pdf.multi_cell(0, 14, title, new_x="LMARGIN")
    pdf.set_font(style="", size=13)
    pdf.multi_cell(0, 10, f"{issuer} - specimen, not valid for trade", new_x="LMARGIN")
    pdf.ln(8)
    with pdf.table(list(facts.items()), first_row_as_headings=False, padding=3):
        pdf.set_draw_color(150)
    if clauses:
        pdf.add_page()
        pdf.multi_cell(0, 8, "\n\n".join(clauses), align="L")
    return bytes(pdf.output())
