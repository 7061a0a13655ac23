import ast
from string import Formatter

import pytest

from keelway.core.i18n import Message, _
from scripts.update_translations import (
    SOURCE_DIRECTORY,
    TARGET_LANGUAGES,
    extract_template,
    read_catalog,
)
from tests.bookings.factories import create_booking
from tests.notifications.test_notifications import list_notifications, notify_traders
from tests.organizations.factories import create_admin, create_user
from tests.reports.factories import extract_pages
from tests.support.client import Client


@pytest.fixture(scope="module")
def source_ids():
    return {message.id for message in extract_template() if message.id}


@pytest.fixture(scope="module", params=TARGET_LANGUAGES)
def messages(request):
    return [message for message in read_catalog(request.param) if message.id]


def get_placeholders(text):
    return {field[1:] for field in Formatter().parse(text) if field[1] is not None}


def test_every_marked_template_is_an_extracted_literal(source_ids):
    templates = {
        node.args[0].value if isinstance(node.args[0], ast.Constant) else ast.unparse(node)
        for path in SOURCE_DIRECTORY.rglob("*.py")
        for node in ast.walk(ast.parse(path.read_bytes()))
        if isinstance(node, ast.Call) and getattr(node.func, "id", None) == "_"
    }

    assert templates == source_ids


def test_no_message_is_missing(messages, source_ids):
    assert source_ids - {message.id for message in messages if message.string} == set()


def test_no_message_is_obsolete(messages, source_ids):
    assert {message.id for message in messages} - source_ids == set()


def test_no_message_is_fuzzy(messages):
    assert [message.id for message in messages if message.fuzzy] == []


def test_translations_keep_the_placeholders(messages):
    mismatched_ids = [
        message.id
        for message in messages
        if get_placeholders(message.string) != get_placeholders(message.id)
    ]

    assert mismatched_ids == []


@pytest.mark.parametrize("language", TARGET_LANGUAGES)
def test_empty_message_stays_empty(language):
    assert Message("", {}).render(language) == ""


@pytest.mark.parametrize(
    ("language_tag", "expected"),
    [("pt-BR", "Entre novamente."), ("zh", "请重新登录。"), ("de", "Please sign in again.")],
)
def test_error_is_in_the_request_language(language_tag, expected):
    response = Client().send_request("GET", "/me", {"Accept-Language": language_tag})

    assert response.json["message"] == expected


def test_notification_is_in_the_language_of_its_recipient():
    admin = create_admin(user=create_user(language="id"))

    notify_traders(admin)

    assert [item["title"] for item in list_notifications(admin)] == ["Pemesanan dikonfirmasi"]


def test_sign_in_mail_is_in_the_request_language(mailbox):
    body = {"email": "ana@granaria.example"}

    Client().post("/auth/codes", body, headers={"Accept-Language": "es"})

    assert mailbox.messages[0].subject.endswith("es tu código de Keelway")


def test_pdf_is_in_the_request_language():
    booking = create_booking("confirmed")
    path = f"/bookings/{booking.id}/confirmation.pdf"

    response = booking.shipper.send_request("GET", path, {"Accept-Language": "zh"})

    assert "订舱确认书" in extract_pages(response.data)[0]


@pytest.mark.parametrize("language", ["en", "es", "id", "pt"])
@pytest.mark.parametrize("organization", ["Granaria S.A.", "Granaria S.A"])
def test_sentence_ends_with_one_full_stop(organization, language):
    message = _("{name} left {organization}.", name="Ana Jr.", organization=organization)

    text = message.render(language)

    assert text.startswith("Ana Jr. ")
    assert text.endswith(" Granaria S.A.")
