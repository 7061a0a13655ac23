from pydantic import ValidationError
from pydantic_core import ErrorDetails

from keelway.core.errors import InvalidValueError
from keelway.core.i18n import Message, _


def get_field_messages(error: ValidationError) -> dict[str, Message]:
    """Map each invalid field's dotted path to a message for the user."""
    return {
        ".".join(str(part) for part in details["loc"]): _get_message(details)
        for details in error.errors()
    }


def _get_message(details: ErrorDetails) -> Message:
    context = details.get("ctx", {})
    if isinstance(context.get("error"), InvalidValueError):
        message: Message = context["error"].message
        return message
    match details["type"]:
        case "missing" | "string_too_short":
            return _("This is required.")
        case "string_too_long":
            return _("Use at most {limit} characters.", limit=context["max_length"])
        case "too_short":
            return _("Add at least {limit}.", limit=context["min_length"])
        case "too_long":
            return _("The limit is {limit} items.", limit=context["max_length"])
        case "greater_than":
            return _("Must be more than {limit}.", limit=context["gt"])
        case "greater_than_equal":
            return _("Must be at least {limit}.", limit=context["ge"])
        case "less_than":
            return _("Must be less than {limit}.", limit=context["lt"])
        case "less_than_equal":
            return _("Must be at most {limit}.", limit=context["le"])
        case "decimal_max_places":
            return _("Use at most {limit} decimals.", limit=context["decimal_places"])
        case "enum" | "literal_error":
            return _("Choose one of the listed options.")
        case "timezone_aware":
            return _("Include the time zone offset.")
        case _:
            return _("This value isn’t valid.")
