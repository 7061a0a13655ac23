import pytest

from tests.operations.factories import build_sof_entry, record_entries
from tests.organizations.factories import create_admin, create_member
from tests.sof.factories import SIGNATURE, build_revision, list_entries, send_sign_off, sign_off
from tests.support.client import get_json
from tests.support.concurrency import run_in_parallel


@pytest.fixture
def item(carrier, voyage_id):
    item = build_sof_entry()
    record_entries(carrier, voyage_id, item)
    return item


def test_sign_off_stores_signer_and_signature(carrier, voyage_id, item):
    operator = create_member(carrier, "operator")
    get_json(operator.patch("/me", {"displayName": "Ravi Menon"}))

    stored = sign_off(operator, voyage_id)["load"]["signOff"]

    assert (stored["signerName"], stored["signature"]) == ("Ravi Menon", SIGNATURE)


def test_sign_off_locks_only_its_port_call(carrier, voyage_id, item):
    record_entries(carrier, voyage_id, build_sof_entry(portCall="discharge"))

    sof = sign_off(carrier, voyage_id)

    assert [sof[name]["entries"][0]["signedOff"] for name in ("load", "discharge")] == [True, False]


def test_sign_off_fails_for_an_entry_that_the_signer_has_not_seen(carrier, voyage_id, item):
    record_entries(carrier, voyage_id, build_sof_entry("berthed"))

    assert send_sign_off(carrier, voyage_id, [item]).json["code"] == "sof_changed"


def test_sign_off_fails_after_an_unseen_edit(carrier, voyage_id, item):
    record_entries(carrier, voyage_id, build_revision(item, remark="Edited"))

    assert send_sign_off(carrier, voyage_id, [item]).json["code"] == "sof_changed"


def test_sign_off_fails_for_an_unsent_entry(carrier, voyage_id, item):
    response = send_sign_off(carrier, voyage_id, [item, build_sof_entry("berthed")])

    assert response.json["code"] == "sof_changed"


def test_empty_statement_cannot_be_signed_off(carrier, voyage_id):
    assert send_sign_off(carrier, voyage_id, []).json["code"] == "sof_empty"


def test_parallel_sign_offs_store_one(carrier, voyage_id, item):
    responses = run_in_parallel([lambda: send_sign_off(carrier, voyage_id, [item])] * 4)

    assert sorted(response.status_code for response in responses) == [201, 409, 409, 409]


def test_other_organization_cannot_sign_off(voyage_id, item):
    assert send_sign_off(create_admin(), voyage_id, [item]).status_code == 404


@pytest.mark.parametrize(
    "signature",
    [
        [],
        [[[5, 5]] * 10],
        [[*SIGNATURE[0], [1001, 0]]],
        [[*SIGNATURE[0], [1, 2, 3]]],
        SIGNATURE * 401,
        "data:image/png;base64,AAAA",
    ],
    ids=["empty", "dot", "out of range", "three coordinates", "too many points", "text"],
)
def test_invalid_signature_is_rejected(carrier, voyage_id, item, signature):
    assert send_sign_off(carrier, voyage_id, [item], signature=signature).status_code == 422


def test_correction_is_listed_beside_the_signed_entry(carrier, voyage_id, item):
    sign_off(carrier, voyage_id)
    record_entries(carrier, voyage_id, build_revision(item, remark="Per the pilot’s log"))

    signed, correction = list_entries(carrier, voyage_id)

    assert (signed["signedOff"], signed["isReplaced"], signed["remark"]) == (True, True, "")
    assert (correction["isCorrection"], correction["replacesId"]) == (True, item["id"])


def test_withdrawal_after_sign_off_keeps_both_visible(carrier, voyage_id, item):
    sign_off(carrier, voyage_id)
    record_entries(carrier, voyage_id, build_revision(item, isVoid=True, remark="Duplicate"))

    assert [entry["isVoid"] for entry in list_entries(carrier, voyage_id)] == [False, True]


def test_late_entry_becomes_a_correction_with_a_remark(carrier, voyage_id, item):
    sign_off(carrier, voyage_id)
    record_entries(carrier, voyage_id, build_sof_entry("berthed"))

    entry = list_entries(carrier, voyage_id)[-1]

    assert (entry["isCorrection"], entry["remark"]) == (True, "Received after sign-off.")
