"""Expiring, revocable links that show one document to anyone who has the URL."""

import secrets
from datetime import timedelta

from sqlalchemy import and_, bindparam, select

from keelway.core.clock import get_now
from keelway.core.columns import NOW
from keelway.core.database import db, get_entity, insert_entity
from keelway.core.digests import calculate_digest
from keelway.core.model_columns import build_model_column
from keelway.core.pagination import PagedStatement, PageQuery
from keelway.core.settings import get_settings
from keelway.documents.access import get_document_for_action, lock_document_for_action
from keelway.documents.models import ShareLink
from keelway.documents.schemas import (
    CreatedShareLinkResponse,
    ShareLinkPage,
    ShareLinkRequest,
    ShareLinkResponse,
)
from keelway.organizations.access import Actor

LINK_PREFIX = "/shared"
TOKEN_BYTE_COUNT = 24

_IS_ACTIVE = and_(ShareLink.expires_at > NOW, ~ShareLink.revoked)
_LIST_STATEMENT = PagedStatement(
    select(build_model_column(ShareLinkResponse, ShareLink)).where(
        ShareLink.document_id == bindparam("document_id"), _IS_ACTIVE
    ),
    ShareLink.id,
)


def create_share_link(
    actor: Actor, document_id: str, body: ShareLinkRequest
) -> CreatedShareLinkResponse:
    token = secrets.token_urlsafe(TOKEN_BYTE_COUNT)
    link = insert_entity(
        ShareLink(
            document_id=lock_document_for_action(actor, document_id, "share").id,
            token_digest=calculate_digest(token),
            label=body.label,
            expires_at=get_now() + timedelta(days=body.expires_in_days),
        )
    )
    return CreatedShareLinkResponse(
        **dict(ShareLinkResponse.model_validate(link)),
        url=f"{get_settings().public_url}{LINK_PREFIX}/{token}",
    )


def list_share_links(actor: Actor, document_id: str, query: PageQuery) -> ShareLinkPage:
    document = get_document_for_action(actor, document_id, "share")
    rows, next_cursor = _LIST_STATEMENT.fetch_page(query, document_id=document.id)
    items = [row[0] for row in rows]
    return ShareLinkPage(items=items, next_cursor=next_cursor)


def revoke_share_link(actor: Actor, link_id: str) -> None:
    link = get_entity(ShareLink, link_id)
    get_document_for_action(actor, link.document_id, "share")
    link.revoked = True


def find_active_link(token: str) -> ShareLink | None:
    return db.session.scalar(
        select(ShareLink).where(ShareLink.token_digest == calculate_digest(token), _IS_ACTIVE)
    )
