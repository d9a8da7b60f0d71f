"""Endpoints through which tests inspect and steer the stand-in."""

from flask import Blueprint, request
from pydantic import ValidationError

from dev.instagram_payloads import JsonObject
from dev.stand_ins.instagram.network import Behavior, Network, UserProfile


def create_control_blueprint(network: Network) -> Blueprint:
    blueprint = Blueprint("control", __name__, url_prefix="/control")

    @blueprint.errorhandler(ValidationError)
    def render_validation_error(error: ValidationError) -> tuple[JsonObject, int]:
        return {"error": str(error)}, 422

    @blueprint.get("/sent")
    def list_sent_messages() -> JsonObject:
        account_id = request.args["accountId"]
        messages = [item for item in network.delivered_messages if item.account_id == account_id]
        return {"items": [message.model_dump(by_alias=True) for message in messages]}

    @blueprint.get("/subscriptions")
    def list_subscribed_fields() -> JsonObject:
        return {"items": network.subscribed_fields.get(request.args["accountId"], [])}

    @blueprint.post("/profiles")
    def set_profile() -> tuple[str, int]:
        profile = UserProfile.model_validate(request.json)
        network.profiles[profile.id] = profile
        return "", 204

    @blueprint.post("/behavior")
    def set_behavior() -> tuple[str, int]:
        behavior = Behavior.model_validate(request.json)
        network.behaviors[behavior.account_id] = behavior
        return "", 204

    return blueprint
