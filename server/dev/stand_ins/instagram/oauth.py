"""The stand-in's consent page and token endpoints. Each consent issues an account ID."""

from urllib.parse import urlencode

from flask import Blueprint, redirect, render_template, request
from flask.typing import ResponseReturnValue

from dev.instagram_payloads import JsonObject, generate_object_id
from dev.stand_ins.instagram.network import Network, UserProfile
from dev.stand_ins.instagram.protocol import (
    TOKEN_PREFIX,
    ErrorKind,
    GraphError,
    authenticate_account,
)
from leadlight.integrations.instagram.oauth import SCOPES

SHORT_LIVED_TOKEN_PREFIX = "short-"
TOKEN_LIFETIME_SECONDS = 60 * 24 * 60 * 60


def create_oauth_blueprint(network: Network) -> Blueprint:
    blueprint = Blueprint("oauth", __name__, template_folder="templates")
    # Maps each unused authorization code to its account ID and redirect URI.
    grants: dict[str, tuple[str, str]] = {}

    @blueprint.get("/oauth/authorize")
    def show_consent_page() -> str:
        return render_template("instagram_consent.html", account_id=generate_object_id())

    @blueprint.post("/oauth/authorize")
    def submit_consent() -> ResponseReturnValue:
        redirect_uri = request.args["redirect_uri"]
        if request.form["decision"] == "allow":
            account_id, code = request.form["account_id"], generate_object_id()
            grants[code] = (account_id, redirect_uri)
            username = request.form["username"]
            network.profiles[account_id] = UserProfile(id=account_id, username=username)
            result = {"code": code}
        else:
            result = {"error": "access_denied", "error_reason": "user_denied"}
        query = urlencode({**result, "state": request.args.get("state", "")})
        return redirect(f"{redirect_uri}?{query}#_")

    @blueprint.post("/oauth/access_token")
    def exchange_code() -> ResponseReturnValue:
        account_id, redirect_uri = grants.pop(request.form["code"], (None, None))
        if (
            redirect_uri != request.form["redirect_uri"]
            or request.form["client_secret"] != network.app_secret
        ):
            message = "Matching code was not found or was already used"
            return {"error_type": "OAuthException", "code": 400, "error_message": message}, 400
        token = f"{SHORT_LIVED_TOKEN_PREFIX}{account_id}"
        return {"access_token": token, "user_id": account_id, "permissions": SCOPES}

    @blueprint.get("/access_token")
    def extend_token() -> JsonObject:
        if request.args["client_secret"] != network.app_secret:
            raise GraphError(ErrorKind.INVALID_PARAMETER)
        return issue_token(authenticate_account(SHORT_LIVED_TOKEN_PREFIX))

    @blueprint.get("/refresh_access_token")
    def refresh_token() -> JsonObject:
        return issue_token(authenticate_account())

    def issue_token(account_id: str) -> JsonObject:
        network.consume_behavior(account_id, request.path).apply_delay_and_error()
        return {
            "access_token": f"{TOKEN_PREFIX}{account_id}",
            "token_type": "bearer",
            "expires_in": TOKEN_LIFETIME_SECONDS,
        }

    return blueprint
