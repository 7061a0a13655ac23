import re

CHECK_DIGIT_WEIGHTS = (7, 6, 5, 4, 3, 2)
_IMO_PATTERN = re.compile(r"(?:imo\s*)?([0-9]{7})", re.IGNORECASE)


def compute_check_digit(digits: str) -> str:
    """Return the check digit for the first six `digits` of an IMO number."""
    products = (
        int(digit) * weight for digit, weight in zip(digits, CHECK_DIGIT_WEIGHTS, strict=True)
    )
    return str(sum(products) % 10)


def normalize_imo(text: str) -> str | None:
    """Return the seven digits of a valid IMO number, or None if `text` is not one."""
    match = _IMO_PATTERN.fullmatch(text.strip())
    if match is None or match[1] == "0000000":
        return None
    return match[1] if compute_check_digit(match[1][:6]) == match[1][6] else None
