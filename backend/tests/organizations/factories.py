from dataclasses import replace
from uuid import uuid4

from dev.verification import verify_organization
from keelway.accounts.sessions import create_session
from keelway.accounts.users import get_or_create_user
from keelway.organizations.memberships import add_member
from keelway.organizations.permissions import Role
from tests.support.application import call_service
from tests.support.client import Client, get_json


def create_user(email=None, language="en"):
    """Return a signed-in client that has no organization."""
    email = email or f"{uuid4().hex}@users.example"
    session = call_service(lambda: create_session(get_or_create_user(email, language)))
    return Client(session.token, session.user.id, email)


def create_admin(name="Heron Bulk Lines", organization_type="owner", is_verified=True, user=None):
    """Return a client for the admin of a new organization."""
    user = user or create_user()
    body = {"name": name, "type": organization_type, "country": "GR"}
    org_id = get_json(user.post("/organizations", body))["id"]
    if is_verified:
        call_service(verify_organization, org_id)
    return replace(user, org_id=org_id)


def create_member(admin, role, user=None):
    """Return a client for a new member of the admin's organization."""
    user = user or create_user()
    call_service(add_member, admin.org_id, user.user_id, Role(role))
    return replace(user, org_id=admin.org_id)
