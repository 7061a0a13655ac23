"""Builds the application with its production adapters."""

from apiflask import APIFlask
from pydantic import ValidationError

from keelway.app import create_app
from keelway.core.settings import Settings
from keelway.integrations.clock import SystemClock
from keelway.integrations.mail import SmtpMailSender
from keelway.integrations.registry import Integrations


class ProductionSettings(Settings):
    redis_url: str
    mail_server: str
    mail_default_sender: str


def load_settings() -> ProductionSettings:
    try:
        return ProductionSettings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()} ({item['msg']})" for item in error.errors()]
        raise SystemExit(f"Missing or invalid settings: {', '.join(problems)}") from None


def create_production_app() -> APIFlask:
    integrations = Integrations(clock=SystemClock(), mail_sender=SmtpMailSender())
    return create_app(load_settings(), integrations)
