from keelway.verification.submissions import find_current_submission
from tests.documents.factories import create_company_document
from tests.organizations.factories import create_admin
from tests.support.application import call_service
from tests.support.client import get_json

DETAILS = {"legalName": "Newwake Shipping Ltd", "registrationNumber": "HE 412907"}


def submit_verification(admin, **overrides):
    return get_json(admin.post("/verification", DETAILS | overrides))


def create_pending_admin(name="Newwake Shipping", **overrides):
    """Return the admin of an organization that is under review, with one document."""
    admin = create_admin(name, is_verified=False)
    create_company_document(admin)
    submit_verification(admin, **overrides)
    return admin


def get_verification(client):
    return get_json(client.get("/verification"))


def get_submission_id(admin):
    return call_service(find_current_submission, admin.org_id).id
