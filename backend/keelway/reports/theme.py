"""The colours and text styles of the reports. Font sizes are in points, lengths in millimetres."""

from dataclasses import dataclass

PRIMARY = "#C9301C"
INK = "#111418"
SECONDARY = "#5B6472"
BORDER = "#E4E7EC"
SURFACE = "#F3F4F6"
WARNING = "#92400E"
WARNING_TINT = "#FEF3C7"
WHITE = "#FFFFFF"
# In the order of the app's stowage drawing.
CARGO_COLORS = (
    "#F59E0B",
    "#38A3F1",
    "#22B573",
    "#A879F7",
    "#F472A6",
    "#2CC5C0",
    "#A3B82E",
    "#C08457",
)

MARGIN = 16.0
CONTENT_WIDTH = 178.0
PADDING = 2.0


@dataclass(frozen=True)
class TextStyle:
    size: float
    color: str = INK
    is_bold: bool = False
    is_struck: bool = False

    @property
    def line_height(self) -> float:
        return self.size * 0.48


TITLE = TextStyle(20, is_bold=True)
HEADING = TextStyle(12, is_bold=True)
TOTAL = TextStyle(10.5, is_bold=True)
BODY = TextStyle(8.5)
STRONG = TextStyle(8.5, is_bold=True)
MUTED = TextStyle(8.5, SECONDARY)
STRUCK = TextStyle(8.5, SECONDARY, is_struck=True)
NOTICE = TextStyle(8.5, WARNING)
LABEL = TextStyle(7.5, SECONDARY, is_bold=True)
FOOTNOTE = TextStyle(7.5, SECONDARY)
