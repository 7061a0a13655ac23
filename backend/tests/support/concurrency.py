from concurrent.futures import ThreadPoolExecutor
from threading import Barrier


def run_in_parallel(operations):
    """Start all `operations` at the same moment, and return their results in order."""
    barrier = Barrier(len(operations))

    def run(operation):
        barrier.wait()
        return operation()

    with ThreadPoolExecutor(len(operations)) as executor:
        return list(executor.map(run, operations))
