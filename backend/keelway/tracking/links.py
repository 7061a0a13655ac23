"""Revocable, expiring links that show a voyage to third parties."""

import secrets
from datetime import timedelta

from sqlalchemy import bindparam, select

from keelway.core.clock import get_now
from keelway.core.columns import NOW
from keelway.core.database import db, get_entity, insert_entity
from keelway.core.digests import calculate_digest
from keelway.core.errors import ConflictError
from keelway.core.i18n import _
from keelway.core.model_columns import build_model_column
from keelway.core.pagination import PagedStatement, PageQuery
from keelway.core.settings import get_settings
from keelway.organizations.access import Actor
from keelway.tracking.models import TrackingLink
from keelway.tracking.schemas import (
    CreatedTrackingLinkResponse,
    TrackingLinkPage,
    TrackingLinkRequest,
    TrackingLinkResponse,
)
from keelway.voyages.access import get_own_vessel_id, get_own_voyage
from keelway.voyages.models import ACTIVE_STATUSES, Voyage, VoyageStatus

TOKEN_BYTE_COUNT = 24

_LIST_STATEMENT = PagedStatement(
    select(build_model_column(TrackingLinkResponse, TrackingLink)).where(
        TrackingLink.voyage_id == bindparam("voyage_id"), TrackingLink.expires_at > NOW
    ),
    TrackingLink.id,
)


def create_link(
    actor: Actor, voyage_id: str, body: TrackingLinkRequest
) -> CreatedTrackingLinkResponse:
    voyage = get_own_voyage(actor, voyage_id)
    if voyage.status not in ACTIVE_STATUSES:
        raise ConflictError(
            "voyage_not_active", _("Only an upcoming or running voyage can be shared.")
        )
    token = secrets.token_urlsafe(TOKEN_BYTE_COUNT)
    link = insert_entity(
        TrackingLink(
            voyage_id=voyage.id,
            token_digest=calculate_digest(token),
            label=body.label,
            expires_at=get_now() + timedelta(days=body.valid_days),
        )
    )
    url = f"{get_settings().public_url}/track/{token}"
    return CreatedTrackingLinkResponse(
        id=link.id, label=link.label, expires_at=link.expires_at, url=url
    )


def list_links(actor: Actor, voyage_id: str, query: PageQuery) -> TrackingLinkPage:
    get_own_vessel_id(actor, voyage_id)
    rows, next_cursor = _LIST_STATEMENT.fetch_page(query, voyage_id=voyage_id)
    items = [row[0] for row in rows]
    return TrackingLinkPage(items=items, next_cursor=next_cursor)


def revoke_link(actor: Actor, link_id: str) -> None:
    link = get_entity(TrackingLink, link_id)
    get_own_voyage(actor, link.voyage_id)
    db.session.delete(link)


def find_linked_voyage(token: str) -> Voyage | None:
    return db.session.scalar(
        select(Voyage)
        .join(TrackingLink)
        .where(
            TrackingLink.token_digest == calculate_digest(token),
            TrackingLink.expires_at > get_now(),
            Voyage.status != VoyageStatus.CANCELLED,
        )
    )
