from pathlib import Path
from typing import Any

from apiflask import APIFlask
from flask import Response
from flask_wtf import CSRFProtect
from werkzeug.middleware.proxy_fix import ProxyFix

from leadlight.accounts.authentication import document_session_security
from leadlight.accounts.commands import account_commands
from leadlight.clock import get_current_time
from leadlight.config import Settings
from leadlight.database import db
from leadlight.errors import register_error_handling
from leadlight.extensions import jwt, limiter, mail, migrate, socketio
from leadlight.features import register_features
from leadlight.integrations.container import Integrations
from leadlight.jobs import REDIS_TIMEOUT_SECONDS, configure_celery
from leadlight.logs import register_request_logging
from leadlight.schemas import PydanticJsonProvider

MAX_BODY_BYTES = 1024 * 1024
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


class LeadlightApp(APIFlask):
    def log_exception(self, exc_info: Any) -> None:
        """Flask's own record names the request's path, which can hold a token."""
        self.logger.error("The request raised an exception", exc_info=exc_info)


def create_app(settings: Settings, integrations: Integrations) -> APIFlask:
    app = LeadlightApp(
        "leadlight",
        title="Leadlight API",
        version="1.0.0",
        spec_path=None,
        docs_path=None,
    )
    app.json = PydanticJsonProvider(app)
    app.extensions["settings"] = settings
    app.extensions["integrations"] = integrations
    _configure_app(app, settings)
    register_request_logging(app)
    register_error_handling(app)
    register_features(app)
    _initialize_extensions(app, settings)
    app.after_request(_add_response_headers)
    app.spec_processor(document_session_security)
    app.cli.add_command(account_commands)
    if settings.trusted_proxy_count:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count)  # type: ignore[method-assign]
    return app


def _configure_app(app: APIFlask, settings: Settings) -> None:
    app.config.update(
        SECRET_KEY=settings.secret_key,
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        SESSION_COOKIE_NAME="leadlight_console",
        SESSION_COOKIE_PATH="/console",
        SESSION_COOKIE_SAMESITE="Lax",
        SESSION_COOKIE_SECURE=settings.uses_https,
        # Only the console uses cookies, and it checks the token itself.
        WTF_CSRF_CHECK_DEFAULT=False,
        WTF_CSRF_TIME_LIMIT=None,
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        SECURITY_SCHEMES={"ChallengeToken": {"type": "http", "scheme": "bearer"}},
        SQLALCHEMY_DATABASE_URI=settings.sqlalchemy_url,
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{settings.redis_key_prefix}:limits",
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
        MAIL_DEFAULT_SENDER=settings.mail_sender,
    )


def _initialize_extensions(app: APIFlask, settings: Settings) -> None:
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
    CSRFProtect(app)
    jwt.init_app(app)
    limiter.init_app(app)
    mail.init_app(app)
    configure_celery(app, settings)
    socketio.init_app(
        app,
        async_mode="gevent",
        transports=["websocket"],
        message_queue=settings.redis_url,
        channel=f"{settings.redis_key_prefix}:events",
        # The handshake carries a bearer token, not a cookie, so another origin gains nothing.
        cors_allowed_origins=[],
    )


def _add_response_headers(response: Response) -> Response:
    response.headers["X-Server-Time"] = str(int(get_current_time().timestamp() * 1000))
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers.setdefault("Cache-Control", "no-store")
    return response
