"""Builds the application with stand-in adapters. Also the target of `flask --app dev.app`."""

import os
from pathlib import Path

from apiflask import APIFlask
from flask_cors import CORS

from dev import routes
from dev.clock import clock
from dev.mailbox import mailbox
from keelway.app import create_app as create_keelway_app
from keelway.core.settings import Settings
from keelway.integrations.registry import Integrations

DEFAULT_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306/keelway_dev"
DEFAULT_PORT = 5100


def get_port() -> int:
    return int(os.environ.get("PORT", DEFAULT_PORT))


def load_settings() -> Settings:
    return Settings(
        secret_key="development-only-secret-key-0123456789",
        database_url=os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL),
        public_url=os.environ.get("PUBLIC_URL", f"http://localhost:{get_port()}"),
        storage_directory=Path(__file__).parent.parent / "instance" / "files",
        redis_url=None,
        # Browser tests sign in many users from one address.
        sign_in_client_rate_limit="1000 per minute",
    )


def create_app() -> APIFlask:
    app = create_keelway_app(load_settings(), Integrations(clock=clock, mail_sender=mailbox))
    app.register_blueprint(routes.blueprint)
    # The browser preview is served from another port.
    CORS(app, expose_headers=["Content-Disposition"], max_age=3600)
    return app
