import io

from openpyxl import Workbook

from tests.support.client import get_json

HEADER = "Name,IMO,Type,DWT"


def upload_file(client, content, language="en", **fields):
    content = content.encode() if isinstance(content, str) else content
    data = {"file": (io.BytesIO(content), "fleet")} | fields
    return client.post("/vessel-imports", data=data, headers={"Accept-Language": language})


def preview_rows(client, content, **fields):
    return get_json(upload_file(client, content, dryRun="true", **fields))["rows"]


def build_workbook(**rows_by_sheet_name):
    """Each row is a list of values, or a mapping from column letter to value."""
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()
