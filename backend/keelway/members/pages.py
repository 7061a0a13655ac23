"""The page that an invitation's link opens. It reads no record, so it reveals none."""

from apiflask import APIBlueprint
from flask import Response

from keelway.accounts.access import allow_anonymous
from keelway.core.html_pages import render_page, translate_labels
from keelway.core.i18n import _
from keelway.members.invitations import CODE_ALPHABET, CODE_LENGTH

blueprint = APIBlueprint("member_pages", __name__, enable_openapi=False)

LABELS = {
    "title": _("You’re invited to Keelway"),
    "message": _("Sign in with the e-mail address that received the invitation."),
    "open": _("Open in Keelway"),
    "fallback": _("Or install Keelway on your phone, choose Join and enter this code:"),
    "invalid": _("This link is incomplete. Open it again from the e-mail."),
}


@blueprint.get("/join/<code>")
@allow_anonymous
def show_invitation_page(code: str) -> Response:
    is_valid = len(code) == CODE_LENGTH and set(code) <= set(CODE_ALPHABET)
    return render_page(
        "members/invitation.html",
        200 if is_valid else 404,
        labels=translate_labels(LABELS),
        code=code if is_valid else None,
    )
