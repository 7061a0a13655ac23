"""Development entry point: creates, migrates and seeds the database, then serves the API."""

import argparse
import logging
import os

from apscheduler.schedulers.background import BackgroundScheduler
from flask_migrate import upgrade
from sqlalchemy.exc import ArgumentError, OperationalError

from dev.app import create_app, get_port, load_settings
from dev.database import create_database
from dev.demo.logins import DEMO_LOGINS
from dev.demo.seed import seed_demo_data
from keelway.core.jobs import schedule_periodic_jobs
from keelway.core.sockets import socketio


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--reset", action="store_true", help="drop the database first")
    parser.add_argument("--no-demo", action="store_true", help="seed no demo data")
    return parser.parse_args()


def print_addresses(public_url: str) -> None:
    logins = "\n".join(f"  {login.email:<32}{login.description}" for login in DEMO_LOGINS)
    print(f"API            {public_url}\nSign-in codes  {public_url}/dev/")
    print(f"Demo logins\n{logins}", flush=True)


def run_server() -> None:
    arguments = parse_arguments()
    settings = load_settings()
    try:
        create_database(settings.database_url, is_replacing=arguments.reset)
    except (ArgumentError, OperationalError) as error:
        reason = getattr(error, "orig", error)
        raise SystemExit(f"Cannot reach MySQL. Start it, or set DATABASE_URL: {reason}") from None

    app = create_app()
    with app.app_context():
        upgrade()
        if not arguments.no_demo:
            seed_demo_data()

    scheduler = BackgroundScheduler()
    schedule_periodic_jobs(scheduler)
    scheduler.start()

    logging.getLogger("werkzeug").setLevel(logging.ERROR)
    print_addresses(settings.public_url)
    host = os.environ.get("HOST", "127.0.0.1")
    socketio.run(app, host=host, port=get_port(), allow_unsafe_werkzeug=True)


if __name__ == "__main__":
    run_server()
