"""Errors that services raise. `error_handlers` turns them into responses."""

from keelway.core.i18n import Message, _


class ApiError(Exception):
    status_code: int

    def __init__(
        self, code: str, message: Message, fields: dict[str, Message] | None = None
    ) -> None:
        super().__init__(code)
        self.code = code
        self.message = message
        self.fields = fields or {}


class UnauthorizedError(ApiError):
    status_code = 401

    def __init__(self) -> None:
        super().__init__("session_required", _("Please sign in again."))


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    """The record is absent or not visible to the actor. The response does not say which."""

    status_code = 404

    def __init__(self) -> None:
        super().__init__("not_found", _("We couldn’t find this. It may have been removed."))


class ConflictError(ApiError):
    status_code = 409


class TooLargeError(ApiError):
    status_code = 413


class SizeLimitError(TooLargeError):
    def __init__(self, limit_bytes: int) -> None:
        message = _("This is too large. The limit is {limit} MB.", limit=limit_bytes // 2**20)
        super().__init__("too_large", message)


class UnsupportedFileError(ApiError):
    status_code = 415


class FieldError(ApiError):
    """One request field is invalid. `field` is its dotted camelCase path: `holds.0.capacityT`."""

    status_code = 422

    def __init__(self, field: str, message: Message, code: str = "validation_failed") -> None:
        super().__init__(code, message, {field: message})


class ValidationFailedError(ApiError):
    status_code = 422

    def __init__(self, fields: dict[str, Message]) -> None:
        message = next(iter(fields.values())) if len(fields) == 1 else _("Check the marked fields.")
        super().__init__("validation_failed", message, fields)


class UnavailableError(ApiError):
    status_code = 503

    def __init__(self) -> None:
        super().__init__("unavailable", _("Keelway is unavailable right now. Try again shortly."))


class InvalidValueError(ValueError):
    """Raised in a pydantic validator to give its field a translated message."""

    def __init__(self, message: Message) -> None:
        super().__init__(message.template)
        self.message = message
