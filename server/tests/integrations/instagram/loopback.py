"""Runs the Instagram stand-in on a loopback port for tests of the real client."""

import threading
from contextlib import contextmanager
from dataclasses import dataclass, field

import httpx
from flask import Flask, abort, request
from werkzeug.serving import make_server

from dev.stand_ins.instagram import create_instagram_blueprint
from leadlight.integrations.instagram.client import InstagramClient
from leadlight.integrations.instagram.signature import SIGNATURE_HEADER, is_signature_valid
from leadlight.integrations.instagram.webhook_parser import parse_delivery

APP_SECRET = "loopback-app-secret"


@dataclass
class StandInServer:
    url: str
    webhook_events: list = field(default_factory=list)

    def set_behavior(self, account_id, **behavior):
        body = {"accountId": account_id, **behavior}
        httpx.post(f"{self.url}/control/behavior", json=body).raise_for_status()

    def list_sent_messages(self, account_id):
        response = httpx.get(f"{self.url}/control/sent", params={"accountId": account_id})
        return response.json()["items"]


@contextmanager
def serve_stand_in():
    app = Flask(__name__)
    http_server = make_server("127.0.0.1", 0, app, threaded=True)
    root_url = f"http://127.0.0.1:{http_server.port}"
    stand_in = StandInServer(url=f"{root_url}/instagram")
    app.register_blueprint(create_instagram_blueprint(f"{root_url}/webhook", APP_SECRET))

    @app.post("/webhook")
    def receive_delivery():
        if not is_signature_valid(request.data, request.headers[SIGNATURE_HEADER], APP_SECRET):
            abort(401)
        stand_in.webhook_events.extend(parse_delivery(request.data))
        return ""

    threading.Thread(target=http_server.serve_forever, daemon=True).start()
    yield stand_in
    http_server.shutdown()


def create_client(url, **options):
    return InstagramClient(
        app_id="app-id",
        app_secret=APP_SECRET,
        graph_url=url,
        api_version="v25.0",
        oauth_url=url,
        authorize_url=f"{url}/oauth/authorize",
        **options,
    )
