"""The files that let the iOS and Android apps use this domain's passkeys."""

from apiflask import APIBlueprint
from flask import Response, jsonify

from leadlight.config import get_settings

blueprint = APIBlueprint("app_links", __name__, enable_openapi=False, url_prefix="/.well-known")

ANDROID_RELATIONS = [
    "delegate_permission/common.handle_all_urls",
    "delegate_permission/common.get_login_creds",
]


@blueprint.get("/apple-app-site-association")
def get_apple_association() -> Response:
    return jsonify({"webcredentials": {"apps": get_settings().apple_app_ids}})


@blueprint.get("/assetlinks.json")
def get_android_asset_links() -> Response:
    settings = get_settings()
    target = {
        "namespace": "android_app",
        "package_name": settings.android_package_name,
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
    statements = [{"relation": ANDROID_RELATIONS, "target": target}]
    return jsonify(statements if settings.android_certificate_fingerprints else [])
