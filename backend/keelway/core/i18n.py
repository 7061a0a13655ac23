"""Text for users, translated when its reader's language is known."""

from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from functools import cache
from pathlib import Path
from string import Formatter
from typing import Literal, get_args

from babel.dates import format_date
from babel.messages.pofile import read_po
from babel.numbers import format_currency, format_decimal
from flask import request

Language = Literal["en", "es", "id", "pt", "zh"]
LANGUAGES: tuple[Language, ...] = get_args(Language)
SOURCE_LANGUAGE: Language = "en"
CATALOG_DIRECTORY = Path(__file__).parent.parent / "translations"


@dataclass(frozen=True)
class MoneyParameter:
    amount: Decimal
    currency: str


@dataclass(frozen=True)
class Message:
    template: str
    parameters: dict[str, object]

    def render(self, language: str) -> str:
        template = _load_catalog(language).get(self.template, self.template)
        names = _list_placeholders(template)
        values = {name: _format_parameter(self.parameters[name], language) for name in names}
        for name, value in values.items():
            # The full stop of an abbreviation, as in "S.A.", also ends the sentence.
            if value.endswith("."):
                template = template.replace(f"{{{name}}}.", f"{{{name}}}")
        return template.format_map(values)


def _(template: str, /, **parameters: object) -> Message:
    """Mark `template` for translation. Decimals, dates and money are formatted by locale."""
    return Message(template, parameters)


def get_request_language() -> Language:
    best_match = request.accept_languages.best_match(LANGUAGES)
    return next((language for language in LANGUAGES if language == best_match), SOURCE_LANGUAGE)


@cache
def _list_placeholders(template: str) -> set[str]:
    return {name for _text, name, _spec, _conversion in Formatter().parse(template) if name}


def _format_parameter(value: object, language: str) -> str:
    match value:
        case Message():
            return value.render(language)
        case MoneyParameter():
            return format_currency(
                value.amount, value.currency, locale=language, currency_digits=False
            )
        case Decimal():
            return format_decimal(value, locale=language)
        case date():
            return format_date(value, locale=language)
        case _:
            return str(value)


@cache
def _load_catalog(language: str) -> dict[str, str]:
    path = CATALOG_DIRECTORY / f"{language}.po"
    if not path.exists():
        return {}
    with path.open("rb") as file:
        entries = read_po(file)
    # The entry with an empty id is the file's header.
    return {str(entry.id): str(entry.string) for entry in entries if entry.id and entry.string}
