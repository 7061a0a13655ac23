from tests.operations.factories import build_sof_entry, record_entries, send_entries
from tests.sof.factories import build_revision, list_entries
from tests.support.client import get_json


def get_types(entries):
    return [entry["type"] for entry in entries]


def test_entries_are_listed_by_event_time(carrier, voyage_id):
    berthed = build_sof_entry("berthed", at="2027-01-05T12:00:00Z")
    record_entries(carrier, voyage_id, berthed, build_sof_entry(at="2027-01-05T08:00:00Z"))

    page = get_json(carrier.get(f"/voyages/{voyage_id}/sof-entries"))

    assert get_types(page["items"]) == ["arrived", "berthed"]


def test_time_with_an_offset_is_returned_in_utc(carrier, voyage_id):
    record_entries(carrier, voyage_id, build_sof_entry(at="2027-01-05T11:30:00+08:00"))

    assert list_entries(carrier, voyage_id)[0]["at"] == "2027-01-05T03:30:00Z"


def test_each_port_call_has_its_own_entries(carrier, voyage_id):
    discharge_entry = build_sof_entry("berthed", portCall="discharge")
    record_entries(carrier, voyage_id, build_sof_entry(), discharge_entry)

    assert get_types(list_entries(carrier, voyage_id, "discharge")) == ["berthed"]


def test_edit_before_sign_off_shows_only_the_newest(carrier, voyage_id):
    item = build_sof_entry(remark="Anchorage 3")
    record_entries(carrier, voyage_id, item, build_revision(item, remark="Anchorage 4"))

    assert [entry["remark"] for entry in list_entries(carrier, voyage_id)] == ["Anchorage 4"]


def test_two_edits_of_one_entry_leave_the_last_received(carrier, voyage_id):
    item = build_sof_entry()
    edits = [build_revision(item, remark=remark) for remark in ("Phone A", "Phone B")]
    record_entries(carrier, voyage_id, item, *edits)

    assert [entry["remark"] for entry in list_entries(carrier, voyage_id)] == ["Phone B"]


def test_withdrawal_before_sign_off_hides_the_entry(carrier, voyage_id):
    item = build_sof_entry()
    record_entries(carrier, voyage_id, item, build_revision(item, isVoid=True))

    assert list_entries(carrier, voyage_id) == []


def test_edit_of_an_unknown_entry_is_rejected(carrier, voyage_id):
    [result] = send_entries(carrier, voyage_id, build_revision(build_sof_entry()))

    assert list(result["error"]["fields"]) == ["replacesId"]


def test_edit_cannot_change_the_port_call(carrier, voyage_id):
    item = build_sof_entry()

    results = send_entries(carrier, voyage_id, item, build_revision(item, portCall="discharge"))

    assert list(results[1]["error"]["fields"]) == ["portCall"]


def test_stoppage_needs_a_reason(carrier, voyage_id):
    [result] = send_entries(carrier, voyage_id, build_sof_entry("stoppage_start"))

    assert list(result["error"]["fields"]) == ["reason"]


def test_stoppage_end_must_name_a_stoppage(carrier, voyage_id):
    arrived = build_sof_entry()
    end = build_sof_entry("stoppage_end", startEntryId=arrived["id"])

    results = send_entries(carrier, voyage_id, arrived, end)

    assert list(results[1]["error"]["fields"]) == ["startEntryId"]


def test_stoppage_end_refers_to_the_first_revision_of_its_start(carrier, voyage_id):
    start = build_sof_entry("stoppage_start", reason="weather")
    edit = build_revision(start, reason="strike")
    end = build_sof_entry("stoppage_end", startEntryId=edit["id"])
    record_entries(carrier, voyage_id, start, edit, end)

    assert list_entries(carrier, voyage_id)[-1]["startEntryId"] == start["id"]


def test_impossible_order_is_stored(carrier, voyage_id):
    record_entries(carrier, voyage_id, build_sof_entry("loading_end"), build_sof_entry("arrived"))

    assert get_types(list_entries(carrier, voyage_id)) == ["loading_end", "arrived"]
