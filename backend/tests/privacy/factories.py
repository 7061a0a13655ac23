from datetime import timedelta

from dev.clock import clock
from tests.organizations.factories import create_user
from tests.support.client import get_json


def create_named_user(name="Zoë Quintero", email="zoe.quintero@heron.example"):
    user = create_user(email)
    get_json(user.patch("/me", {"displayName": name}))
    return user


def request_deletion(user, *successor_membership_ids):
    response = user.post("/me/deletion", {"successorMembershipIds": successor_membership_ids})
    assert response.status_code == 204


def delete_and_purge(user):
    request_deletion(user)
    clock.advance_and_run_jobs(timedelta(days=28))
