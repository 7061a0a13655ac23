from apiflask import APIBlueprint
from flask import Response

from keelway.core.i18n import _, get_request_language
from keelway.wallet.top_ups import RETURN_PATH

blueprint = APIBlueprint("wallet_pages", __name__, enable_openapi=False)


@blueprint.get(RETURN_PATH)
def show_checkout_return_page() -> Response:
    """The checkout's last redirect. It changes nothing: only the gateway reports a result."""
    message = _("Return to Keelway to see the result of your payment.")
    return Response(message.render(get_request_language()), mimetype="text/plain")
