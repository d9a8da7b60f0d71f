"""Users and workspaces that the test logins can open."""

import secrets
from datetime import timedelta
from functools import cache
from uuid import UUID

from sqlalchemy import select

from dev.authenticator import encode_public_key
from dev.settings import ACCOUNTS, API_URL
from leadlight.accounts.models import (
    Passkey,
    Role,
    ShopConnection,
    SocialAuthorization,
    SocialConnection,
    User,
    Workspace,
)
from leadlight.accounts.passwords import hash_password
from leadlight.accounts.sessions import create_session
from leadlight.accounts.shop_connection import generate_webhook_secret
from leadlight.automations.models import Automation
from leadlight.clock import get_current_time
from leadlight.config import get_settings
from leadlight.database import db
from leadlight.pipeline.models import Stage, SystemStage
from leadlight.pipeline.stages import create_system_stages


@cache
def _get_password_hash() -> str:
    return hash_password(ACCOUNTS["password"])


def create_user(email: str, name: str, role: Role, workspace_id: UUID | None) -> User:
    user = User(
        email=email,
        name=name,
        role=role,
        workspace_id=workspace_id,
        password_hash=_get_password_hash(),
    )
    db.session.add(user)
    db.session.flush()
    db.session.add(
        Passkey(
            user_id=user.id,
            name="Software authenticator",
            credential_id=secrets.token_bytes(16),
            public_key=encode_public_key(),
        )
    )
    return user


def create_workspace(
    name: str = "Maya Bakes",
    time_zone: str = "America/New_York",
    currency: str = "USD",
    is_connected: bool = True,
) -> Workspace:
    """Create a workspace with the system stages, the stage "Hot" and the keyword GUIDE."""
    workspace = Workspace(name=name, time_zone=time_zone, currency=currency)
    db.session.add(workspace)
    db.session.flush()
    create_system_stages(workspace.id)
    _add_hot_stage(workspace)
    _add_guide_automation(workspace)
    if is_connected:
        _connect_accounts(workspace)
    db.session.flush()
    return workspace


def create_credentials(owner: User) -> dict[str, str | None]:
    """Open a session for `owner`, and return what a script needs to call the API and webhooks."""
    social = db.session.get(SocialConnection, owner.workspace_id)
    shop = db.session.get(ShopConnection, owner.workspace_id)
    return {
        "apiUrl": API_URL,
        "token": create_session(owner.id),
        "workspaceId": str(owner.workspace_id),
        "socialAccountId": social.account_id if social else None,
        "instagramAppSecret": get_settings().instagram_app_secret,
        "shopWebhookSecret": shop.webhook_secret if shop else None,
    }


def _add_hot_stage(workspace: Workspace) -> None:
    bought = db.session.scalars(
        select(Stage).filter_by(workspace_id=workspace.id, system_key=SystemStage.BOUGHT)
    ).one()
    db.session.add(Stage(workspace_id=workspace.id, name="Hot", position=bought.position))
    bought.position += 1


def _add_guide_automation(workspace: Workspace) -> None:
    db.session.add(
        Automation(
            workspace_id=workspace.id,
            keyword="GUIDE",
            opening_message="Hi! Where should I send the starter guide? Reply with your email.",
            follow_up_message="Done, it’s in your inbox. Happy baking!",
            freebie_title="Starter guide",
            freebie_url="https://example.com/starter-guide.pdf",
        )
    )


def _connect_accounts(workspace: Workspace) -> None:
    account_id = f"17841{secrets.randbelow(10**12):012d}"
    now = get_current_time()
    db.session.add(
        SocialConnection(
            workspace_id=workspace.id,
            account_id=account_id,
            username="maya.bakes",
            access_token=f"token-{account_id}",
            token_expires_at=now + timedelta(days=60),
            last_synced_at=now,
        )
    )
    db.session.add(
        SocialAuthorization(workspace_id=workspace.id, account_id=account_id, authorized_at=now)
    )
    secret = generate_webhook_secret()
    db.session.add(ShopConnection(workspace_id=workspace.id, webhook_secret=secret))
