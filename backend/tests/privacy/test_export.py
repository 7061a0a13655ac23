from tests.organizations.factories import create_user
from tests.privacy.factories import create_named_user
from tests.support.client import get_json
from tests.support.populated import create_populated_organization


def test_export_holds_the_profile_and_every_kind_of_record():
    admin = create_populated_organization(create_named_user()).admin

    export = get_json(admin.get("/me/export"))

    records = export["records"]
    assert export["profile"]["displayName"] == "Zoë Quintero"
    assert [name for name in records if not records[name]] == ["invitations", "reviewerDecisions"]
    assert records["memberships"][0]["organizationName"] == "Heron Bulk Lines"
    assert [payment["amount"] for payment in records["payments"]] == ["5000.00", "600.00"]
    assert records["positions"][0]["reportedAt"].endswith("Z")


def test_export_omits_other_users_records():
    create_populated_organization()

    records = get_json(create_user().get("/me/export"))["records"]

    assert {name: len(rows) for name, rows in records.items() if rows} == {"devices": 1}
