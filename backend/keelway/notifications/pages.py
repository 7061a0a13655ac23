"""The page that a notification's mail links to, since mail clients do not link `keelway://` URLs.

It reads no record, so it reveals none.
"""

from apiflask import APIBlueprint
from flask import Response, request

from keelway.accounts.access import allow_anonymous
from keelway.core.html_pages import render_page, translate_labels
from keelway.core.i18n import _
from keelway.notifications.links import build_deep_link

blueprint = APIBlueprint("notification_pages", __name__, enable_openapi=False)

LABELS = {
    "title": _("See the details in the app"),
    "message": _("Open this link on the phone where you use Keelway."),
    "open": _("Open in Keelway"),
}


@blueprint.get("/open/<entity_type>/<entity_id>")
@allow_anonymous
def show_record_link_page(**_path_parameters: str) -> Response:
    return render_page(
        "notifications/open_record.html",
        labels=translate_labels(LABELS),
        deep_link=build_deep_link(request.full_path),
    )
