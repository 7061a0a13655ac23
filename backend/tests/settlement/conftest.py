import pytest

from tests.wallet.factories import assert_ledger_is_consistent


@pytest.fixture(autouse=True)
def _audit_ledger():
    yield
    assert_ledger_is_consistent()
