"""Measures, wraps and draws plain text, with a fallback font for Chinese.

fpdf2's `table` and `multi_cell` are too slow for thousands of rows, and `table` cannot split a row
between pages. `FPDF.text` also interprets no markup and no page count alias.
"""

import re
import unicodedata
from functools import cache
from itertools import groupby
from pathlib import Path
from typing import Literal, cast

from fpdf import FPDF
from fpdf.drawing_primitives import color_from_hex_string
from fpdf.fonts import TTFFont

from keelway.reports.theme import TextStyle

Alignment = Literal["left", "center", "right"]

FONT_DIRECTORY = Path(__file__).parent / "fonts"
REGULAR_FONT, BOLD_FONT, CJK_FONT = "inter-400", "inter-600", "noto-sans-sc-400"
MISSING_GLYPH = "□"

_NON_ASCII_OR_CONTROL_PATTERN = re.compile("[^ -~]")
_CJK_RANGES = "\u3000-\u30ff\u4e00-\u9fff\uff00-\uffef"
_CJK_PATTERN = re.compile(f"[{_CJK_RANGES}]")
# A line can break after a space, or around a CJK character unless punctuation follows it.
_WORD_PATTERN = re.compile(f"[^ {_CJK_RANGES}]+ *|.[，。、；：！？）]? *")

_parse_color = cache(color_from_hex_string)


class Canvas(FPDF):
    def __init__(self) -> None:
        super().__init__(format="A4")
        self._fonts_by_name: dict[str, TTFFont] = {}

    def wrap_text(self, text: str, style: TextStyle, max_width: float) -> list[str]:
        """Split `text` into lines that fit `max_width` and contain only drawable characters."""
        paragraphs = unicodedata.normalize("NFC", text).splitlines() or [""]
        return [
            line
            for paragraph in paragraphs
            for line in self._wrap_paragraph(self._clean_text(paragraph), style, max_width)
        ]

    def measure_text(self, text: str, style: TextStyle) -> float:
        em_thousandths = 0.0
        for font_name, run in _split_runs(text, style):
            glyph_widths = self._load_font(font_name).cw
            em_thousandths += sum([glyph_widths[ord(character)] for character in run])
        return float(em_thousandths * style.size / 1000 / self.k)

    def draw_line_of_text(
        self, text: str, style: TextStyle, x: float, top: float, alignment: Alignment = "left"
    ) -> None:
        """Draw one line from `wrap_text`. `x` is its start, middle or end, as in `alignment`."""
        if alignment != "left":
            x -= self.measure_text(text, style) / (2 if alignment == "center" else 1)
        runs = _split_runs(text, style)
        for index, (font_name, run) in enumerate(runs):
            if index > 0:
                x += self.measure_text(runs[index - 1][1], style)
            self._load_font(font_name)
            self.set_font(font_name, "S" if style.is_struck else "", style.size)
            self.set_text_color(_parse_color(style.color))
            self.text(x, top + style.line_height * 0.76, run)

    def fill_rectangle(
        self, color: str, x: float, y: float, width: float, height: float, radius: float = 0
    ) -> None:
        self.set_fill_color(_parse_color(color))
        self.rect(x, y, width, height, "F", round_corners=radius > 0, corner_radius=radius)

    def _load_font(self, name: str) -> TTFFont:
        """Parse a font on first use, because the CJK font takes most of a second."""
        if name not in self._fonts_by_name:
            self.add_font(name, fname=FONT_DIRECTORY / f"{name}.ttf")
            self._fonts_by_name[name] = cast(TTFFont, self.fonts[name])
        return self._fonts_by_name[name]

    def _clean_text(self, text: str) -> str:
        return _NON_ASCII_OR_CONTROL_PATTERN.sub(
            lambda match: self._replace_undrawable(match[0]), text
        )

    def _replace_undrawable(self, character: str) -> str:
        if character == "\t":
            return " "
        if unicodedata.category(character) in ("Cc", "Cf"):
            return ""
        font = self._load_font(CJK_FONT if _CJK_PATTERN.match(character) else REGULAR_FONT)
        return character if ord(character) in font.cmap else MISSING_GLYPH

    def _wrap_paragraph(self, text: str, style: TextStyle, max_width: float) -> list[str]:
        if self.measure_text(text, style) <= max_width:
            return [text]
        lines, line_width = [""], 0.0
        for word in _WORD_PATTERN.findall(text):
            is_too_wide = self.measure_text(word, style) > max_width
            for piece in word if is_too_wide else [word]:
                if lines[-1] and line_width + self.measure_text(piece.rstrip(), style) > max_width:
                    lines.append("")
                    line_width = 0
                lines[-1] += piece
                line_width += self.measure_text(piece, style)
        return [line.rstrip() for line in lines]


def _split_runs(text: str, style: TextStyle) -> list[tuple[str, str]]:
    """Return each run of characters that share a font, after the name of that font."""
    main_font = BOLD_FONT if style.is_bold else REGULAR_FONT
    if not _CJK_PATTERN.search(text):
        return [(main_font, text)] if text else []
    runs = groupby(text, lambda character: CJK_FONT if _CJK_PATTERN.match(character) else main_font)
    return [(font_name, "".join(characters)) for font_name, characters in runs]
