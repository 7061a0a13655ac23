from apiflask import APIBlueprint
from flask import Response, jsonify

from keelway.accounts import relying_party
from keelway.accounts.access import allow_anonymous

blueprint = APIBlueprint("account_pages", __name__, enable_openapi=False)


@blueprint.get("/.well-known/apple-app-site-association")
@allow_anonymous
def get_apple_association() -> Response:
    return jsonify(relying_party.build_apple_association())


@blueprint.get("/.well-known/assetlinks.json")
@allow_anonymous
def get_android_association() -> Response:
    return jsonify(relying_party.build_android_association())
