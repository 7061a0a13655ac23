from datetime import UTC, datetime

import pytest

from keelway.core.i18n import _
from keelway.reports import theme
from keelway.reports.canvas import CJK_FONT
from keelway.reports.formats import format_duration, format_time
from keelway.reports.layout import Column, Report, Row
from tests.reports.factories import extract_pages
from tests.support.application import call_service


@pytest.fixture
def report():
    return call_service(Report, _("Tally report"), "Selat Dawn", "en")


def render_pages(report):
    return extract_pages(bytes(report.output()))


@pytest.mark.parametrize(
    "text",
    [
        "São João Müller Łódź Nguyễn",
        "上海远洋 臺灣長榮海運",
        "Ναυτιλία Совкомфлот",
        r"**bold** <b>x</b> {nb} {0} (a\) [link](x)",
    ],
)
def test_user_text_is_printed_unchanged(report, text):
    report.add_facts([("Name", text)])

    assert text in render_pages(report)[0]


def test_unsupported_character_becomes_a_square_and_control_characters_are_removed(report):
    report.add_paragraph("a🚢b\u202e\x00c")

    assert "a□bc" in render_pages(report)[0]


def test_cjk_font_is_loaded_only_for_cjk_text(report):
    report.add_paragraph("São João 🚢")

    assert CJK_FONT not in report.fonts


@pytest.mark.parametrize("text", ["W" * 200, "海运，" * 70, "rain stopped work " * 12])
def test_wrapped_lines_fit_the_width_and_keep_every_character(report, text):
    lines = report.wrap_text(text, theme.BODY, 40)

    assert max(report.measure_text(line, theme.BODY) for line in lines) <= 40
    assert "".join(lines).replace(" ", "") == text.replace(" ", "")


def test_row_taller_than_a_page_continues_under_a_repeated_header(report):
    report.add_table([Column("Remark", 40)], [Row(["Q" * 4000])])

    pages = render_pages(report)

    assert len(pages) > 1
    assert "".join(pages).count("Q") == 4000
    for number, page in enumerate(pages, 1):
        assert "Remark" in page
        assert f"{number} / {len(pages)}" in page


@pytest.mark.parametrize(
    ("month", "time_zone", "expected"),
    [
        (1, "Europe/Amsterdam", "Jan 2, 2027 00:30 UTC+01:00"),
        (7, "Europe/Amsterdam", "Jul 2, 2027 01:30 UTC+02:00"),
        (1, "America/St_Johns", "Jan 1, 2027 20:00 UTC−03:30"),
    ],
)
def test_port_time_has_the_offset_of_its_instant(month, time_zone, expected):
    instant = datetime(2027, month, 1, 23, 30, tzinfo=UTC)

    assert format_time(instant, time_zone).render("en") == expected


def test_duration_keeps_its_seconds():
    assert format_duration(90_061).render("en") == "1 d 1 h 01 min 1 s"
