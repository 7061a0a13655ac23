import pytest

from keelway.core.transactions import call_after_commit, run_for_each_id
from tests.support.application import call_service


def test_failure_for_one_id_is_raised_after_the_others_commit():
    committed_ids = []

    def process_entity(entity_id):
        call_after_commit(lambda: committed_ids.append(entity_id))
        if entity_id == "b":
            raise ValueError(entity_id)

    with pytest.RaisesGroup(ValueError):
        call_service(run_for_each_id, process_entity, ["a", "b", "c"])

    assert committed_ids == ["a", "c"]
