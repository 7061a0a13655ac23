from queue import SimpleQueue
from threading import Event

from keelway.core.batching import BatchSender

TIMEOUT_SECONDS = 30


def test_items_added_during_a_call_form_one_batch():
    batches, is_released = SimpleQueue(), Event()

    def send_and_block(items):
        batches.put(items)
        is_released.wait(TIMEOUT_SECONDS)

    sender = BatchSender(send_and_block, 0)
    sender.add_items(["a"])
    assert batches.get(timeout=TIMEOUT_SECONDS) == ["a"]

    sender.add_items(["b"])
    sender.add_items(["c", "d"])
    is_released.set()

    assert batches.get(timeout=TIMEOUT_SECONDS) == ["b", "c", "d"]


def test_failed_call_does_not_stop_later_batches():
    batches = SimpleQueue()

    def send_and_fail(items):
        batches.put(items)
        raise ConnectionRefusedError

    sender = BatchSender(send_and_fail, 0)
    sender.add_items(["a"])
    batches.get(timeout=TIMEOUT_SECONDS)

    sender.add_items(["b"])

    assert batches.get(timeout=TIMEOUT_SECONDS) == ["b"]
