import re
from dataclasses import dataclass

from flask.testing import FlaskClient
from sqlalchemy import select, update

from dev.mailbox import mailbox
from keelway.accounts.models import User
from keelway.back_office.models import Decision
from keelway.back_office.reviewers import grant_reviewer
from keelway.core.clock import get_now
from keelway.core.database import db
from tests.organizations.factories import create_user
from tests.support.application import call_service, fetch_all, get_app

PREFIX = "/back-office"


@dataclass
class Browser:
    """Holds the back office's cookie. Paths omit its prefix."""

    client: FlaskClient

    def get(self, path, **query):
        return self.client.get(PREFIX + path, query_string=query or None, buffered=True)

    def post(self, path, **fields):
        token = re.search(r'name="csrf_token" value="([^"]+)"', self.get("/sign-in").text)[1]
        return self.client.post(PREFIX + path, data={"csrf_token": token} | fields)

    def sign_in(self, email):
        self.post("/sign-in", email=email)
        return self.post("/sign-in/code", code=read_code(email))

    @property
    def is_signed_in(self):
        return self.get("/").status_code == 200


def create_browser():
    return Browser(get_app().test_client())


def create_reviewer(user=None):
    """Return a signed-in browser."""
    user = user or create_user()
    call_service(grant_reviewer, user.email)
    browser = create_browser()
    browser.sign_in(user.email)
    return browser


def read_code(email):
    return re.search(r"\d{6}", mailbox.list_messages(email)[0].text)[0]


def mark_deletion_requested(user):
    statement = update(User).filter_by(id=user.user_id)
    call_service(lambda: db.session.execute(statement.values(deletion_requested_at=get_now())))


def list_decision_kinds():
    return fetch_all(select(Decision.kind).order_by(Decision.id))
