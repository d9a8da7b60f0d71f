"""The demo business: a sourdough baker who sells guides and courses."""

from sqlalchemy import select

from dev.demo.audience import seed_audience
from dev.settings import ACCOUNTS
from dev.workspaces import create_user, create_workspace
from leadlight.accounts.models import Role, User, Workspace
from leadlight.database import db


def add_demo_data(workspace: Workspace, owner: User, member: User) -> None:
    seed_audience(workspace.id)
    db.session.flush()


def seed_demo_accounts() -> None:
    """Create the test logins and their workspace, unless they exist."""
    users = ACCOUNTS["users"]
    if db.session.scalar(select(User.id).filter_by(email=users["owner"]["email"])):
        return
    workspace = create_workspace()
    owner = create_user(**users["owner"], role=Role.OWNER, workspace_id=workspace.id)
    member = create_user(**users["member"], role=Role.MEMBER, workspace_id=workspace.id)
    create_user(**users["withoutWorkspace"], role=Role.OWNER, workspace_id=None)
    add_demo_data(workspace, owner, member)
    db.session.commit()
