import pytest

from tests.tracking.factories import NOW, create_sailed_voyage


@pytest.fixture(autouse=True)
def _set_clock(clock):
    """Reports are built relative to `NOW`, which is fixed when the tests are collected."""
    clock.set_now(NOW)


@pytest.fixture
def voyage_id(carrier):
    return create_sailed_voyage(carrier)
