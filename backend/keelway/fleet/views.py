"""Reads of vessels. Each takes one statement, holds and availability windows included."""

from operator import itemgetter
from typing import Any

from sqlalchemy import JSON, Label, Row, bindparam, func, or_, select
from sqlalchemy.orm import InstrumentedAttribute

from keelway.core.database import db
from keelway.core.errors import NotFoundError
from keelway.core.pagination import fetch_page
from keelway.fleet.access import is_vessel_party
from keelway.fleet.models import Availability, Hold, Vessel
from keelway.fleet.schemas import VesselAction, VesselPage, VesselQuery, VesselResponse
from keelway.market.listings import is_vessel_on_market
from keelway.organizations.access import Actor
from keelway.organizations.models import Organization, VerificationStatus
from keelway.organizations.permissions import Permission
from keelway.ports.schemas import get_port_summary

VesselRow = Row[*tuple[Any, ...]]


def _aggregate_children(
    model: type[Hold | Availability], *columns: InstrumentedAttribute[Any]
) -> Label[Any]:
    child = func.json_object(*(part for column in columns for part in (column.key, column)))
    return (
        select(func.json_arrayagg(child, type_=JSON))
        .where(model.vessel_id == Vessel.id)
        .scalar_subquery()
        .label(model.__tablename__)
    )


_VESSEL_STATEMENT = select(
    Vessel.__table__,
    Organization.name.label("org_name"),
    Organization.type.label("org_type"),
    Organization.country.label("org_country"),
    Organization.verification_status,
    _aggregate_children(Hold, Hold.id, Hold.number, Hold.capacity_t),
    _aggregate_children(
        Availability,
        Availability.id,
        Availability.from_date,
        Availability.to_date,
        Availability.open_port,
    ),
).join(Organization, Organization.id == Vessel.org_id)
_DETAIL_STATEMENT = _VESSEL_STATEMENT.where(Vessel.id == bindparam("vessel_id"))


def get_vessel(actor: Actor, vessel_id: str) -> VesselResponse:
    """Return a vessel that is the actor's, on the Market or shared with it, or raise a 404."""
    row = db.session.execute(_DETAIL_STATEMENT, {"vessel_id": vessel_id}).first()
    if row is None:
        raise NotFoundError
    if row.org_id == actor.org_id or is_vessel_on_market(vessel_id):
        return _build_response(actor, row)
    if not is_vessel_party(vessel_id, actor.org_id):
        raise NotFoundError
    return _build_response(actor, row).model_copy(update={"allowed_actions": []})


def list_vessels(actor: Actor, query: VesselQuery) -> VesselPage:
    statement = _VESSEL_STATEMENT.where(Vessel.org_id == actor.org_id, Vessel.archived_at.is_(None))
    if query.query:
        imo_prefix = query.query.lower().removeprefix("imo").strip()
        statement = statement.where(
            or_(
                Vessel.name.contains(query.query, autoescape=True),
                Vessel.imo.startswith(imo_prefix, autoescape=True),
            )
        )
    rows, next_cursor = fetch_page(statement, query, Vessel.name, Vessel.id, is_descending=False)
    return VesselPage(items=[_build_response(actor, row) for row in rows], next_cursor=next_cursor)


def _build_response(actor: Actor, row: VesselRow) -> VesselResponse:
    is_own = row.org_id == actor.org_id
    # The availability of a vessel that is not offered is private.
    windows = (row.availabilities or []) if is_own or row.listed else []
    return VesselResponse.model_validate(
        row._asdict()
        | {
            "organization": {
                "id": row.org_id,
                "name": row.org_name,
                "type": row.org_type,
                "country": row.org_country,
                "is_verified": row.verification_status == VerificationStatus.VERIFIED,
            },
            "is_archived": row.archived_at is not None,
            "holds": sorted(row.holds, key=itemgetter("number")),
            "availability": [
                window | {"open_port_details": get_port_summary(window["open_port"])}
                for window in sorted(windows, key=itemgetter("from_date", "id"))
            ],
            "allowed_actions": _get_allowed_actions(actor, row),
        }
    )


def _get_allowed_actions(actor: Actor, row: VesselRow) -> list[VesselAction]:
    if row.archived_at is not None or not actor.has_permission(Permission.TRADE):
        return []
    if row.org_id != actor.org_id:
        return [VesselAction.ENQUIRE, VesselAction.BOOK] if row.listed else [VesselAction.ENQUIRE]
    listing_action = VesselAction.WITHDRAW if row.listed else VesselAction.OFFER
    return [VesselAction.EDIT, listing_action, VesselAction.PLAN_VOYAGE, VesselAction.ARCHIVE]
