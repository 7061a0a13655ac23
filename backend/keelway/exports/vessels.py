"""The fleet as rows that `vessel_imports` reads back."""

from sqlalchemy import select
from sqlalchemy.orm import selectinload

from keelway.core.csv_files import CsvValue
from keelway.core.database import db
from keelway.core.i18n import _
from keelway.exports.tonnes import format_tonnes
from keelway.fleet.models import Vessel
from keelway.organizations.access import Actor
from keelway.vessel_imports.cells import LIST_SEPARATOR
from keelway.vessel_imports.columns import COLUMN_TITLES
from keelway.vessel_imports.names import TYPE_LABELS

HEADER = (*COLUMN_TITLES.values(), _("Offered to market"))


def list_vessel_rows(actor: Actor) -> list[list[CsvValue]]:
    vessels = db.session.scalars(
        select(Vessel)
        .where(Vessel.org_id == actor.org_id, Vessel.archived_at.is_(None))
        .options(selectinload(Vessel.holds), selectinload(Vessel.availability))
        .order_by(Vessel.name, Vessel.id)
    )
    return [_build_row(vessel) for vessel in vessels]


def _build_row(vessel: Vessel) -> list[CsvValue]:
    holds = (f"{hold.number}: {format_tonnes(hold.capacity_t)}" for hold in vessel.holds)
    windows = (
        f"{window.open_port} {window.from_date} {window.to_date}" for window in vessel.availability
    )
    return [
        vessel.name,
        vessel.imo,
        TYPE_LABELS[vessel.type],
        format_tonnes(vessel.dwt),
        vessel.loa,
        vessel.beam,
        vessel.draft,
        vessel.built_year,
        vessel.flag,
        f" {LIST_SEPARATOR} ".join(holds),
        f" {LIST_SEPARATOR} ".join(windows),
        _("Yes") if vessel.listed else _("No"),
    ]
