"""Base models and field types for request and response bodies."""

from datetime import UTC, date, datetime
from decimal import Decimal
from typing import Annotated, Any

from babel import Locale
from email_validator import EmailNotValidError, validate_email
from pydantic import (
    AfterValidator,
    AliasChoices,
    AliasGenerator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel

from keelway.core.errors import ApiError, InvalidValueError
from keelway.core.i18n import _
from keelway.core.money import AMOUNT_LIMIT, round_money

# CLDR also names groupings and placeholders, which are not countries.
COUNTRY_CODES = frozenset(filter(str.isalpha, map(str, Locale("en").territories))) - {
    "EU",
    "EZ",
    "QO",
    "UN",
    "XA",
    "XB",
    "ZZ",
}


class RequestModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        # The name comes first, because each failed attribute lookup raises an exception.
        alias_generator=AliasGenerator(
            alias=to_camel, validation_alias=lambda name: AliasChoices(name, to_camel(name))
        ),
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )

    @classmethod
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:
        # APIFlask asks for validation mode, and `json_schema_mode_override` breaks nested refs.
        kwargs["mode"] = "serialization"
        return super().model_json_schema(*args, **kwargs)


class ErrorResponse(ResponseModel):
    code: str
    message: str
    fields: dict[str, str]


def build_error_body(error: ApiError, language: str) -> ErrorResponse:
    return ErrorResponse(
        code=error.code,
        message=error.message.render(language),
        fields={field: message.render(language) for field, message in error.fields.items()},
    )


def normalize_email(value: str) -> str:
    """Return the address in lower case. Accents are significant."""
    try:
        return validate_email(value, check_deliverability=False).normalized.lower()
    except EmailNotValidError as error:
        raise InvalidValueError(_("Enter a valid e-mail address.")) from error


def _validate_country_code(value: str) -> str:
    if value.upper() not in COUNTRY_CODES:
        raise InvalidValueError(_("Choose a country."))
    return value.upper()


_NUMBER_SCHEMA = WithJsonSchema({"type": "number"})
_DECIMAL_STRING_SCHEMA = WithJsonSchema({"type": "string", "pattern": r"^-?\d+(\.\d+)?$"})

# For responses.
DecimalNumber = Annotated[Decimal, PlainSerializer(float, when_used="json"), _NUMBER_SCHEMA]
DecimalString = Annotated[Decimal, _DECIMAL_STRING_SCHEMA]

# For requests.
Money = Annotated[
    Decimal,
    Field(ge=0, lt=AMOUNT_LIMIT, decimal_places=2),
    AfterValidator(round_money),
    _DECIMAL_STRING_SCHEMA,
]
PositiveMoney = Annotated[
    Decimal,
    Field(gt=0, lt=AMOUNT_LIMIT, decimal_places=2),
    AfterValidator(round_money),
    _DECIMAL_STRING_SCHEMA,
]
Tonnes = Annotated[DecimalNumber, Field(gt=0, le=10_000_000, decimal_places=3)]
EntityId = Annotated[str, Field(min_length=1, max_length=36)]
Name = Annotated[str, Field(min_length=1, max_length=120)]
LongText = Annotated[str, Field(max_length=4000)]
Email = Annotated[str, Field(max_length=254), AfterValidator(normalize_email)]
CountryCode = Annotated[str, AfterValidator(_validate_country_code)]
CalendarDate = Annotated[date, Field(ge=date(2000, 1, 1), lt=date(2100, 1, 1))]
Instant = Annotated[
    AwareDatetime,
    Field(ge=datetime(2000, 1, 1, tzinfo=UTC), lt=datetime(2100, 1, 1, tzinfo=UTC)),
]
