"""The operations in openapi.json, and a valid request for each."""

import io
import json
from dataclasses import dataclass, field
from typing import Any
from uuid import uuid4

from dev.settings import SERVER_DIRECTORY
from tests.support.images import encode_image
from tests.support.stories import TEXT_PAYLOAD, build_frame, build_layer, build_photo_layer

SPECIFICATION = json.loads((SERVER_DIRECTORY / "openapi.json").read_text())

OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations_by_method in SPECIFICATION["paths"].items()
    for method, operation in operations_by_method.items()
}
PUBLIC_OPERATIONS = {
    "GET /health",
    "POST /auth/password",
    "GET /webhooks/instagram",
    "POST /webhooks/instagram",
    "POST /webhooks/shop/{workspace_id}",
}
CHALLENGE_OPERATIONS = {"POST /auth/passkey/options", "POST /auth/passkey/verify"}
SESSION_OPERATIONS = sorted(OPERATIONS.keys() - PUBLIC_OPERATIONS - CHALLENGE_OPERATIONS)


@dataclass(frozen=True)
class Sample:
    """`{name}` in a string stands for a row's ID. The client generates `new_id_name` itself."""

    body: dict[str, Any] | None = None
    query: dict[str, Any] = field(default_factory=dict)
    new_id_name: str | None = None


STROKE = {"color": "#FFFFFF", "width": 8, "points": [0, 0, 10, 10]}
STORY_FRAME = build_frame(
    build_layer("text", TEXT_PAYLOAD),
    build_photo_layer("{key}"),
    build_layer("drawing", {"width": 10, "height": 10, "strokes": [STROKE]}),
)

# An operation needs an entry if it has a body, a required parameter or an ID parameter.
SAMPLES = {
    "POST /ai/story-frames": Sample({"photoKeys": ["{key}"], "prompt": "Launch"}),
    "POST /auth/passkey/verify": Sample(
        {
            "credential": {
                "id": "AAAA",
                "rawId": "AAAA",
                "type": "public-key",
                "response": {"clientDataJSON": "e30", "authenticatorData": "AA", "signature": "AA"},
            }
        }
    ),
    "POST /auth/password": Sample({"email": "maya@example.com", "password": "wrong"}),
    "PATCH /contacts/{contact_id}": Sample(
        {"name": "Sam", "email": "sam@example.com", "claimedEmail": None}
    ),
    "POST /contacts/{contact_id}/merge": Sample({"email": "{buyer_id}@example.com"}),
    "POST /contacts/{contact_id}/notes": Sample(
        {"id": "{note_id}", "body": "Call back"}, new_id_name="note_id"
    ),
    "PATCH /contacts/{contact_id}/notes/{note_id}": Sample({"body": "Call back"}),
    "DELETE /contacts/{contact_id}/tags": Sample(query={"name": "vip"}),
    "POST /contacts/{contact_id}/tags": Sample({"name": "baker"}),
    "PATCH /conversations/{conversation_id}": Sample(
        {"archived": True, "automationState": "stopped", "awaitingReply": False}
    ),
    "POST /conversations/{conversation_id}/messages": Sample(
        {"id": "{message_id}", "text": "Hi!", "stopAutomation": True}, new_id_name="message_id"
    ),
    "GET /leads": Sample(query={"stageId": "{stage_id}"}),
    "PATCH /leads": Sample(
        {
            "leadIds": ["{lead_id}"],
            "stageId": "{stage_id}",
            "stageChangedAt": {"{lead_id}": "2026-01-01T00:00:00Z"},
        }
    ),
    "PATCH /leads/{lead_id}": Sample({"stageId": "{stage_id}"}),
    "POST /media": Sample({"file": "image", "key": "{key}"}, new_id_name="key"),
    "POST /messages/{message_id}/retry": Sample({"stopAutomation": True}),
    "GET /orders": Sample(query={"productId": "{product_id}"}),
    "POST /saved-replies": Sample(
        {"id": "{reply_id}", "title": "Thanks", "text": "Thank you!"}, new_id_name="reply_id"
    ),
    "PATCH /saved-replies/{reply_id}": Sample({"title": "Thanks", "text": "Thank you!"}),
    "POST /stages": Sample({"name": "Warm"}),
    "PUT /stages/order": Sample(
        {
            "stageIds": [
                "{stage_id}",
                "{dm_sent_id}",
                "{email_given_id}",
                "{freebie_opened_id}",
                "{bought_id}",
            ]
        }
    ),
    "DELETE /stages/{stage_id}": Sample(query={"moveToStageId": "{bought_id}"}),
    "PATCH /stages/{stage_id}": Sample({"name": "Warm"}),
    "DELETE /stories/{story_id}": Sample(query={"writeId": str(uuid4())}),
    "PUT /stories/{story_id}": Sample(
        {
            "title": "Launch",
            "version": 0,
            "schemaVersion": 1,
            "frames": [STORY_FRAME],
            "writeId": str(uuid4()),
            "writeSequence": 0,
        },
        new_id_name="story_id",
    ),
    "PUT /stories/{story_id}/exports": Sample({"mediaKeys": ["{key}"]}),
    "GET /webhooks/instagram": Sample(
        query={"hub.mode": "subscribe", "hub.verify_token": "wrong", "hub.challenge": "1"}
    ),
    "PATCH /workspace": Sample({"name": "Maya Bakes Bread"}),
}


def get_sample(name):
    return SAMPLES.get(name, Sample())


def list_query_parameters(name):
    return [item for item in OPERATIONS[name].get("parameters", []) if item["in"] == "query"]


def list_body_fields(name):
    contents = OPERATIONS[name].get("requestBody", {}).get("content", {}).values()
    schema_names = [content["schema"]["$ref"].rpartition("/")[2] for content in contents]
    schemas = SPECIFICATION["components"]["schemas"]
    return [field_name for item in schema_names for field_name in schemas[item]["properties"]]


def build_request(name, ids, overrides=None):
    """Return the sample of operation `name` as `{method, path, query, body}`."""
    sample = get_sample(name)
    method, path = name.split()
    new_ids = {sample.new_id_name: uuid4()} if sample.new_id_name else {}
    request = json.dumps(
        {"method": method, "path": path, "query": sample.query, "body": sample.body}
    )
    for id_name, value in (ids | new_ids | (overrides or {})).items():
        request = request.replace(f"{{{id_name}}}", str(value))
    return json.loads(request)


def send_request(client, request, **options):
    body = request["body"]
    if isinstance(body, dict) and request["path"] == "/media":
        fields = {key: json.dumps(value).strip('"') for key, value in body.items()}
        if fields.get("file") == "image":
            fields["file"] = (io.BytesIO(encode_image()), "photo")
        options.setdefault("data", fields)
    elif body is not None:
        # The standard library writes NaN and lone surrogates, which Flask's provider refuses to.
        options = {"data": json.dumps(body), "content_type": "application/json"} | options
    options.setdefault("query_string", request["query"])
    return client.open(request["path"], method=request["method"], **options)
