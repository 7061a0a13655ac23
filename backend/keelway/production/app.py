"""Builds the application with its production adapters."""

from apiflask import APIFlask

from keelway.app import SocketMode, create_app
from keelway.integrations.clock import SystemClock
from keelway.integrations.file_storage import DiskFileStorage
from keelway.integrations.mail import SmtpMailSender
from keelway.integrations.registry import Integrations
from keelway.production.crash_reports import init_crash_reports
from keelway.production.https import enforce_https
from keelway.production.logs import configure_logging, log_requests
from keelway.production.settings import ProductionSettings, load_settings


def create_production_app(socket_mode: SocketMode = "threading") -> APIFlask:
    settings = load_settings()
    configure_logging()
    if settings.sentry_dsn:
        init_crash_reports(settings.sentry_dsn)
    app = create_app(settings, _create_integrations(settings), socket_mode)
    log_requests(app)
    enforce_https(app, settings.trusted_proxy_count)
    return app


def _create_integrations(settings: ProductionSettings) -> Integrations:
    create_gateway = settings.payment_gateway_factory
    create_push_sender = settings.push_sender_factory
    return Integrations(
        clock=SystemClock(),
        file_storage=DiskFileStorage(settings.storage_directory),
        mail_sender=SmtpMailSender(),
        payment_gateway=create_gateway() if create_gateway else None,
        push_sender=create_push_sender() if create_push_sender else None,
    )
