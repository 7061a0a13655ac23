import pypdfium2


def extract_pages(content):
    """Return the text of each page, with whitespace collapsed."""
    document = pypdfium2.PdfDocument(content)
    return [" ".join(page.get_textpage().get_text_bounded().split()) for page in document]


def get_pdf_text(client, path):
    response = client.get(path)
    assert (response.status_code, response.mimetype) == (200, "application/pdf")
    return " ".join(extract_pages(response.data))
