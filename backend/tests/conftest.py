import pytest

from dev.clock import clock as adjustable_clock
from dev.mailbox import mailbox as memory_mailbox
from tests.organizations.factories import create_admin
from tests.support import application
from tests.voyages.factories import create_published_voyage


@pytest.fixture(autouse=True)
def _reset_application():
    """Give each test an empty database, if an earlier test started the application."""
    application.reset_state()


@pytest.fixture
def clock():
    application.get_app()
    return adjustable_clock


@pytest.fixture
def mailbox():
    return memory_mailbox


@pytest.fixture
def owner():
    return create_admin()


@pytest.fixture
def carrier():
    return create_admin()


@pytest.fixture
def voyage_id(carrier):
    return create_published_voyage(carrier)["id"]
