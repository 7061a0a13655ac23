"""Builds the application with stand-in adapters. Also the target of `flask --app dev.app`."""

import os
from pathlib import Path

from apiflask import APIFlask
from flask_cors import CORS
from sqlalchemy import make_url

from dev import payment_routes, routes
from dev.clock import clock
from dev.mailbox import mailbox
from dev.payment_gateway import FakePaymentGateway
from keelway.app import create_app as create_keelway_app
from keelway.core.settings import Settings
from keelway.integrations.file_storage import DiskFileStorage
from keelway.integrations.registry import Integrations

DEFAULT_DATABASE_URL = "mysql+pymysql://root@127.0.0.1:3306/keelway_dev"
DEFAULT_PORT = 5100
DEFAULT_PREVIEW_PORT = 8082
INSTANCE_DIRECTORY = Path(__file__).parent.parent / "instance"


def get_port() -> int:
    return int(os.environ.get("PORT", DEFAULT_PORT))


def load_settings() -> Settings:
    database_url = os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)
    preview_port = os.environ.get("PREVIEW_PORT", DEFAULT_PREVIEW_PORT)
    return Settings(
        secret_key="development-only-secret-key-0123456789",
        database_url=database_url,
        public_url=os.environ.get("PUBLIC_URL", f"http://localhost:{get_port()}"),
        # One directory per database: the clean-up job deletes the files that have no row.
        storage_directory=INSTANCE_DIRECTORY / "files" / str(make_url(database_url).database),
        redis_url=None,
        bank_transfer_instructions=(
            "Keelway Client Funds\nExample Bank, London\n"
            "IBAN GB33 BUKB 2020 1555 5555 55\nBIC EXAMGB2L"
        ),
        passkey_domain="localhost",
        passkey_web_origins=[f"http://localhost:{preview_port}"],
        # Browser tests sign in many users from one address.
        sign_in_client_rate_limit="1000 per minute",
    )


def create_app() -> APIFlask:
    settings = load_settings()
    gateway = FakePaymentGateway(INSTANCE_DIRECTORY / "payments", settings.public_url)
    integrations = Integrations(
        clock=clock,
        file_storage=DiskFileStorage(settings.storage_directory),
        mail_sender=mailbox,
        payment_gateway=gateway,
    )
    app = create_keelway_app(settings, integrations)
    app.register_blueprint(payment_routes.blueprint)
    app.register_blueprint(routes.blueprint)
    # The browser preview is served from another port.
    CORS(app, expose_headers=["Content-Disposition"], max_age=3600)
    return app
