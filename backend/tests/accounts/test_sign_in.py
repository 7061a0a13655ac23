import re
from datetime import timedelta

from sqlalchemy import select

from dev.mailbox import mailbox
from keelway.accounts.models import SignInCode
from tests.organizations.factories import create_user
from tests.support.application import fetch_all
from tests.support.client import Client, get_error, get_json
from tests.support.concurrency import run_in_parallel

EMAIL = "ana@granaria.example"


def request_code(email=EMAIL):
    assert Client().post("/auth/codes", {"email": email}).status_code == 204
    return re.search(r"\d{6}", mailbox.list_messages()[0].text).group()


def submit_code(code, email=EMAIL):
    return Client().post("/auth/sessions", {"email": email, "code": code})


def sign_in(email):
    return get_json(submit_code(request_code(email), email))


def test_code_gives_a_working_token():
    token = sign_in(EMAIL)["token"]

    assert get_json(Client(token).get("/me"))["email"] == EMAIL


def test_code_works_once_even_in_parallel():
    code = request_code()

    responses = run_in_parallel([lambda: submit_code(code)] * 5)

    assert sorted(response.status_code for response in responses) == [201, 422, 422, 422, 422]


def test_code_expires_after_ten_minutes(clock):
    code = request_code()

    clock.offset += timedelta(minutes=10)

    assert get_error(submit_code(code)) == (422, "code_expired")


def test_fifth_attempt_may_succeed():
    code = request_code()
    for _ in range(4):
        submit_code("wrong")

    assert submit_code(code).status_code == 201


def test_sixth_attempt_fails_with_the_right_code():
    code = request_code()
    for _ in range(5):
        submit_code("wrong")

    assert get_error(submit_code(code)) == (422, "code_expired")


def test_job_removes_expired_codes(clock):
    request_code()

    clock.advance_and_run_jobs(timedelta(minutes=11))

    assert fetch_all(select(SignInCode)) == []


def test_addresses_match_ignoring_case():
    assert sign_in("Ana@Granaria.example")["user"]["id"] == sign_in(EMAIL)["user"]["id"]


def test_addresses_differ_by_accent():
    assert sign_in("jöse@x.example")["user"]["id"] != sign_in("jose@x.example")["user"]["id"]


def test_codes_are_rate_limited_per_address():
    for _ in range(5):
        request_code()

    assert get_error(Client().post("/auth/codes", {"email": EMAIL})) == (429, "rate_limited")


def test_codes_are_rate_limited_per_client():
    for index in range(60):
        request_code(f"user{index}@x.example")

    assert get_error(Client().post("/auth/codes", {"email": EMAIL})) == (429, "rate_limited")


def test_invalid_address_names_its_field():
    response = Client().post("/auth/codes", {"email": "ana"})

    assert response.json["fields"] == {"email": "Enter a valid e-mail address."}


def test_sign_out_revokes_the_token():
    user = create_user()

    user.delete("/auth/sessions/current")

    assert user.get("/me").status_code == 401


def test_token_with_a_wrong_signature_is_refused():
    unsigned_token = create_user().token.rpartition(".")[0]

    assert Client(f"{unsigned_token}.AAAA").get("/me").status_code == 401
