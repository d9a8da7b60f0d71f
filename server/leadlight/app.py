from pathlib import Path

from apiflask import APIFlask
from flask import Response

from leadlight.clock import get_current_time
from leadlight.config import Settings
from leadlight.database import db
from leadlight.errors import register_error_handling
from leadlight.extensions import jwt, limiter, mail, migrate, socketio
from leadlight.features import register_features
from leadlight.integrations.container import Integrations
from leadlight.jobs import REDIS_TIMEOUT_SECONDS, configure_celery
from leadlight.schemas import PydanticJsonProvider

MAX_BODY_BYTES = 1024 * 1024
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(settings: Settings, integrations: Integrations) -> APIFlask:
    app = APIFlask(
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
    register_error_handling(app)
    register_features(app)
    _initialize_extensions(app, settings)
    app.after_request(_add_response_headers)
    return app


def _configure_app(app: APIFlask, settings: Settings) -> None:
    app.config.update(
        SECRET_KEY=settings.secret_key,
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        OPENAPI_VERSION="3.1.0",
        AUTO_SERVERS=False,
        SECURITY_SCHEMES={"ChallengeToken": {"type": "http", "scheme": "bearer"}},
        SQLALCHEMY_DATABASE_URI=settings.sqlalchemy_url,
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{settings.redis_key_prefix}:limits",
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
        MAIL_SERVER=settings.mail_server,
        MAIL_PORT=settings.mail_port,
        MAIL_USE_TLS=settings.mail_use_tls,
        MAIL_USERNAME=settings.mail_username,
        MAIL_PASSWORD=settings.mail_password,
        MAIL_DEFAULT_SENDER=settings.mail_sender,
    )


def _initialize_extensions(app: APIFlask, settings: Settings) -> None:
    db.init_app(app)
    migrate.init_app(app, db, directory=str(MIGRATIONS_DIRECTORY))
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
