import pytest

from keelway.core.i18n import LANGUAGES
from keelway.core.shipping import VesselType
from keelway.vessel_imports.names import TYPE_LABELS, find_vessel_type
from tests.fleet.factories import build_holds, create_vessel
from tests.organizations.factories import create_admin
from tests.support.client import get_json
from tests.vessel_imports.factories import upload_file


def export_vessels(client, language):
    return client.send_request("GET", "/exports/vessels", {"Accept-Language": language})


def list_particulars(client):
    def remove_ids(record):
        return {name: value for name, value in record.items() if name not in ("id", "orgId")}

    return [
        remove_ids(vessel)
        | {name: list(map(remove_ids, vessel[name])) for name in ("holds", "availability")}
        | {"organization": None}
        for vessel in get_json(client.get("/vessels"))["items"]
    ]


def test_export_escapes_a_name_that_is_a_formula():
    owner = create_admin()
    create_vessel(owner, name="=SUM(A1)")

    assert '"\'=SUM(A1)"' in owner.get("/exports/vessels").text


def test_export_omits_other_organizations():
    create_vessel(create_admin(), listed=True)

    assert len(create_admin().get("/exports/vessels").text.splitlines()) == 1


@pytest.mark.parametrize("language", LANGUAGES)
def test_exported_fleet_imports_unchanged(language):
    source, destination = create_admin(), create_admin()
    window = {"fromDate": "2090-02-01", "toDate": "2090-02-10", "openPort": "NLRTM"}
    create_vessel(source, name='=São "Luís"; 海', type="tug_barge", dwt=812.125, flag="NA")
    create_vessel(
        source,
        loa=180,
        beam=30.25,
        draft=10.5,
        builtYear=2016,
        holds=build_holds(700.5, 7800),
        availability=[window, window | {"fromDate": "2090-02-05"}],
    )

    get_json(upload_file(destination, export_vessels(source, language).data, language))

    assert list_particulars(destination) == list_particulars(source)


def test_export_is_in_the_request_language():
    owner = create_admin()
    create_vessel(owner, type="bulk")

    header, row = export_vessels(owner, "es").text.splitlines()

    assert '"Calado (m)"' in header
    assert '"Granelero"' in row


@pytest.mark.parametrize("language", LANGUAGES)
def test_every_exported_type_name_is_recognized(language):
    names = [TYPE_LABELS[vessel_type].render(language) for vessel_type in VesselType]

    assert list(map(find_vessel_type, names)) == list(VesselType)
