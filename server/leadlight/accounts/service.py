"""The signed-in user and their workspace."""

from collections.abc import Collection
from typing import Any
from uuid import UUID

from sqlalchemy import select

from leadlight.accounts.connections import CONNECTION
from leadlight.accounts.models import ShopConnection, SocialConnection, User, UserSession, Workspace
from leadlight.accounts.schemas import MeResponse, SessionResponse, WorkspaceResponse
from leadlight.accounts.sessions import create_session, revoke_sessions
from leadlight.accounts.sign_in import redeem_challenge
from leadlight.caller import Caller
from leadlight.change_log.entity_type import EntityType
from leadlight.change_log.service import commit_changes, record_change
from leadlight.currencies import get_currency_digits
from leadlight.database import db
from leadlight.errors import ApiError


def _load_workspaces(workspace_ids: Collection[UUID]) -> list[WorkspaceResponse]:
    rows = db.session.execute(
        select(
            Workspace.id,
            Workspace.name,
            Workspace.time_zone,
            Workspace.currency,
            SocialConnection.account_id.label("social_account_id"),
            ShopConnection.workspace_id.is_not(None).label("shop_connected"),
        )
        .outerjoin_from(Workspace, SocialConnection)
        .outerjoin_from(Workspace, ShopConnection)
        .where(Workspace.id.in_(workspace_ids))
    ).mappings()
    return [
        WorkspaceResponse(**row, currency_digits=get_currency_digits(row["currency"]))
        for row in rows
    ]


WORKSPACE = EntityType("workspace", "workspace.updated", _load_workspaces)


def commit_connection_change(workspace_id: UUID) -> None:
    """The workspace's row names its connections, so both entities change."""
    record_change(workspace_id, CONNECTION, workspace_id)
    record_change(workspace_id, WORKSPACE, workspace_id)
    commit_changes()


def finish_sign_in(challenge_token: str, credential: dict[str, Any]) -> SessionResponse:
    user = redeem_challenge(challenge_token, credential)
    if user.workspace_id is None:
        db.session.commit()
        raise ApiError(404, "no_workspace", "The user belongs to no workspace")
    token = create_session(user.id)
    db.session.commit()
    [workspace] = _load_workspaces([user.workspace_id])
    return SessionResponse(token=token, user=user, workspace=workspace)


def sign_out(caller: Caller) -> None:
    revoke_sessions(UserSession.id == caller.session_id)


def get_me(caller: Caller) -> MeResponse:
    [workspace] = _load_workspaces([caller.workspace_id])
    return MeResponse(user=db.session.get_one(User, caller.user_id), workspace=workspace)


def require_owner(caller: Caller) -> None:
    if not caller.is_owner:
        raise ApiError(403, "owner_required", "Only the workspace owner can change its settings")


def rename_workspace(caller: Caller, name: str) -> WorkspaceResponse:
    require_owner(caller)
    db.session.get_one(Workspace, caller.workspace_id).name = name
    record_change(caller.workspace_id, WORKSPACE, caller.workspace_id)
    commit_changes()
    [workspace] = _load_workspaces([caller.workspace_id])
    return workspace
