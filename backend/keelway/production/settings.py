from collections.abc import Callable

from pydantic import Field, ImportString, ValidationError

from keelway.core.settings import Settings
from keelway.integrations.payments import PaymentGateway
from keelway.integrations.push import PushSender


class ProductionSettings(Settings):
    public_url: str = Field(pattern=r"^https://[^/]+$")
    redis_url: str = Field(min_length=1, repr=False)
    mail_server: str = Field(min_length=1)
    mail_default_sender: str = Field(min_length=1)
    # The number of proxies in front of the server that append to X-Forwarded-For.
    trusted_proxy_count: int = Field(default=1, ge=1)
    sentry_dsn: str | None = Field(default=None, repr=False)
    # Import paths such as "acme.payments:create_gateway".
    payment_gateway_factory: ImportString[Callable[[], PaymentGateway]] | None = None
    push_sender_factory: ImportString[Callable[[], PushSender]] | None = None


def load_settings() -> ProductionSettings:
    try:
        return ProductionSettings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()} ({item['msg']})" for item in error.errors()]
        raise SystemExit(f"Missing or invalid settings: {', '.join(problems)}") from None
