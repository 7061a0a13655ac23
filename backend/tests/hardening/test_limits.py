"""Limits just inside and just outside. The features' own tests cover the remaining boundaries."""

import json

import pytest
from PIL import Image

from tests.documents.factories import encode_image, send_upload
from tests.enquiries.factories import create_enquiry
from tests.fleet.factories import create_vessel, generate_imo
from tests.organizations.factories import create_admin
from tests.planning.test_plans import get_plan, put_plan
from tests.support.client import get_json
from tests.vessel_imports.factories import HEADER, preview_rows
from tests.voyages.factories import create_published_voyage


def assert_refusal(response, status_code, limit_text):
    assert (response.status_code, limit_text in response.text) == (status_code, True)


def test_json_body_is_limited_to_1_mb():
    admin = create_admin()

    def send_body(size_bytes):
        data = json.dumps({"displayName": "Ana"}).ljust(size_bytes)
        return admin.send_request("PATCH", "/me", data=data, content_type="application/json")

    assert get_json(send_body(2**20))["displayName"] == "Ana"
    assert_refusal(send_body(2**20 + 1), 413, "1 MB")


def test_page_is_limited_to_100_rows():
    admin = create_admin()
    for _index in range(101):
        create_vessel(admin)

    assert len(get_json(admin.get("/vessels", limit=100))["items"]) == 100
    assert_refusal(admin.get("/vessels", limit=101), 422, "100")


def test_text_is_limited_to_4000_characters_of_any_width():
    enquiry = create_enquiry()
    text = "🚢" * 4000

    assert get_json(enquiry.post_message(enquiry.shipper, text))["text"] == text
    assert_refusal(enquiry.post_message(enquiry.shipper, "x" * 4001), 422, "4000")


def test_plan_is_limited_to_20_legs_of_500_waypoints():
    carrier = create_admin()
    voyage_id = create_published_voyage(carrier, loadPort="BEANR", dischargePort="NLRTM")["id"]
    plan = get_plan(carrier, voyage_id)
    ports = {code: get_json(carrier.get(f"/ports/{code}")) for code in ("BEANR", "NLRTM", "DEHAM")}

    def build_leg(from_port, to_port, waypoint_count=500):
        start, end = ports[from_port], ports[to_port]
        waypoints = [
            [start[axis] + (end[axis] - start[axis]) * index / 499 for axis in ("lat", "lon")]
            for index in range(waypoint_count)
        ]
        return {"fromPort": from_port, "toPort": to_port, "waypoints": waypoints}

    round_trip = [build_leg("BEANR", "DEHAM"), build_leg("DEHAM", "BEANR")]
    legs = [*round_trip * 9, round_trip[0], build_leg("DEHAM", "NLRTM")]
    too_many_legs = [*round_trip * 10, build_leg("BEANR", "NLRTM")]
    too_many_waypoints = [build_leg("BEANR", "NLRTM", 501)]

    assert_refusal(put_plan(carrier, voyage_id, plan, legs=too_many_legs), 422, "20 items")
    assert_refusal(put_plan(carrier, voyage_id, plan, legs=too_many_waypoints), 422, "500 items")
    saved_plan = get_json(put_plan(carrier, voyage_id, plan, legs=legs))
    assert [len(leg["waypoints"]) for leg in saved_plan["legs"]] == [500] * 20


def test_spreadsheet_of_5000_rows_is_read():
    rows = [f"Tern {index},{generate_imo()},bulk,8000" for index in range(5000)]

    assert len(preview_rows(create_admin(), "\n".join([HEADER, *rows]))) == 5000


@pytest.mark.parametrize("image_format", ["PNG", "JPEG"])
def test_image_of_100_megapixels_is_stored(image_format):
    content = encode_image(Image.new("L", (10_000, 10_000)), image_format)

    assert get_json(send_upload(create_admin(), content))["previewError"] is None
