from secrets import compare_digest

from apiflask import APIBlueprint
from flask import Response, request

from leadlight.config import get_settings
from leadlight.errors import ApiError
from leadlight.ingestion.deliveries import store_delivery
from leadlight.ingestion.models import DeliverySource
from leadlight.ingestion.schemas import HandshakeQuery
from leadlight.ingestion.tasks import process_instagram_deliveries
from leadlight.integrations.instagram.signature import SIGNATURE_HEADER, is_signature_valid
from leadlight.jobs import enqueue_task

# One delivery holds up to 1,000 events.
MAX_DELIVERY_BYTES = 5 * 1024 * 1024

blueprint = APIBlueprint("instagram_webhook", __name__)


@blueprint.get("/webhooks/instagram")
@blueprint.input(HandshakeQuery, location="query", arg_name="query")
@blueprint.doc(responses={200: "hub.challenge, as plain text", 403: "invalid_verify_token"})
def answer_handshake(query: HandshakeQuery) -> Response:
    expected_token = get_settings().instagram_verify_token
    if not compare_digest(query.verify_token.encode(), expected_token.encode()):
        raise ApiError(403, "invalid_verify_token", "hub.verify_token is not the configured token")
    return Response(query.challenge, mimetype="text/plain")


@blueprint.post("/webhooks/instagram")
@blueprint.doc(responses={200: "Stored", 401: "invalid_signature", 413: "payload_too_large"})
def receive_delivery() -> dict[str, str]:
    request.max_content_length = MAX_DELIVERY_BYTES
    body = request.get_data()
    signature = request.headers.get(SIGNATURE_HEADER)
    if not is_signature_valid(body, signature, get_settings().instagram_app_secret):
        raise ApiError(401, "invalid_signature", f"{SIGNATURE_HEADER} does not match the body")
    store_delivery(DeliverySource.INSTAGRAM, body)
    enqueue_task(process_instagram_deliveries)
    return {}
