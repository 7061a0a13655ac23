import pytest

from system_tests.support.cluster import Cluster


@pytest.fixture(scope="session")
def installed_cluster(tmp_path_factory):
    cluster = Cluster(tmp_path_factory.mktemp("cluster"))
    try:
        cluster.install()
        cluster.start()
        yield cluster
    finally:
        cluster.stop()


@pytest.fixture
def cluster(installed_cluster):
    """The cluster, with whatever the test stopped running again afterwards."""
    yield installed_cluster
    installed_cluster.start()


def pytest_addoption(parser):
    parser.addoption("--operation-count", type=int, default=600, help="size of the fault workload")
