"""Every route against every role, a non-member and no session. The tables are in routes/."""

import re
from dataclasses import replace
from importlib import import_module
from pathlib import Path

import pytest

from keelway.core.requests import API_PREFIX
from tests.access.audiences import ANYONE, MEMBERS
from tests.organizations.factories import create_admin, create_member, create_user
from tests.support.application import get_app
from tests.support.client import Client

ROUTES = {
    route: audience
    for path in sorted(Path(__file__).with_name("routes").glob("*.py"))
    for route, audience in import_module(f"tests.access.routes.{path.stem}").ROUTES.items()
}


def list_api_rules():
    return [rule for rule in get_app().url_map.iter_rules() if rule.rule.startswith(API_PREFIX)]


def create_callers():
    admin = create_admin()
    return {
        **{role: create_member(admin, role) for role in MEMBERS},
        "non_member": replace(create_user(), org_id=admin.org_id),
        "no_session": Client(org_id=admin.org_id),
    }


def get_outcome(response):
    # Authorization precedes parsing and lookup, so a 404 or 422 means that access was granted.
    return response.status_code if response.status_code in (401, 403) else "granted"


@pytest.mark.parametrize("route", ROUTES)
def test_route_admits_exactly_its_audience(route):
    method, rule = route.split()
    path = re.sub(r"<[^>]+>", "unknown", rule)
    expected = {caller: 401 if caller == "no_session" else 403 for caller in ANYONE}
    expected |= dict.fromkeys(ROUTES[route], "granted")

    outcomes = {
        caller: get_outcome(client.send_request(method, path, json={}))
        for caller, client in create_callers().items()
    }

    assert outcomes == expected


def test_tables_list_every_route():
    routes = {
        f"{method} {rule.rule.removeprefix(API_PREFIX)}"
        for rule in list_api_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    }

    assert routes == set(ROUTES)


def test_every_route_declares_its_access():
    views = {rule.rule: get_app().view_functions[rule.endpoint] for rule in list_api_rules()}

    assert [rule for rule, view in views.items() if not hasattr(view, "security_schemes")] == []
