import pytest

from tests.tally.factories import create_shared_voyage


@pytest.fixture
def voyage():
    return create_shared_voyage()
