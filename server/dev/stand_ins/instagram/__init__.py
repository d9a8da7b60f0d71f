"""A stand-in for Instagram's APIs that returns the documented responses.

The access token of account X is `token-X`. Tests steer the stand-in through `/control`.
"""

from flask import Blueprint

from dev.stand_ins.instagram import images
from dev.stand_ins.instagram.control import create_control_blueprint
from dev.stand_ins.instagram.graph import create_graph_blueprint
from dev.stand_ins.instagram.network import Network
from dev.stand_ins.instagram.oauth import create_oauth_blueprint
from dev.stand_ins.instagram.protocol import GraphError, render_graph_error


def create_instagram_blueprint(webhook_url: str | None, app_secret: str) -> Blueprint:
    """Return the stand-in, to be registered with `url_prefix="/instagram"`.

    Echoes of sent messages are posted to `webhook_url`, signed with `app_secret`.
    """
    network = Network(webhook_url=webhook_url, app_secret=app_secret)
    blueprint = Blueprint("instagram", __name__, url_prefix="/instagram")
    blueprint.register_error_handler(GraphError, render_graph_error)
    blueprint.register_blueprint(create_control_blueprint(network))
    blueprint.register_blueprint(create_oauth_blueprint(network))
    blueprint.register_blueprint(create_graph_blueprint(network))
    blueprint.register_blueprint(images.blueprint)
    return blueprint
