"""The HTML part of a mail, which is derived from its translated plain text."""

from dataclasses import dataclass

from flask import render_template

from keelway.core.settings import get_settings


@dataclass(frozen=True)
class Paragraph:
    text: str
    # If set, the paragraph is a button that `text` labels.
    url: str | None = None


def render_mail_html(subject: str, text: str, language: str) -> str:
    paragraphs = [_parse_paragraph(block) for block in text.split("\n\n")]
    return render_template("mail.html", subject=subject, paragraphs=paragraphs, language=language)


def _parse_paragraph(block: str) -> Paragraph:
    """A label above a URL becomes a button. A mail can quote users, so other hosts stay text."""
    label, _separator, url = block.partition("\n")
    if url.startswith(f"{get_settings().public_url}/") and url.split() == [url]:
        return Paragraph(label.rstrip(":\N{FULLWIDTH COLON}"), url)
    return Paragraph(block)
