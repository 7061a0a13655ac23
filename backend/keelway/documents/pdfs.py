"""Reads and renders uploaded PDFs.

PDFium runs in a child process, because a call cannot be interrupted, is not thread-safe, and can
crash on a malformed file.
"""

import subprocess
import sys
from io import BytesIO
from typing import BinaryIO

from PIL import Image

from keelway.documents import pdfium_process
from keelway.documents.models import DocumentPreviewError

TIMEOUT_SECONDS = 20


class UnreadablePdfError(Exception):
    def __init__(self, reason: DocumentPreviewError) -> None:
        super().__init__(f"PDFium cannot read the file: {reason}")
        self.reason = reason


def count_pages(content: BinaryIO) -> int:
    return int(_run_pdfium(content, "count"))


def render_pdf_page(content: BinaryIO, page_index: int, max_side_px: int) -> Image.Image:
    """Return an RGB image whose longer side is `max_side_px`, whatever size the page declares."""
    output = _run_pdfium(content, "render", str(page_index), str(max_side_px))
    return Image.open(BytesIO(output), formats=["PPM"])


def _run_pdfium(content: BinaryIO, *arguments: str) -> bytes:
    # -P keeps this package's directory off `sys.path`, where its modules could shadow others.
    command = [sys.executable, "-P", pdfium_process.__file__, *arguments]
    try:
        process = subprocess.run(
            command,
            input=content.read(),
            stdout=subprocess.PIPE,
            timeout=TIMEOUT_SECONDS,
            check=False,
        )
    except subprocess.TimeoutExpired as error:
        raise UnreadablePdfError(DocumentPreviewError.TOO_COMPLEX) from error
    if process.returncode == pdfium_process.PASSWORD_EXIT_CODE:
        raise UnreadablePdfError(DocumentPreviewError.PASSWORD_PROTECTED)
    # The return code is negative if a signal ended the process.
    if process.returncode == pdfium_process.DAMAGED_EXIT_CODE or process.returncode < 0:
        raise UnreadablePdfError(DocumentPreviewError.DAMAGED)
    process.check_returncode()
    return process.stdout
