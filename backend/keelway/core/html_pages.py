"""HTML pages that extend templates/base.html."""

from collections.abc import Mapping

from flask import Response, make_response, render_template

from keelway.core.i18n import Message, get_request_language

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


def render_message_page(status_code: int, title: Message, message: Message) -> Response:
    language = get_request_language()
    return render_page(
        "message.html", status_code, title=title.render(language), message=message.render(language)
    )


def translate_labels(labels: Mapping[str, Message]) -> dict[str, str]:
    language = get_request_language()
    return {key: message.render(language) for key, message in labels.items()}
