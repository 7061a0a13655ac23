"""Scheduler entry point: `python -m keelway.scheduler`."""

from apscheduler.schedulers.blocking import BlockingScheduler

from keelway.core.jobs import schedule_periodic_jobs
from keelway.production.app import create_production_app

if __name__ == "__main__":
    create_production_app()
    scheduler = BlockingScheduler()
    schedule_periodic_jobs(scheduler)
    scheduler.start()
