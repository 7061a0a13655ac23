import pytest
from pydantic import ValidationError

from keelway.voyages.laytime_terms import LaytimeTerms
from tests.organizations.factories import create_admin
from tests.support.client import get_json
from tests.voyages.factories import build_laytime_terms, create_draft_voyage

FULL_TERMS = {
    "demurragePerDay": "14000.00",
    "despatchPerDay": "7000.00",
    "despatchBasis": "all_time_saved",
    "isReversible": True,
    "load": {"rateTPerDay": 8000, "turnTimeHours": 12, "unlessSoonerCommenced": True},
    "discharge": {
        "allowedHours": 72.5,
        "commencement": "noon_rule",
        "nextDayStart": "06:00",
        "unlessUsed": True,
        "exceptedWindow": {"from": "Sat 12:00", "to": "Mon 06:00"},
        "holidays": ["2027-05-01"],
    },
    "stoppageOverrides": [{"reason": "weather", "laytimePct": 50, "demurragePct": 50}],
}


def test_terms_survive_storage_and_can_be_sent_back():
    carrier = create_admin()
    path = f"/voyages/{create_draft_voyage(carrier, laytimeTerms=FULL_TERMS)['id']}"

    stored = get_json(carrier.get(path))["laytimeTerms"]

    assert stored["discharge"].items() >= FULL_TERMS["discharge"].items()
    assert LaytimeTerms.model_validate(stored) == LaytimeTerms.model_validate(FULL_TERMS)


@pytest.mark.parametrize(
    ("laytime_terms", "expected_rate"), [(FULL_TERMS, "14000.00"), (None, None)]
)
def test_patch_replaces_the_terms(laytime_terms, expected_rate):
    carrier = create_admin()
    voyage = create_draft_voyage(carrier, laytimeTerms=build_laytime_terms(demurragePerDay="1"))
    path = f"/voyages/{voyage['id']}"

    carrier.patch(path, {"laytimeTerms": laytime_terms})

    stored = get_json(carrier.get(path))["laytimeTerms"]
    assert (stored and stored["demurragePerDay"]) == expected_rate


@pytest.mark.parametrize(
    "port_terms",
    [
        {"allowedHours": None},
        {"rateTPerDay": 8000},
        {"allowedHours": None, "rateTPerDay": 0},
        {"allowedHours": -1},
        {"nextDayStart": "24:00"},
        {"exceptedWindow": {"from": "Saturday 12:00", "to": "Mon 06:00"}},
        {"exceptedWindow": {"from": "Sat 12:00", "to": "Sat 12:00"}},
        {"holidays": ["2027-02-30"]},
        {"holidays": ["2027-05-01"] * 101},
        {"turnTimeHour": 6},
    ],
)
def test_invalid_port_terms_are_rejected(port_terms):
    with pytest.raises(ValidationError, match="load"):
        LaytimeTerms.model_validate(build_laytime_terms(load={"allowedHours": 72} | port_terms))


@pytest.mark.parametrize(
    "overrides",
    [[{"reason": "weather", "laytimePct": 101}], [{"reason": "fog"}], [{"reason": "idle"}] * 2],
)
def test_invalid_stoppage_overrides_are_rejected(overrides):
    with pytest.raises(ValidationError, match="stoppageOverrides"):
        LaytimeTerms.model_validate(build_laytime_terms(stoppageOverrides=overrides))
