"""HTML pages that extend templates/base.html."""

from flask import Response, make_response, render_template

from keelway.core.i18n import get_request_language

PAGE_HEADERS = {
    "Content-Security-Policy": "default-src 'self'; base-uri 'none'; frame-ancestors 'none'",
    "Cache-Control": "no-store",
    # The address of a page can contain a token.
    "Referrer-Policy": "same-origin",
    "X-Robots-Tag": "noindex, nofollow",
}


def render_page(template: str, /, status_code: int = 200, **context: object) -> Response:
    html = render_template(template, language=get_request_language(), **context)
    return make_response(html, status_code, PAGE_HEADERS)
