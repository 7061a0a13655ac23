import pytest

from tests.fleet.factories import build_vessel_body, create_vessel
from tests.organizations.factories import create_admin, create_member
from tests.support.application import record_statements
from tests.support.client import get_error, get_json
from tests.support.concurrency import run_in_parallel

WINDOW = {"fromDate": "2090-02-01", "toDate": "2090-02-10", "openPort": "NLRTM"}


def list_names(client, **query):
    return [vessel["name"] for vessel in get_json(client.get("/vessels", **query))["items"]]


def test_create_vessel_stores_every_field(owner):
    fields = {"loa": 180.5, "beam": 30, "draft": 10.45, "builtYear": 2016, "flag": "MT"}
    created = create_vessel(owner, imo="IMO 9074729", availability=[WINDOW], **fields)

    vessel = get_json(owner.get(f"/vessels/{created['id']}"))

    assert vessel.items() >= (fields | {"imo": "9074729", "dwt": 38200, "listed": False}).items()
    assert vessel["availability"][0].items() >= WINDOW.items()
    assert vessel["availability"][0]["openPortDetails"]["name"] == "Rotterdam"


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"name": " "}, "name"),
        ({"dwt": 0}, "dwt"),
        ({"loa": 1800}, "loa"),
        ({"flag": "XX"}, "flag"),
        ({"availability": [WINDOW | {"toDate": "2090-01-31"}]}, "availability.0.toDate"),
        ({"availability": [WINDOW | {"openPort": "ZZZZZ"}]}, "availability.0.openPort"),
    ],
)
def test_create_vessel_names_the_invalid_field(owner, overrides, field):
    response = owner.post("/vessels", build_vessel_body(**overrides))

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_create_vessel_rejects_a_wrong_check_digit(owner):
    response = owner.post("/vessels", build_vessel_body(imo="9074728"))

    assert response.json["fields"] == {"imo": "Invalid IMO number"}


def test_parallel_requests_with_one_imo_create_one_vessel(owner):
    body = build_vessel_body()

    responses = run_in_parallel([lambda: owner.post("/vessels", body)] * 5)

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422, 422]


def test_two_organizations_can_have_the_same_imo(owner):
    imo = create_vessel(owner)["imo"]

    assert create_vessel(create_admin(), imo=imo)["imo"] == imo


def test_patch_changes_only_the_given_fields(owner):
    vessel = create_vessel(owner, loa=180, flag="MT", availability=[WINDOW])

    updated = get_json(owner.patch(f"/vessels/{vessel['id']}", {"name": "Tern", "flag": None}))

    assert updated == vessel | {"name": "Tern", "flag": None}


def test_patch_rejects_null_for_a_required_field(owner):
    vessel = create_vessel(owner)

    assert owner.patch(f"/vessels/{vessel['id']}", {"dwt": None}).status_code == 422


def test_patch_rejects_the_imo_of_another_vessel(owner):
    first, second = create_vessel(owner), create_vessel(owner)

    response = owner.patch(f"/vessels/{second['id']}", {"imo": first["imo"]})

    assert get_error(response) == (422, "duplicate_imo")


def test_list_pages_by_name(owner):
    for name in ("Cormorant", "albatross", "Bittern"):
        create_vessel(owner, name=name)

    first_page = get_json(owner.get("/vessels", limit=2))

    assert [vessel["name"] for vessel in first_page["items"]] == ["albatross", "Bittern"]
    assert list_names(owner, cursor=first_page["nextCursor"]) == ["Cormorant"]


@pytest.mark.parametrize("query", ["luis", "IMO 90747", "100%"])
def test_list_searches_name_and_imo(owner, query):
    create_vessel(owner, name="São Luís 100%", imo="9074729")
    create_vessel(owner, name="Tern 1000")

    assert list_names(owner, query=query) == ["São Luís 100%"]


def test_list_takes_two_statements(owner):
    for _ in range(3):
        create_vessel(owner, availability=[WINDOW])

    with record_statements() as statements:
        list_names(owner)

    assert len(statements) == 2


def test_list_omits_other_organizations(owner):
    create_vessel(create_admin(), listed=True)

    assert list_names(owner) == []


def test_viewer_has_no_allowed_actions(owner):
    vessel = create_vessel(owner)

    response = create_member(owner, "viewer").get(f"/vessels/{vessel['id']}")

    assert get_json(response)["allowedActions"] == []


def test_archived_vessel_leaves_the_list_and_stays_readable(owner):
    vessel = create_vessel(owner)

    get_json(owner.post(f"/vessels/{vessel['id']}/archive"))

    assert list_names(owner) == []
    assert get_json(owner.get(f"/vessels/{vessel['id']}"))["isArchived"] is True


def test_archived_vessel_cannot_be_edited(owner):
    vessel = create_vessel(owner)
    get_json(owner.post(f"/vessels/{vessel['id']}/archive"))

    response = owner.patch(f"/vessels/{vessel['id']}", {"name": "Tern"})

    assert get_error(response) == (409, "vessel_archived")


def test_adding_an_archived_imo_restores_the_vessel(owner):
    vessel = create_vessel(owner)
    get_json(owner.post(f"/vessels/{vessel['id']}/archive"))

    restored = create_vessel(owner, imo=vessel["imo"], name="Tern")

    assert restored == vessel | {"name": "Tern"}
