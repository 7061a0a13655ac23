"""The child process that runs PDFium for `pdfs.py`. It reads a PDF from stdin.

It imports nothing from `keelway`, so that it starts quickly.
"""

import sys

from pypdfium2 import PdfDocument, PdfiumError
from pypdfium2.raw import FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY

PASSWORD_EXIT_CODE = 3
DAMAGED_EXIT_CODE = 4


def write_page_image(pdf: PdfDocument, page_index: int, max_side_px: int) -> None:
    # Without this, the values of a filled form are not drawn.
    pdf.init_forms()
    page = pdf[page_index]
    bitmap = page.render(scale=max_side_px / max(*page.get_size(), 1))
    bitmap.to_pil().convert("RGB").save(sys.stdout.buffer, "PPM")


def run_command(arguments: list[str]) -> int:
    """Run `count` or `render PAGE_INDEX MAX_SIDE_PX`, and return the exit code."""
    try:
        pdf = PdfDocument(sys.stdin.buffer.read())
        match arguments:
            case ["count"]:
                sys.stdout.write(str(len(pdf)))
            case ["render", page_index, max_side_px]:
                write_page_image(pdf, int(page_index), int(max_side_px))
            case _:
                raise ValueError(f"Unknown arguments: {arguments}")
    except PdfiumError as error:
        is_encrypted = error.err_code in (FPDF_ERR_PASSWORD, FPDF_ERR_SECURITY)
        return PASSWORD_EXIT_CODE if is_encrypted else DAMAGED_EXIT_CODE
    return 0


if __name__ == "__main__":
    sys.exit(run_command(sys.argv[1:]))
