"""Collects the items of many threads into few calls."""

import logging
import time
from collections.abc import Callable, Iterable
from concurrent.futures import ThreadPoolExecutor
from threading import Lock

logger = logging.getLogger(__name__)


class BatchSender:
    """Calls `send` in a background thread: at once if idle, else once per `interval_seconds`.

    A batch is lost if `send` raises or the process is killed.
    """

    def __init__(self, send: Callable[[list[str]], object], interval_seconds: float) -> None:
        self._send = send
        self._interval_seconds = interval_seconds
        self._pending_items: list[str] = []
        self._lock = Lock()
        self._executor = ThreadPoolExecutor(max_workers=1)

    def add_items(self, items: Iterable[str]) -> None:
        with self._lock:
            if not self._pending_items:
                self._executor.submit(self._send_pending_items)
            self._pending_items += items

    def _send_pending_items(self) -> None:
        with self._lock:
            items, self._pending_items = self._pending_items, []
        try:
            self._send(items)
        except Exception:
            logger.exception("A batch of %d items was not sent", len(items))
        time.sleep(self._interval_seconds)
