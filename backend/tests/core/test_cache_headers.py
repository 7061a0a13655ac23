import pytest

from tests.organizations.factories import create_admin


@pytest.mark.parametrize("path", ["/me", "/market/vessels", "/exports/vessels", "/vessels/unknown"])
def test_api_response_is_not_cacheable(path):
    assert create_admin().get(path).headers["Cache-Control"] == "no-store"
