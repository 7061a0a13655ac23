"""The URLs that a token in the path authorizes: share links and previews."""

import math

from apiflask import APIBlueprint
from babel.dates import format_date
from babel.units import format_unit
from flask import Response

from keelway.accounts.access import allow_anonymous
from keelway.core.database import get_entity
from keelway.core.errors import NotFoundError
from keelway.core.html_pages import render_message_page, render_page, translate_labels
from keelway.core.i18n import _, get_request_language
from keelway.documents import files
from keelway.documents.links import LINK_PREFIX, find_active_link
from keelway.documents.models import Document
from keelway.documents.preview_tokens import PREVIEW_PREFIX, get_previewed_document
from keelway.organizations.models import Organization

blueprint = APIBlueprint("document_pages", __name__, enable_openapi=False)

MAX_SHOWN_PAGE_COUNT = 50


@blueprint.get(f"{PREVIEW_PREFIX}/<token>/thumbnail")
@allow_anonymous
def show_thumbnail(token: str) -> Response:
    return files.build_page_response(get_previewed_document(token), 1, files.THUMBNAIL_SIDE_PX)


@blueprint.get(f"{PREVIEW_PREFIX}/<token>/pages/<int:page_number>")
@allow_anonymous
def show_preview_page(token: str, page_number: int) -> Response:
    return files.build_page_response(get_previewed_document(token), page_number)


@blueprint.get(f"{LINK_PREFIX}/<token>")
@allow_anonymous
def show_shared_document(token: str) -> Response:
    link = find_active_link(token)
    if link is None:
        return _render_inactive_link()
    language = get_request_language()
    document = get_entity(Document, link.document_id)
    messages = {
        "sender": _("Shared by {name}", name=get_entity(Organization, document.org_id).name),
        "expiry": _(
            "This link works until {date}, {time} UTC.",
            date=format_date(link.expires_at, locale=language),
            time=f"{link.expires_at:%H:%M}",
        ),
        "download": _("Download"),
        "page_failed": _("This page couldn’t be shown. Download the file to read it."),
    }
    if document.preview_error:
        messages["notice"] = files.PREVIEW_ERROR_MESSAGES[document.preview_error]
    elif document.page_count > MAX_SHOWN_PAGE_COUNT:
        messages["notice"] = _(
            "These are the first {count} pages. Download the file to read the rest.",
            count=MAX_SHOWN_PAGE_COUNT,
        )
    return render_page(
        "documents/shared.html",
        token=token,
        name=document.name,
        file_type=document.mime.name,
        size=_format_size(document.size_bytes, language),
        labels=translate_labels(messages),
        page_labels=[
            _("Page {number} of {count}", number=number, count=document.page_count).render(language)
            for number in range(1, min(document.page_count, MAX_SHOWN_PAGE_COUNT) + 1)
        ],
    )


@blueprint.get(f"{LINK_PREFIX}/<token>/content")
@allow_anonymous
def download_shared_document(token: str) -> Response:
    link = find_active_link(token)
    if link is None:
        return _render_inactive_link()
    return files.build_content_response(get_entity(Document, link.document_id))


@blueprint.get(f"{LINK_PREFIX}/<token>/pages/<int:page_number>")
@allow_anonymous
def show_shared_page(token: str, page_number: int) -> Response:
    link = find_active_link(token)
    if link is None:
        raise NotFoundError
    return files.build_page_response(get_entity(Document, link.document_id), page_number)


def _render_inactive_link() -> Response:
    return render_message_page(
        404,
        _("This link no longer works"),
        _("It has expired or was revoked. Ask the sender for a new link."),
    )


def _format_size(size_bytes: int, language: str) -> str:
    if size_bytes < 2**20:
        return format_unit(math.ceil(size_bytes / 2**10), "kilobyte", "short", locale=language)
    return format_unit(round(size_bytes / 2**20, 1), "megabyte", "short", locale=language)
