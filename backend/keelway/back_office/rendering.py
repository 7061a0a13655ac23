"""Paging and formats for the pages, which are in English and use UTC."""

from datetime import datetime
from decimal import Decimal

from babel import Locale
from babel.numbers import format_currency
from flask import Response, request
from flask_wtf import FlaskForm

from keelway.core.html_pages import render_page
from keelway.core.i18n import SOURCE_LANGUAGE
from keelway.core.pagination import AnySelect, PageQuery, Rows, SortColumn, fetch_page
from keelway.ports.catalog import get_port


def get_page_query() -> PageQuery:
    # `fetch_page` refuses a malformed cursor.
    return PageQuery.model_construct(cursor=request.args.get("cursor"))


def fetch_oldest_first(statement: AnySelect, id_column: SortColumn) -> tuple[Rows, str | None]:
    return fetch_page(statement, get_page_query(), id_column, is_descending=False)


def render_form_page(template: str, form: FlaskForm, **context: object) -> Response:
    return render_page(template, 422 if form.errors else 200, form=form, **context)


def format_money(amount: Decimal, currency: str) -> str:
    return format_currency(amount, currency, locale=SOURCE_LANGUAGE, currency_digits=False)


def format_instant(instant: datetime) -> str:
    return f"{instant.day} {instant:%b %Y, %H:%M} UTC"


def format_country(code: str) -> str:
    return str(Locale(SOURCE_LANGUAGE).territories[code])


def format_port(code: str) -> str:
    return get_port(code).name


def format_enum(value: str) -> str:
    return value.replace("_", " ").capitalize()
