import pytest

from tests.organizations.factories import create_admin
from tests.voyages.factories import create_published_voyage


@pytest.fixture
def carrier():
    return create_admin()


@pytest.fixture
def voyage_id(carrier):
    return create_published_voyage(carrier)["id"]
