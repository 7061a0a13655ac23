"""The A4 layout that every report shares."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from pathlib import Path

from keelway.core.clock import get_now
from keelway.core.i18n import Message, _
from keelway.reports import theme
from keelway.reports.canvas import REGULAR_FONT, Alignment, Canvas
from keelway.reports.formats import Text, format_time, join_text
from keelway.reports.theme import CONTENT_WIDTH, MARGIN, PADDING, TextStyle

LOGO_PATH = Path(__file__).parent.parent / "static/logo.svg"
CONTENT_TOP, CONTENT_BOTTOM = 30.0, 277.0
ROW_PADDING = 1.3
# A taller row starts on the current page, and continues on the next.
MAX_UNSPLIT_HEIGHT = 13.0
# A table's header and the start of its first row.
MIN_TABLE_HEIGHT = 26.0

Fact = tuple[Text, Text]


@dataclass(frozen=True)
class Column:
    title: Text
    width_pct: float
    alignment: Alignment = "left"

    @property
    def width(self) -> float:
        return CONTENT_WIDTH * self.width_pct / 100


@dataclass(frozen=True)
class Row:
    cells: Sequence[Text]
    # One style for the row, or one for each cell.
    style: TextStyle | Sequence[TextStyle] = theme.BODY
    background: str | None = None
    marker_color: str | None = None


class Report(Canvas):
    """Each `add_` method appends a block at `y`, and starts new pages as needed."""

    def __init__(self, title: Message, subject: str, language: str) -> None:
        super().__init__()
        self.language = language
        self._caption = self.render_text(join_text(title, subject))
        self._generated_at = get_now()
        self.set_title(self._caption)
        self.set_creator("Keelway")
        self.set_lang(language)
        self.set_auto_page_break(False)
        self.add_page()
        self.add_paragraph(title, theme.TITLE)
        self.add_paragraph(subject, TextStyle(11, theme.SECONDARY))
        self.y += 2

    def header(self) -> None:
        if self.page_no() == 1:
            self.image(LOGO_PATH, MARGIN, 13, 9, 9)
            self.draw_line_of_text("Keelway", TextStyle(14, is_bold=True), MARGIN + 11.5, 14.2)
        else:
            self.draw_line_of_text("Keelway", theme.HEADING, MARGIN, 14.2)
            self.draw_text(
                self._caption, theme.FOOTNOTE, MARGIN + CONTENT_WIDTH, 15.7, 135, "right"
            )
        self.set_y(CONTENT_TOP)

    def footer(self) -> None:
        self.fill_rectangle(theme.BORDER, MARGIN, 281, CONTENT_WIDTH, 0.2)
        generated = _("Generated with Keelway, {time}", time=format_time(self._generated_at, "UTC"))
        self.draw_text(generated, theme.FOOTNOTE, MARGIN, 283, 140)
        # Only `cell` replaces fpdf2's page count alias.
        self.set_font(REGULAR_FONT, size=theme.FOOTNOTE.size)
        self.set_xy(MARGIN + CONTENT_WIDTH - 20, 283)
        self.cell(21, theme.FOOTNOTE.line_height, f"{self.page_no()} / {{nb}}", align="R")

    def render_text(self, text: Text) -> str:
        return text if isinstance(text, str) else text.render(self.language)

    def draw_text(
        self,
        text: Text,
        style: TextStyle,
        x: float,
        top: float,
        max_width: float,
        alignment: Alignment = "left",
    ) -> None:
        """Draw a single line, shortened with an ellipsis if it exceeds `max_width`."""
        line, *overflow = self.wrap_text(self.render_text(text), style, max_width)
        self.draw_line_of_text(f"{line}…" if overflow else line, style, x, top, alignment)

    def reserve_height(self, height: float) -> None:
        if self.y + height > CONTENT_BOTTOM:
            self.add_page()

    def add_heading(self, text: Text) -> None:
        """Add a heading, on the same page as the start of the block that follows it."""
        self.y += 5
        self.reserve_height(theme.HEADING.line_height + 8 + MIN_TABLE_HEIGHT)
        self.add_paragraph(text, theme.HEADING)
        self.y += 1

    def add_paragraph(self, text: Text, style: TextStyle = theme.BODY) -> None:
        for line in self.wrap_text(self.render_text(text), style, CONTENT_WIDTH):
            self.reserve_height(style.line_height)
            self.draw_line_of_text(line, style, MARGIN, self.y)
            self.y += style.line_height
        self.y += 1

    def add_notice(self, text: Text) -> None:
        self.y += 3
        self._add_row([Column("", 100)], Row([text], theme.NOTICE, theme.WARNING_TINT))
        self.y += 2

    def add_panel(self, facts: Sequence[Fact], column_count: int = 3) -> None:
        """Add a shaded grid in which each value is below its label."""
        label_style, value_style = theme.LABEL, TextStyle(9.5, is_bold=True)
        width = (CONTENT_WIDTH - 4) / column_count
        for start in range(0, len(facts), column_count):
            row = facts[start : start + column_count]
            values = [
                self.wrap_text(self.render_text(value), value_style, width - 4)
                for _label, value in row
            ]
            height = 9.5 + max(map(len, values)) * value_style.line_height
            self.reserve_height(height)
            self.fill_rectangle(theme.SURFACE, MARGIN, self.y, CONTENT_WIDTH, height, 2.5)
            for index, lines in enumerate(values):
                x = MARGIN + 4 + index * width
                self.draw_text(row[index][0], label_style, x, self.y + 2.7, width - 4)
                for line_index, line in enumerate(lines):
                    top = self.y + 6.7 + line_index * value_style.line_height
                    self.draw_line_of_text(line, value_style, x, top)
            self.y += height + 1.5

    def add_facts(self, facts: Iterable[Fact]) -> None:
        for fact in facts:
            self._add_row([Column("", 32), Column("", 68)], Row(fact, [theme.MUTED, theme.BODY]))

    def add_table(self, columns: Sequence[Column], rows: Iterable[Row]) -> None:
        """Add a table whose header repeats on each page."""
        header = Row([column.title for column in columns], theme.LABEL, theme.SURFACE)
        self.reserve_height(MIN_TABLE_HEIGHT)
        self._add_row(columns, header)
        for row in rows:
            self._add_row(columns, row, header)

    def _add_row(self, columns: Sequence[Column], row: Row, header: Row | None = None) -> None:
        styles = [row.style] * len(columns) if isinstance(row.style, TextStyle) else row.style
        cells = [
            self.wrap_text(self.render_text(cell), style, column.width - 2 * PADDING)
            for cell, style, column in zip(row.cells, styles, columns, strict=True)
        ]
        line_height = max(style.line_height for style in styles)
        while any(cells):
            min_height = min(max(map(len, cells)) * line_height, MAX_UNSPLIT_HEIGHT)
            if self.y + min_height + 2 * ROW_PADDING > CONTENT_BOTTOM:
                self.add_page()
                if header:
                    self._add_row(columns, header)
            line_count = max(1, int((CONTENT_BOTTOM - self.y - 2 * ROW_PADDING) / line_height))
            self._draw_row(columns, row, styles, [lines[:line_count] for lines in cells])
            cells = [lines[line_count:] for lines in cells]

    def _draw_row(
        self,
        columns: Sequence[Column],
        row: Row,
        styles: Sequence[TextStyle],
        cells: Sequence[Sequence[str]],
    ) -> None:
        line_height = max(style.line_height for style in styles)
        height = max(map(len, cells)) * line_height + 2 * ROW_PADDING
        if row.background:
            self.fill_rectangle(row.background, MARGIN, self.y, CONTENT_WIDTH, height, 1.2)
        else:
            self.fill_rectangle(theme.BORDER, MARGIN, self.y + height - 0.2, CONTENT_WIDTH, 0.2)
        if row.marker_color:
            self.fill_rectangle(row.marker_color, MARGIN - 0.6, self.y + 1, 1.6, height - 2)
        left = MARGIN
        for lines, style, column in zip(cells, styles, columns, strict=True):
            x = left + (column.width - PADDING if column.alignment == "right" else PADDING)
            for index, line in enumerate(lines):
                top = self.y + ROW_PADDING + index * line_height
                self.draw_line_of_text(line, style, x, top, column.alignment)
            left += column.width
        self.y += height
