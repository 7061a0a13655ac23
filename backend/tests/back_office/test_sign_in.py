import re
from datetime import timedelta

import pytest
from sqlalchemy import select

from keelway.back_office.models import Reviewer
from tests.back_office.factories import (
    PREFIX,
    create_browser,
    create_reviewer,
    mark_deletion_requested,
)
from tests.organizations.factories import create_user
from tests.support.application import fetch_all, get_app
from tests.support.client import Client

EMAIL = "rita@keelway.example"
COOKIE_NAME = "keelway_back_office"


def run_command(*arguments):
    return get_app().test_cli_runner().invoke(args=["reviewers", *arguments])


def list_paths(method):
    return [
        re.sub(r"<[^>]+>", "1", re.sub(r"<any[^>]+>", "withdrawals", rule.rule))
        for rule in get_app().url_map.iter_rules()
        if rule.rule.startswith(PREFIX) and method in rule.methods
    ]


def test_granted_address_signs_in():
    run_command("grant", EMAIL.upper())
    browser = create_browser()

    browser.sign_in(EMAIL)

    assert browser.is_signed_in
    assert run_command("list").output == f"{EMAIL}\n"


@pytest.mark.parametrize("arguments", [("grant", "rita"), ("revoke", EMAIL)])
def test_command_refuses_an_unusable_address(arguments):
    result = run_command(*arguments)

    assert result.exit_code != 0
    assert "Error:" in result.output


def test_other_address_is_refused_after_its_code():
    browser = create_browser()

    assert browser.sign_in(EMAIL).status_code == 403
    assert not browser.is_signed_in


def test_responses_before_the_code_do_not_identify_a_reviewer():
    def try_wrong_code():
        browser = create_browser()
        responses = [browser.post("/sign-in", email=EMAIL), browser.post("/sign-in/code", code="x")]
        return [(item.status_code, re.sub(r'value="[^"]+"', "", item.text)) for item in responses]

    before_grant = try_wrong_code()
    run_command("grant", EMAIL)

    assert try_wrong_code() == before_grant
    assert "That code isn’t right" in before_grant[1][1]


def test_code_requests_share_the_limit_of_the_api():
    for _ in range(5):
        Client().post("/auth/codes", {"email": EMAIL})

    response = create_browser().post("/sign-in", email=EMAIL)

    assert (response.status_code, response.mimetype) == (429, "text/html")


def test_cookie_is_restricted():
    cookie = create_reviewer().client.get_cookie(COOKIE_NAME, path=PREFIX)

    assert (cookie.secure, cookie.http_only, cookie.same_site) == (True, True, "Lax")


def test_sign_out_revokes_a_copy_of_the_cookie():
    browser, copy = create_reviewer(), create_browser()
    value = browser.client.get_cookie(COOKIE_NAME, path=PREFIX).value
    copy.client.set_cookie(COOKIE_NAME, value, path=PREFIX)
    assert copy.is_signed_in

    browser.post("/sign-out")

    assert not copy.is_signed_in


def test_revocation_ends_the_session_for_good():
    browser = create_reviewer(create_user(EMAIL))

    run_command("revoke", EMAIL)
    assert not browser.is_signed_in
    run_command("grant", EMAIL)
    assert not browser.is_signed_in


def test_deletion_request_ends_the_session_and_the_grant(clock):
    user = create_user()
    browser = create_reviewer(user)

    mark_deletion_requested(user)
    assert not browser.is_signed_in
    clock.advance_and_run_jobs(timedelta(hours=1))
    assert fetch_all(select(Reviewer)) == []


def test_session_expires(clock):
    browser = create_reviewer()

    clock.offset = timedelta(hours=8)

    assert not browser.is_signed_in


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_every_page_requires_a_reviewer(method):
    client = create_browser().client
    paths = [path for path in list_paths(method) if "/sign-" not in path]

    locations = {client.open(path, method=method).location for path in paths}

    assert locations == {f"{PREFIX}/sign-in"}


def test_every_form_requires_a_csrf_token():
    client = create_reviewer().client

    responses = [client.post(path) for path in list_paths("POST")]

    assert {(item.status_code, "form has expired" in item.text) for item in responses} == {
        (400, True)
    }
