from tests.organizations.factories import create_user
from tests.support.client import get_json


def list_devices(user):
    return get_json(user.get("/me/devices"))["items"]


def test_list_marks_the_current_device():
    phone = create_user()
    create_user(phone.email)
    create_user()

    assert [device["isCurrent"] for device in list_devices(phone)] == [False, True]


def test_removing_a_device_revokes_its_session():
    phone = create_user()
    tablet = create_user(phone.email)

    phone.delete(f"/me/devices/{list_devices(phone)[0]['id']}")

    assert (phone.get("/me").status_code, tablet.get("/me").status_code) == (200, 401)


def test_another_user_cannot_remove_a_device():
    [device] = list_devices(create_user())

    assert create_user().delete(f"/me/devices/{device['id']}").status_code == 404
