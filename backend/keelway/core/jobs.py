"""Celery set-up, and the periodic jobs that the scheduler enqueues."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from typing import Any

from apscheduler.schedulers.base import BaseScheduler
from celery import Celery, Task, shared_task
from flask import Flask

from keelway.core.transactions import run_in_transaction

Job = Callable[[], None]


@dataclass(frozen=True)
class PeriodicJob:
    interval: timedelta
    function: Job


periodic_jobs: dict[str, PeriodicJob] = {}


def register_periodic_job(interval: timedelta) -> Callable[[Job], Job]:
    """Register a job. It must be safe to run twice, and must catch up after downtime."""

    def register(function: Job) -> Job:
        periodic_jobs[f"{function.__module__}.{function.__name__}"] = PeriodicJob(
            interval, function
        )
        return function

    return register


@shared_task
def run_periodic_job(name: str) -> None:
    run_in_transaction(periodic_jobs[name].function)


def schedule_periodic_jobs(scheduler: BaseScheduler) -> None:
    for name, job in periodic_jobs.items():
        scheduler.add_job(
            run_periodic_job.delay, "interval", [name], seconds=job.interval.total_seconds()
        )


def init_celery(app: Flask, broker_url: str | None) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=broker_url or "memory://",
        task_always_eager=broker_url is None,
        task_eager_propagates=True,
        task_ignore_result=True,
        # With this emulation, a worker that holds unacknowledged tasks exits when it loses Redis
        # (Celery 5.7). Nothing needs redelivery: the outbox and the next periodic run recover.
        broker_transport_options={"ack_emulation": False},
        worker_hijack_root_logger=False,
        # A request must not wait for a broker that is down. Periodic jobs recover the work.
        task_publish_retry=False,
    )
    celery.set_default()
    app.extensions["celery"] = celery
