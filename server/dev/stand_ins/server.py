"""One local server that plays every outside system."""

from flask import Flask

from dev.settings import API_URL
from dev.stand_ins.fixtures import create_fixtures_blueprint
from dev.stand_ins.instagram import create_instagram_blueprint
from dev.stand_ins.mail import create_mail_blueprint
from dev.stand_ins.vision import create_vision_blueprint


def create_stand_in_app(leadlight_app: Flask) -> Flask:
    app = Flask(__name__)
    app_secret = leadlight_app.extensions["settings"].instagram_app_secret
    instagram = create_instagram_blueprint(f"{API_URL}/webhooks/instagram", app_secret)
    app.register_blueprint(instagram, url_prefix="/instagram")
    app.register_blueprint(create_mail_blueprint(), url_prefix="/mail")
    app.register_blueprint(create_vision_blueprint())
    app.register_blueprint(create_fixtures_blueprint(leadlight_app))

    @app.get("/health")
    def check_health() -> dict[str, str]:
        return {"status": "ok"}

    return app
