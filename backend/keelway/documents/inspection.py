"""Decides from its content what an uploaded file is, and what to store for it."""

import os
from dataclasses import dataclass
from typing import BinaryIO

from keelway.core.errors import SizeLimitError, UnsupportedFileError
from keelway.core.i18n import _
from keelway.documents.images import sanitize_image
from keelway.documents.models import DocumentMime, DocumentPreviewError
from keelway.documents.pdfs import UnreadablePdfError, count_pages

MAX_FILE_BYTES = 25 * 2**20

_SIGNATURES = {
    b"%PDF-": DocumentMime.PDF,
    b"\xff\xd8\xff": DocumentMime.JPEG,
    b"\x89PNG\r\n\x1a\n": DocumentMime.PNG,
}
_HEIF_BRANDS = (b"ftyphei", b"ftyphev", b"ftypmif1", b"ftypmsf1")


@dataclass(frozen=True)
class InspectedFile:
    content: BinaryIO
    mime: DocumentMime
    page_count: int
    preview_error: DocumentPreviewError | None = None


def inspect_file(content: BinaryIO) -> InspectedFile:
    size_bytes = measure_size(content)
    if size_bytes > MAX_FILE_BYTES:
        raise SizeLimitError(MAX_FILE_BYTES)
    if size_bytes == 0:
        raise UnsupportedFileError("empty_file", _("This file is empty."))
    mime = _detect_mime(content.read(12))
    content.seek(0)
    if mime != DocumentMime.PDF:
        return InspectedFile(sanitize_image(content), mime, page_count=1)
    try:
        return InspectedFile(content, mime, count_pages(content))
    except UnreadablePdfError as error:
        return InspectedFile(content, mime, page_count=0, preview_error=error.reason)


def measure_size(content: BinaryIO) -> int:
    """Return the size in bytes, and rewind `content`."""
    size_bytes = content.seek(0, os.SEEK_END)
    content.seek(0)
    return size_bytes


def _detect_mime(header: bytes) -> DocumentMime:
    for signature, mime in _SIGNATURES.items():
        if header.startswith(signature):
            return mime
    if header[4:].startswith(_HEIF_BRANDS):
        raise UnsupportedFileError(
            "heic_not_supported",
            _("This photo is in HEIC format. Add it from Photos, or save it as a JPEG first."),
        )
    raise UnsupportedFileError("unsupported_file_type", _("This file isn’t a PDF, JPEG or PNG."))
