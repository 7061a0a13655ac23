"""Reads and renders PDFs with PDFium."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from threading import Lock
from typing import BinaryIO

from PIL import Image
from pypdfium2 import PdfDocument, PdfiumError
from pypdfium2.raw import FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY

from keelway.documents.models import DocumentPreviewError

# PDFium is not thread-safe, even across documents. Its objects must also close under this lock.
_pdfium_lock = Lock()


class UnreadablePdfError(Exception):
    def __init__(self, reason: DocumentPreviewError) -> None:
        super().__init__(f"PDFium cannot read the file: {reason}")
        self.reason = reason


def count_pages(content: BinaryIO) -> int:
    with _open_pdf(content) as pdf:
        return len(pdf)


def render_pdf_page(content: BinaryIO, page_index: int, max_side_px: int) -> Image.Image:
    """Return an RGB image whose longer side is `max_side_px`, whatever size the page declares."""
    with _open_pdf(content) as pdf:
        # Without this, the values of a filled form are not drawn.
        pdf.init_forms()
        page = pdf[page_index]
        with closing(page.render(scale=max_side_px / max(*page.get_size(), 1))) as bitmap:
            image: Image.Image = bitmap.to_pil().convert("RGB")
            return image


@contextmanager
def _open_pdf(content: BinaryIO) -> Iterator[PdfDocument]:
    try:
        with _pdfium_lock, closing(PdfDocument(content)) as pdf:
            yield pdf
    except PdfiumError as error:
        if error.err_code in (FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY):
            raise UnreadablePdfError(DocumentPreviewError.PASSWORD_PROTECTED) from error
        raise UnreadablePdfError(DocumentPreviewError.DAMAGED) from error
