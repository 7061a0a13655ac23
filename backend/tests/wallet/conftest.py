import pytest

from tests.organizations.factories import create_admin
from tests.wallet.factories import assert_ledger_is_consistent


@pytest.fixture
def admin():
    """An admin with an empty wallet. The ledger is audited after the test."""
    yield create_admin("Granaria Trading", "shipper")
    assert_ledger_is_consistent()
