"""Routes of the stand-in's versioned Graph API."""

from flask import Blueprint, g, request

from dev.instagram_payloads import JsonObject
from dev.stand_ins.instagram.conversations import (
    CONVERSATION_ID_PREFIX,
    build_conversation,
    list_conversations,
)
from dev.stand_ins.instagram.insights import build_account_insights, compute_follower_count
from dev.stand_ins.instagram.media import build_media_insights, list_media
from dev.stand_ins.instagram.messaging import deliver_message
from dev.stand_ins.instagram.network import Network
from dev.stand_ins.instagram.profiles import generate_profile
from dev.stand_ins.instagram.protocol import (
    ErrorKind,
    GraphError,
    authenticate_account,
    build_page,
)
from leadlight.audience.period import get_last_complete_day


def create_graph_blueprint(network: Network) -> Blueprint:
    blueprint = Blueprint("graph", __name__, url_prefix="/v<float:version>")

    @blueprint.url_value_preprocessor
    def discard_version(_endpoint: str | None, values: JsonObject | None) -> None:
        if values:
            del values["version"]

    @blueprint.before_request
    def start_request() -> None:
        g.account_id = authenticate_account()
        g.behavior = network.consume_behavior(g.account_id, request.path)
        if not g.behavior.delivers_first:
            g.behavior.apply_delay_and_error()

    @blueprint.post("/<sender_id>/messages")
    def send_message(sender_id: str) -> JsonObject:
        if sender_id not in (g.account_id, "me"):
            raise GraphError(ErrorKind.INVALID_PARAMETER)
        result = deliver_message(network, g.account_id, request.get_json(), g.behavior)
        if g.behavior.delivers_first:
            g.behavior.apply_delay_and_error()
        return result

    @blueprint.get("/me")
    def get_account() -> JsonObject:
        profile = network.profiles.get(g.account_id) or generate_profile(g.account_id)
        return select_fields(
            {
                "id": f"app-scoped-{g.account_id}",
                "user_id": g.account_id,
                "username": profile.username,
                "followers_count": compute_follower_count(get_last_complete_day()),
            }
        )

    @blueprint.post("/me/subscribed_apps")
    def subscribe_app() -> JsonObject:
        network.subscribed_fields[g.account_id] = request.args["subscribed_fields"].split(",")
        return {"success": True}

    @blueprint.get("/me/conversations")
    def get_conversations() -> JsonObject:
        return build_page(list_conversations())

    @blueprint.get("/me/media")
    def get_media() -> JsonObject:
        return build_page([select_fields(media) for media in list_media(request.root_url)])

    @blueprint.get("/<object_id>/insights")
    def get_insights(object_id: str) -> JsonObject:
        metric_names = request.args["metric"].split(",")
        if object_id == g.account_id:
            return {"data": build_account_insights(metric_names, request.args)}
        return {"data": build_media_insights(object_id, metric_names)}

    @blueprint.get("/<object_id>")
    def get_object(object_id: str) -> JsonObject:
        if object_id.startswith(CONVERSATION_ID_PREFIX):
            return build_conversation(g.account_id, object_id)
        profile = network.profiles.get(object_id) or generate_profile(object_id)
        return select_fields(profile.model_dump())

    return blueprint


def select_fields(graph_object: JsonObject) -> JsonObject:
    """The Graph API returns `id` and the requested fields that have a value."""
    names = ["id", *request.args.get("fields", "").split(",")]
    return {name: graph_object[name] for name in names if graph_object.get(name) is not None}
