"""The development entry point: the real application, handed the stand-ins."""

from apiflask import APIFlask
from flask_cors import CORS

from dev import console
from dev.settings import PREVIEW_URL, STAND_IN_URL, create_dev_settings
from dev.stand_ins.mail import FakeMailer
from leadlight.app import create_app
from leadlight.integrations.container import create_integrations


def create_dev_app() -> APIFlask:
    settings = create_dev_settings()
    mailer = FakeMailer(f"{STAND_IN_URL}/mail/messages")
    app = create_app(settings, create_integrations(settings, mailer))
    app.register_blueprint(console.blueprint)
    preview_origins = [PREVIEW_URL, PREVIEW_URL.replace("localhost", "127.0.0.1")]
    CORS(app, origins=preview_origins, expose_headers=["X-Server-Time"], max_age=3600)
    return app
