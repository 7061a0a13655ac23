from zoneinfo import available_timezones

import pytest

from keelway.core.schemas import COUNTRY_CODES
from keelway.ports.catalog import find_ports_within, get_port, load_ports
from keelway.ports.distance import calculate_great_circle_nm
from tests.organizations.factories import create_user
from tests.support.client import get_json


def test_catalog_has_at_least_3500_ports():
    assert len(load_ports()) >= 3500


def test_every_port_has_an_iana_time_zone():
    assert {port.time_zone for port in load_ports().values()} <= available_timezones()


def test_every_port_has_a_known_country():
    assert {port.country for port in load_ports().values()} <= COUNTRY_CODES


def test_every_port_has_valid_coordinates():
    assert all(abs(port.lat) < 90 and abs(port.lon) <= 180 for port in load_ports().values())


def test_country_code_na_is_namibia():
    port = get_port("NAWVB")

    assert (port.country, port.time_zone) == ("NA", "Africa/Windhoek")


@pytest.mark.parametrize(
    ("code", "name", "position", "time_zone"),
    [
        ("BRPNG", "Paranaguá", (-25.5, -48.5), "America/Sao_Paulo"),
        ("CASJF", "St. John's", (47.6, -52.7), "America/St_Johns"),
        ("CNQIN", "Qingdao", (36.1, 120.3), "Asia/Shanghai"),
        ("CNSHG", "Shanghai", (31.4, 121.5), "Asia/Shanghai"),
        ("KRKAN", "Gwangyang", (34.9, 127.7), "Asia/Seoul"),
        ("USPWM", "Portland, Maine", (43.7, -70.2), "America/New_York"),
        ("VNHPH", "Haiphong", (20.9, 106.7), "Asia/Ho_Chi_Minh"),
    ],
)
def test_port_is_right_where_its_sources_disagree(code, name, position, time_zone):
    port = get_port(code)

    assert (port.name, port.time_zone) == (name, time_zone)
    assert calculate_great_circle_nm(port.position, position) < 10


def test_port_is_read_by_its_code():
    assert get_json(create_user().get("/ports/BRSSZ"))["name"] == "Santos"


def test_unknown_code_is_not_found():
    assert create_user().get("/ports/ZZZZZ").status_code == 404


def test_ports_within_a_radius_start_with_the_center_and_exclude_distant_ports():
    codes = [port.code for port in find_ports_within("NLRTM", 100)]

    assert codes[0] == "NLRTM"
    assert "BEANR" in codes
    assert "DEHAM" not in codes
