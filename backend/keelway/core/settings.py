from pathlib import Path
from typing import Annotated

from flask import current_app
from pydantic import Field
from pydantic_settings import BaseSettings, SettingsConfigDict

Sha256Fingerprint = Annotated[str, Field(pattern=r"^[0-9A-F]{2}(:[0-9A-F]{2}){31}$")]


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
    # The WebAuthn relying party id. None uses the host of `public_url`.
    passkey_domain: str | None = None
    # Browser origins that may use passkeys, in addition to the phone apps.
    passkey_web_origins: list[str] = []
    # The iOS bundle identifier and Android package name.
    app_id: str = "com.keelway.app"
    apple_team_id: str | None = None
    android_certificate_fingerprints: list[Sha256Fingerprint] = []
    sign_in_client_rate_limit: str = "60 per 15 minutes"


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings
