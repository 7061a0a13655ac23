import re
from html import escape

from keelway.core import i18n
from tests.notifications.test_notifications import list_notifications, notify_traders
from tests.organizations.factories import create_admin, create_user
from tests.support.application import get_app
from tests.support.client import get_json
from tests.support.push import push_sender


def update_preference(user, category, **channels):
    body = {"category": category, **channels}
    return get_json(user.patch("/me/notification-preferences", body))["items"]


def test_default_is_push_without_email(mailbox):
    notify_traders(create_admin())

    assert (len(push_sender.messages), len(mailbox.messages)) == (1, 0)


def test_notification_without_push_is_listed_as_silent():
    admin = create_admin()
    update_preference(admin, "booking", isPushEnabled=False)

    notify_traders(admin)

    assert push_sender.messages == []
    assert [item["isSilent"] for item in list_notifications(admin)] == [True]


def test_preference_applies_to_its_category_only():
    admin = create_admin()
    update_preference(admin, "payment", isPushEnabled=False)

    notify_traders(admin)

    assert len(push_sender.messages) == 1


def test_email_is_in_the_language_of_its_recipient(mailbox, monkeypatch):
    catalogs = {"es": {"Booking confirmed": "Reserva confirmada"}}
    monkeypatch.setattr(i18n, "_load_catalog", lambda language: catalogs.get(language, {}))
    admin = create_admin(user=create_user(language="es"))
    update_preference(admin, "booking", isEmailEnabled=True)

    notify_traders(admin)

    assert [message.subject for message in mailbox.messages] == ["Reserva confirmada"]


def test_email_links_to_a_page_that_opens_the_record(mailbox):
    admin = create_admin()
    update_preference(admin, "booking", isEmailEnabled=True)
    notify_traders(admin)
    [path] = re.findall(r"https://keelway.example(\S+)", mailbox.messages[0].text)

    page = get_app().test_client().get(path)

    assert f'href="{escape(push_sender.messages[0].deep_link)}"' in page.text


def test_changing_one_channel_keeps_the_other():
    user = create_user()
    update_preference(user, "booking", isPushEnabled=False)

    [booking, *_others] = update_preference(user, "booking", isEmailEnabled=True)

    assert booking == {"category": "booking", "isPushEnabled": False, "isEmailEnabled": True}
