from apiflask import APIBlueprint
from flask import request

from leadlight.accounts import connections, service, sign_in
from leadlight.accounts.authentication import create_authenticated_blueprint, get_caller
from leadlight.accounts.rate_limits import limit_password_failures
from leadlight.accounts.schemas import (
    ChallengeResponse,
    ConnectionsResponse,
    MeResponse,
    PasskeyOptionsResponse,
    PasskeyRequest,
    PasswordRequest,
    SessionResponse,
    WorkspaceResponse,
    WorkspaceUpdate,
)

sign_in_blueprint = APIBlueprint("sign_in", __name__)
blueprint = create_authenticated_blueprint("accounts")
mail_blueprint = APIBlueprint(
    "account_mail", __name__, enable_openapi=False, template_folder="templates"
)


def _get_challenge_token() -> str:
    return request.headers.get("Authorization", "").removeprefix("Bearer ")


@sign_in_blueprint.post("/auth/password")
@limit_password_failures
@sign_in_blueprint.input(PasswordRequest, arg_name="body")
@sign_in_blueprint.output(ChallengeResponse)
@sign_in_blueprint.doc(responses=[401, 429])
def verify_password(body: PasswordRequest) -> ChallengeResponse:
    return ChallengeResponse(challenge_token=sign_in.start_sign_in(body.email, body.password))


@sign_in_blueprint.post("/auth/passkey/options")
@sign_in_blueprint.output(PasskeyOptionsResponse)
@sign_in_blueprint.doc(security="ChallengeToken", responses=[401])
def create_passkey_options() -> PasskeyOptionsResponse:
    options = sign_in.create_passkey_options(_get_challenge_token())
    return PasskeyOptionsResponse.model_validate(options)


@sign_in_blueprint.post("/auth/passkey/verify")
@sign_in_blueprint.input(PasskeyRequest, arg_name="body")
@sign_in_blueprint.output(SessionResponse)
@sign_in_blueprint.doc(security="ChallengeToken", responses=[401, 403, 404])
def verify_passkey(body: PasskeyRequest) -> SessionResponse:
    return service.finish_sign_in(_get_challenge_token(), body.credential)


@blueprint.post("/auth/sign-out")
@blueprint.output({}, status_code=204)
def sign_out() -> str:
    service.sign_out(get_caller())
    return ""


@blueprint.get("/me")
@blueprint.output(MeResponse)
def get_me() -> MeResponse:
    return service.get_me(get_caller())


@blueprint.patch("/workspace")
@blueprint.input(WorkspaceUpdate, arg_name="body")
@blueprint.output(WorkspaceResponse)
@blueprint.doc(responses=[403])
def update_workspace(body: WorkspaceUpdate) -> WorkspaceResponse:
    return service.rename_workspace(get_caller(), body.name)


@blueprint.get("/connections")
@blueprint.output(ConnectionsResponse)
def get_connections() -> ConnectionsResponse:
    return connections.get_connections(get_caller().workspace_id)
