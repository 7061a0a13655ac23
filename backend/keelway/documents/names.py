"""Display names and file names."""

import re
import unicodedata

from keelway.documents.models import MAX_NAME_LENGTH, Document, DocumentMime
from keelway.documents.schemas import DocumentResponse

EXTENSIONS = {
    DocumentMime.PDF: (".pdf",),
    DocumentMime.JPEG: (".jpg", ".jpeg"),
    DocumentMime.PNG: (".png",),
}
# Control characters, and the bidirectional overrides that can disguise an extension.
_CONTROL_PATTERN = re.compile(r"[\x00-\x1f\x7f-\x9f\u202a-\u202e\u2066-\u2069]+")
# File systems allow 255 bytes, including the extension.
_MAX_STEM_BYTES = 240


def normalize_name(name: str) -> str:
    printable_name = _CONTROL_PATTERN.sub(" ", unicodedata.normalize("NFC", name))
    return printable_name.strip()[:MAX_NAME_LENGTH] or "document"


def build_file_name(document: Document | DocumentResponse) -> str:
    """Return the name without path separators, and with the extension of the detected type."""
    name = re.sub(r"[/\\]", "-", document.name).encode()[:_MAX_STEM_BYTES].decode(errors="ignore")
    extensions = EXTENSIONS[document.mime]
    return name if name.lower().endswith(extensions) else name + extensions[0]
