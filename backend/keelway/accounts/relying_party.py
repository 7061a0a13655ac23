"""The WebAuthn relying party, and the files that associate the phone apps with its domain."""

from urllib.parse import urlsplit

from webauthn.helpers import bytes_to_base64url

from keelway.core.settings import get_settings

RELYING_PARTY_NAME = "Keelway"
# The links in mail, which iOS opens in the app. mobile/app.config.ts lists them for Android.
APP_LINK_PATHS = ("/join/*", "/open/*")


def get_relying_party_id() -> str:
    settings = get_settings()
    return settings.passkey_domain or urlsplit(settings.public_url).hostname or ""


def list_allowed_origins() -> list[str]:
    """iOS reports the domain as its origin, and Android the hash of its signing certificate."""
    settings = get_settings()
    android_origins = [
        "android:apk-key-hash:" + bytes_to_base64url(bytes.fromhex(fingerprint.replace(":", "")))
        for fingerprint in settings.android_certificate_fingerprints
    ]
    return [f"https://{get_relying_party_id()}", *android_origins, *settings.passkey_web_origins]


def build_apple_association() -> dict[str, object]:
    settings = get_settings()
    app_ids = [f"{settings.apple_team_id}.{settings.app_id}"] if settings.apple_team_id else []
    components = [{"/": path} for path in APP_LINK_PATHS]
    return {
        "webcredentials": {"apps": app_ids},
        "applinks": {"details": [{"appIDs": app_ids, "components": components}]},
    }


def build_android_association() -> list[dict[str, object]]:
    settings = get_settings()
    if not settings.android_certificate_fingerprints:
        return []
    return [
        {
            "relation": [
                "delegate_permission/common.handle_all_urls",
                "delegate_permission/common.get_login_creds",
            ],
            "target": {
                "namespace": "android_app",
                "package_name": settings.app_id,
                "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
            },
        }
    ]
