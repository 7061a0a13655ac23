from pathlib import Path

from flask import current_app
from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict


class Settings(BaseSettings):
    """Server configuration. Each field is read from the upper-case environment variable."""

    model_config = SettingsConfigDict(hide_input_in_errors=True)

    secret_key: str = Field(min_length=32, repr=False)
    database_url: str = Field(repr=False)
    public_url: str
    storage_directory: Path
    # None runs Celery tasks eagerly, and keeps rate limits and socket rooms in process memory.
    redis_url: str | None = Field(default=None, repr=False)
    mail_server: str = "localhost"
    mail_port: int = 587
    mail_use_tls: bool = True
    mail_username: str | None = None
    mail_password: str | None = Field(default=None, repr=False)
    mail_default_sender: str | None = None
    # The bank details shown for a bank-transfer top-up. None removes that option.
    bank_transfer_instructions: str | None = None
    sign_in_client_rate_limit: str = "60 per 15 minutes"


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
