"""Routes that only the development entry point has."""

from dataclasses import asdict
from datetime import timedelta

from apiflask import APIBlueprint
from flask import render_template, request
from pydantic import Field

from dev.clock import clock
from dev.demo.logins import DEMO_LOGINS
from dev.mailbox import mailbox
from dev.verification import verify_organization
from keelway.accounts.access import allow_anonymous
from keelway.accounts.schemas import SessionResponse, SignInCodeRequest
from keelway.accounts.sessions import create_session
from keelway.accounts.users import get_or_create_user
from keelway.core.i18n import SOURCE_LANGUAGE
from keelway.core.schemas import RequestModel
from keelway.organizations.models import Organization
from keelway.organizations.schemas import OrganizationResponse

blueprint = APIBlueprint(
    "dev", __name__, url_prefix="/dev", template_folder="templates", enable_openapi=False
)


class ClockRequest(RequestModel):
    advance_seconds: float = Field(ge=0, le=timedelta(days=3650).total_seconds())


@blueprint.get("/")
def show_mailbox_page() -> str:
    return render_template("mailbox.html", messages=mailbox.list_messages(), logins=DEMO_LOGINS)


@blueprint.get("/mailbox")
def list_mailbox_messages() -> dict[str, object]:
    recipient = request.args.get("email", type=str.lower)
    return {"items": [asdict(message) for message in mailbox.list_messages(recipient)]}


@blueprint.get("/logins")
def list_demo_logins() -> dict[str, object]:
    items = [
        {"email": login.email, "name": login.display_name, "description": login.description}
        for login in DEMO_LOGINS
    ]
    return {"items": items}


@blueprint.post("/sessions")
@blueprint.input(SignInCodeRequest, arg_name="body")
@blueprint.output(SessionResponse, 201)
def sign_in_without_code(body: SignInCodeRequest) -> SessionResponse:
    return create_session(get_or_create_user(body.email, SOURCE_LANGUAGE))


@blueprint.post("/organizations/<org_id>/verify")
@allow_anonymous
@blueprint.output(OrganizationResponse)
def approve_verification(org_id: str) -> Organization:
    return verify_organization(org_id)


@blueprint.post("/clock")
@blueprint.input(ClockRequest, arg_name="body")
def advance_clock(body: ClockRequest) -> dict[str, str]:
    clock.advance_and_run_jobs(timedelta(seconds=body.advance_seconds))
    return {"now": clock.get_now().isoformat()}
