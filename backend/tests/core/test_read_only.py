from sqlalchemy import select, text

from keelway.core.database import db, get_entity, lock_entity
from keelway.core.i18n import _
from keelway.core.mail import enqueue_mail
from keelway.core.read_only import run_read
from keelway.organizations.models import Organization
from tests.organizations.factories import create_admin
from tests.support.application import fetch_all, get_app


def call_read(operation):
    with get_app().app_context():
        return run_read(operation)


def is_in_autocommit_mode():
    return db.session.scalar(text("SELECT @@autocommit")) == 1


def test_read_needs_no_transaction():
    assert call_read(is_in_autocommit_mode)


def test_read_that_locks_runs_in_a_transaction():
    org_id = create_admin().org_id

    def lock_organization():
        lock_entity(Organization, org_id)
        return is_in_autocommit_mode()

    assert not call_read(lock_organization)


def test_read_that_changes_an_entity_commits_the_change_once():
    org_id = create_admin().org_id
    [name] = fetch_all(select(Organization.name))

    def extend_name():
        get_entity(Organization, org_id).name += " Ltd"

    call_read(extend_name)

    assert fetch_all(select(Organization.name)) == [f"{name} Ltd"]


def test_read_that_only_enqueues_a_message_delivers_it_once(mailbox):
    call_read(lambda: enqueue_mail("ana@granaria.example", "en", _("Hello"), _("Hello")))

    assert len(mailbox.list_messages()) == 1
