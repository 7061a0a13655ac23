"""Values as the reports print them. Numbers and dates follow the language of the report."""

from datetime import datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from keelway.core.i18n import Message, MoneyParameter, _
from keelway.ports.schemas import PortSummary

# A `str` is printed as it is.
Text = str | Message


def join_text(*parts: object, separator: str = " · ") -> Message:
    """Join the parts that are neither None nor empty. No part is interpreted as a template."""
    parameters = {
        f"part_{index}": part for index, part in enumerate(parts) if part not in (None, "")
    }
    return Message(separator.join(f"{{{name}}}" for name in parameters), parameters)


def format_time(instant: datetime, time_zone: str) -> Message:
    """Return the local date and time, with the UTC offset in force at `instant`."""
    local = instant.astimezone(ZoneInfo(time_zone))
    offset = f"{local:%z}".replace("-", "−")
    zone = f"UTC{offset[:3]}:{offset[3:5]}" if local.utcoffset() else "UTC"
    return join_text(local.date(), f"{local:%H:%M} {zone}", separator=" ")


def format_duration(total_seconds: int) -> Message:
    total_minutes, seconds = divmod(total_seconds, 60)
    total_hours, minutes = divmod(total_minutes, 60)
    days, hours = divmod(total_hours, 24)
    return join_text(
        _("{days} d", days=days) if days else None,
        _("{hours} h {minutes} min", hours=hours, minutes=f"{minutes:02}"),
        _("{seconds} s", seconds=seconds) if seconds else None,
        separator=" ",
    )


def format_number(value: Decimal | float) -> Message:
    return join_text(Decimal(str(value)))


def format_tonnes(tonnes: Decimal) -> Message:
    return _("{tonnes} t", tonnes=tonnes)


def format_percentage(percentage: Decimal | float) -> Message:
    return _("{percentage}%", percentage=format_number(percentage))


def format_money(amount: Decimal, currency: str) -> Message:
    return join_text(MoneyParameter(amount, currency))


def format_port(port: PortSummary) -> str:
    return f"{port.name} ({port.code})"
