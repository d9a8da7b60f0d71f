from apiflask import APIBlueprint
from flask import request

from leadlight.config import get_settings
from leadlight.errors import ApiError
from leadlight.instagram_removal import service
from leadlight.integrations.instagram.signed_request import SignedRequest, parse_signed_request

blueprint = APIBlueprint("instagram_removal", __name__, enable_openapi=False)


@blueprint.post("/webhooks/instagram/deauthorize")
def deauthorize_account() -> dict[str, str]:
    service.deauthorize_account(_read_signed_request())
    return {}


@blueprint.post("/webhooks/instagram/data-deletion")
def request_deletion() -> dict[str, str]:
    deletion_code = service.request_deletion(_read_signed_request())
    status_url = f"{get_settings().public_url}/console/data-deletion/{deletion_code}"
    return {"url": status_url, "confirmation_code": deletion_code}


def _read_signed_request() -> SignedRequest:
    value = request.form.get("signed_request", "")
    signed_request = parse_signed_request(value, get_settings().instagram_app_secret)
    if signed_request is None:
        message = "signed_request is missing, malformed or not signed with the app secret"
        raise ApiError(401, "invalid_signature", message)
    return signed_request
