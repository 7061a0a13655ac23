"""Reads numbers as the trade writes them: `25,000`, `25 000`, `42'500`, `25k`, `12,50`."""

import re
import unicodedata
from collections.abc import Collection
from decimal import Decimal

MAX_TEXT_LENGTH = 64
TONNE_UNITS = ("t", "mt", "mts", "tm", "ton", "tons", "tonne", "tonnes", "toneladas", "dwt", "吨")
METRE_UNITS = ("m", "metres", "meters", "米")

_MULTIPLIERS = {"": 1, "k": 1000, "万": 10_000}
_NUMBER_PATTERN = re.compile(r"([+-]?)([0-9.,' ]*[0-9])(e[+-]?[0-9]{1,2})?(.*)")
_INTEGER_PATTERN = re.compile(
    r"[0-9]+|[1-9][0-9]{0,2}([.,' ])[0-9]{3}(?:\1[0-9]{3})*"
    # Indian grouping: 1,93,049.
    r"|[1-9][0-9]?(?:,[0-9]{2})+,[0-9]{3}"
)
_DECIMAL_PATTERN = re.compile(r"(.*)([.,])([0-9]+)")


def find_readings(text: str, decimal_separator: str, units: Collection[str]) -> list[Decimal]:
    """Return the values that `text` can mean, the one that `decimal_separator` implies first.

    There are two for a lone separator before three digits, and none if `text` is no number.
    """
    if len(text) > MAX_TEXT_LENGTH:
        return []
    normalized_text = unicodedata.normalize("NFKC", text).replace("’", "'").replace("−", "-")
    match = _NUMBER_PATTERN.fullmatch(normalized_text.strip().lower())
    if match is None:
        return []
    sign, digits, exponent, suffix = match.groups("")
    multiplier = _find_multiplier(suffix.replace(" ", ""), units)
    if multiplier is None:
        return []
    readings = [_parse_integer(digits), _parse_decimal(digits)]
    if exponent:
        readings = [readings[1] or readings[0]]
    elif decimal_separator in digits:
        readings.reverse()
    return [Decimal(sign + reading + exponent) * multiplier for reading in readings if reading]


def _find_multiplier(suffix: str, units: Collection[str]) -> int | None:
    for prefix, multiplier in _MULTIPLIERS.items():
        if suffix.startswith(prefix) and suffix.removeprefix(prefix) in ("", *units):
            return multiplier
    return None


def _parse_integer(digits: str) -> str | None:
    return re.sub(r"\D", "", digits) if _INTEGER_PATTERN.fullmatch(digits) else None


def _parse_decimal(digits: str) -> str | None:
    match = _DECIMAL_PATTERN.fullmatch(digits)
    if match is None or match[2] in match[1]:
        return None
    integer = _parse_integer(match[1] or "0")
    return integer and f"{integer}.{match[3]}"
