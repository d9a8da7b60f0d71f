from uuid import UUID

from apiflask import APIBlueprint
from flask import request

from leadlight.ingestion.shop import receiver

blueprint = APIBlueprint("shop_webhook", __name__)


@blueprint.post("/webhooks/shop/<uuid:workspace_id>")
@blueprint.doc(responses=[200, 401, 422])
def receive_shop_webhook(workspace_id: UUID) -> dict[str, object]:
    """Receive a shop or website event with a Standard Webhooks signature."""
    headers = {name.lower(): value for name, value in request.headers}
    receiver.receive_shop_webhook(workspace_id, request.get_data(), headers)
    return {}
