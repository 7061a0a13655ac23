import re

CHECK_DIGIT_WEIGHTS = (7, 6, 5, 4, 3, 2)
_IMO_PATTERN = re.compile(r"(?:imo\s*)?([0-9]{7})", re.IGNORECASE)


def normalize_imo(text: str) -> str | None:
    """Return the seven digits of a valid IMO number, or None if `text` is not one."""
    match = _IMO_PATTERN.fullmatch(text.strip())
    if match is None:
        return None
    *digits, check_digit = map(int, match[1])
    checksum = sum(
        digit * weight for digit, weight in zip(digits, CHECK_DIGIT_WEIGHTS, strict=True)
    )
    return match[1] if checksum > 0 and checksum % 10 == check_digit else None
