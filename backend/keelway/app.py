from pathlib import Path
from types import TracebackType
from typing import Literal

from apiflask import APIFlask
from apiflask.schema_adapters import registry
from flask import Response, request
from flask.typing import ResponseReturnValue
from flask_compress import Compress
from flask_migrate import Migrate

from keelway.core.database import READ_ONLY_BIND, READ_ONLY_ENGINE_OPTIONS, db
from keelway.core.error_handlers import register_error_handlers
from keelway.core.jobs import init_celery
from keelway.core.json_provider import ModelAdapter, PydanticJsonProvider
from keelway.core.openapi import complete_spec
from keelway.core.rate_limits import limiter
from keelway.core.read_only import run_read
from keelway.core.requests import API_PREFIX, JsonRequest, PageSessionInterface, is_api_read
from keelway.core.settings import Settings
from keelway.core.socket_managers import create_client_manager
from keelway.core.sockets import socketio
from keelway.core.transactions import run_in_transaction
from keelway.features import import_feature_modules
from keelway.integrations.mail import mail
from keelway.integrations.registry import Integrations

JSON_BODY_LIMIT_BYTES = 2**20
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"

SocketMode = Literal["threading", "gevent"]


class TransactionalApp(APIFlask):
    request_class = JsonRequest
    json_provider_class = PydanticJsonProvider
    session_interface = PageSessionInterface()

    def dispatch_request(self) -> ResponseReturnValue:
        run_view = run_read if is_api_read() else run_in_transaction
        return run_view(super().dispatch_request)

    def log_exception(
        self, exc_info: tuple[type, BaseException, TracebackType] | tuple[None, None, None]
    ) -> None:
        """Log the endpoint. Flask logs the path, which can hold a share token."""
        self.logger.error("Unhandled exception in %s", request.endpoint, exc_info=exc_info[1])


def create_app(
    settings: Settings,
    integrations: Integrations,
    socket_mode: SocketMode = "threading",
) -> APIFlask:
    app = TransactionalApp("keelway", title="Keelway API", version="1", docs_path=None)
    app.extensions.update(settings=settings, integrations=integrations)
    _configure_app(app, settings)

    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    Compress(app)
    mail.init_app(app)
    limiter.init_app(app)
    init_celery(app, settings.redis_url)
    register_error_handlers(app)
    app.after_request(_forbid_caching)
    app.spec_processor(complete_spec)
    _register_features(app)
    # Sockets authenticate with a bearer token, not a cookie, so the origin grants nothing.
    socketio.init_app(
        app,
        async_mode=socket_mode,
        client_manager=create_client_manager(settings.redis_url),
        cors_allowed_origins="*",
    )
    return app


def _configure_app(app: APIFlask, settings: Settings) -> None:
    app.config.update(
        SECRET_KEY=settings.secret_key,
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_BINDS={
            READ_ONLY_BIND: {"url": settings.database_url, **READ_ONLY_ENGINE_OPTIONS}
        },
        MAX_CONTENT_LENGTH=JSON_BODY_LIMIT_BYTES,
        RATELIMIT_STORAGE_URI=settings.redis_url or "memory://",
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_use_tls,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password,
        MAIL_DEFAULT_SENDER=settings.mail_default_sender,
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        AUTO_404_RESPONSE=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
    )


def _forbid_caching(response: Response) -> Response:
    """A phone's HTTP cache would keep the response, and on iOS its token, after sign-out."""
    if request.path.startswith(API_PREFIX):
        response.headers["Cache-Control"] = "no-store"
    return response


def _register_features(app: APIFlask) -> None:
    registry.register("pydantic", ModelAdapter)
    for module_name in ("models", "tasks", "socket_handlers"):
        import_feature_modules(module_name)
    for module in import_feature_modules("routes"):
        app.register_blueprint(module.blueprint, url_prefix=API_PREFIX)
    for module in import_feature_modules("pages"):
        app.register_blueprint(module.blueprint)
    for module in import_feature_modules("commands"):
        app.cli.add_command(module.commands)
