import pytest

from keelway.ports.search import search_ports
from tests.organizations.factories import create_user
from tests.support.client import get_json


@pytest.mark.parametrize(
    ("query", "expected_code"),
    [
        ("NLRTM", "NLRTM"),
        ("nl rtm", "NLRTM"),
        ("ROTTERDAM", "NLRTM"),
        ("Chittagong", "BDCGP"),
        ("Chattogram", "BDCGP"),
        ("Busan", "KRPUS"),
        ("Pusan", "KRPUS"),
        ("Antwerp", "BEANR"),
        ("Antwerpen", "BEANR"),
        ("paranagua", "BRPNG"),
        ("Sántos", "BRSSZ"),
        ("kobenhavn", "DKCPH"),
        ("izmir", "TRIZM"),
        ("St. Petersburg", "RULED"),
        ("sept iles", "CASEI"),
        ("hedland", "AUPHE"),
        ("CNSHA", "CNSHG"),
    ],
)
def test_search_ranks_the_expected_port_first(query, expected_code):
    assert search_ports(query)[0].code == expected_code


@pytest.mark.parametrize(
    ("query", "expected_code"), [("rot", "NLRTM"), ("newcastle", "AUNTL"), ("lagos", "NGLOS")]
)
def test_major_port_precedes_minor_matches(query, expected_code):
    first, *others = search_ports(query)

    assert first.code == expected_code
    assert others


def test_empty_query_lists_only_major_ports():
    assert {port.size_rank for port in search_ports("")} == {0}


@pytest.mark.parametrize("query", ["%", "|", ".*", "qqqqqq"])
def test_query_without_a_match_returns_nothing(query):
    assert search_ports(query) == ()


def test_response_has_country_position_and_time_zone():
    item = get_json(create_user().get("/ports", query="rotterdam"))["items"][0]

    assert item == {
        "code": "NLRTM",
        "name": "Rotterdam",
        "country": "NL",
        "lat": pytest.approx(51.9, abs=0.2),
        "lon": pytest.approx(4.3, abs=0.3),
        "timeZone": "Europe/Amsterdam",
    }


def test_cursor_pages_through_every_match_once():
    user = create_user()
    codes, cursor = [], ""
    while cursor is not None:
        page = get_json(user.get("/ports", query="santa", limit=7, cursor=cursor))
        codes += [item["code"] for item in page["items"]]
        cursor = page["nextCursor"]

    assert codes == [port.code for port in search_ports("santa")]


@pytest.mark.parametrize("query", [{"query": "a" * 101}, {"cursor": "-1"}])
def test_invalid_parameter_is_refused(query):
    response = create_user().get("/ports", **query)

    assert (response.status_code, set(response.json["fields"])) == (422, set(query))
