import pytest

from tests.organizations.factories import create_admin
from tests.tracking.factories import create_sailed_voyage


@pytest.fixture
def carrier():
    return create_admin()


@pytest.fixture
def voyage_id(carrier):
    return create_sailed_voyage(carrier)
