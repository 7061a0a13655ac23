from decimal import Decimal


def format_tonnes(tonnes: Decimal) -> str:
    """Avoid exactly three decimals, which some locales read as a group of thousands."""
    return format(tonnes, ".0f" if tonnes == tonnes.to_integral_value() else ".4f")
