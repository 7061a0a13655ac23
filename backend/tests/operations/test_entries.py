import pytest

from tests.operations.factories import build_position, build_sof_entry, send_entries
from tests.organizations.factories import create_admin
from tests.support.concurrency import run_in_parallel
from tests.voyages.factories import create_draft_voyage, create_published_voyage


def get_statuses(results):
    return [result["status"] for result in results]


def test_replayed_batch_is_reported_as_duplicates(carrier, voyage_id):
    items = [build_sof_entry(), build_position()]
    send_entries(carrier, voyage_id, *items)

    assert get_statuses(send_entries(carrier, voyage_id, *items)) == ["duplicate", "duplicate"]


def test_item_repeated_within_a_batch_is_stored_once(carrier, voyage_id):
    item = build_position()

    assert get_statuses(send_entries(carrier, voyage_id, item, item)) == ["created", "duplicate"]


def test_item_sent_in_parallel_is_stored_once(carrier, voyage_id):
    item = build_sof_entry("sailed")

    results = run_in_parallel([lambda: send_entries(carrier, voyage_id, item)[0]] * 5)

    assert sorted(get_statuses(results)) == ["created"] + ["duplicate"] * 4


def test_invalid_item_does_not_block_the_next(carrier, voyage_id):
    results = send_entries(carrier, voyage_id, build_position(lat=91), build_position())

    assert get_statuses(results) == ["rejected", "created"]


def test_rejection_names_the_field(carrier, voyage_id):
    [result] = send_entries(carrier, voyage_id, build_position(lat=91))

    assert list(result["error"]["fields"]) == ["lat"]


def test_id_of_another_voyage_is_rejected(carrier, voyage_id):
    item = build_position()
    send_entries(carrier, create_published_voyage(carrier)["id"], item)

    assert get_statuses(send_entries(carrier, voyage_id, item)) == ["rejected"]


def test_draft_takes_no_entries(carrier):
    [result] = send_entries(carrier, create_draft_voyage(carrier)["id"], build_sof_entry())

    assert result["error"]["code"] == "voyage_not_open"


@pytest.mark.parametrize(("item_count", "status_code"), [(500, 200), (501, 422)])
def test_batch_limit_is_500(carrier, voyage_id, item_count, status_code):
    items = [build_position() for _ in range(item_count)]

    response = carrier.post(f"/voyages/{voyage_id}/entries", {"items": items})

    assert response.status_code == status_code


def test_other_organization_cannot_add_entries(voyage_id):
    response = create_admin().post(f"/voyages/{voyage_id}/entries", {"items": []})

    assert response.status_code == 404
