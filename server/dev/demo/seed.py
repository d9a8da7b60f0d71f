"""The demo business: a sourdough baker who sells guides and courses."""

from sqlalchemy import select

from dev.demo.audience import seed_audience
from dev.demo.featured import add_featured_journeys
from dev.demo.journey import DemoWorkspace
from dev.demo.leads import add_generated_journeys
from dev.demo.sales import add_demo_sales
from dev.settings import ACCOUNTS
from dev.workspaces import create_user, create_workspace
from leadlight.accounts.connections import record_connection_activity
from leadlight.accounts.models import Role, SocialConnection, User, Workspace
from leadlight.automations.models import Automation
from leadlight.database import db
from leadlight.inbox.models import SavedReply
from leadlight.pipeline.models import Stage

SAVED_REPLIES = {
    "Course link": "Hi {first_name}! Everything is here: https://example.com/sourdough-course",
    "Missing download": "Sorry, {first_name}! Search your inbox for “Maya Bakes”, spam too.",
    "Payment plan": "Yes, {first_name}, you can pay in three parts. Choose it at checkout.",
    "Thank you": "Thank you so much, {first_name}! Tag me in your next bake 🍞",
}


def add_demo_data(workspace: Workspace, owner: User, member: User) -> None:
    _add_rescue_automation(workspace)
    db.session.add_all(
        SavedReply(workspace_id=workspace.id, title=title, text=text)
        for title, text in SAVED_REPLIES.items()
    )
    stages = db.session.scalars(select(Stage).filter_by(workspace_id=workspace.id))
    automations = db.session.scalars(select(Automation).filter_by(workspace_id=workspace.id))
    demo_workspace = DemoWorkspace(
        id=workspace.id,
        owner_id=owner.id,
        member_id=member.id,
        stage_ids={stage.name: stage.id for stage in stages},
        automations={automation.keyword: automation for automation in automations},
    )
    add_featured_journeys(demo_workspace)
    add_generated_journeys(demo_workspace)
    demo_workspace.insert_rows()
    add_demo_sales(workspace, demo_workspace.list_buyers())
    seed_audience(workspace.id)
    record_connection_activity(SocialConnection, workspace.id)
    db.session.flush()


def _add_rescue_automation(workspace: Workspace) -> None:
    db.session.add(
        Automation(
            workspace_id=workspace.id,
            keyword="RESCUE",
            opening_message="Let’s save that starter! Which email should I send the plan to?",
            follow_up_message="Sent! Day 1 takes five minutes.",
            freebie_title="3-day starter rescue plan",
            freebie_url="https://example.com/starter-rescue-plan.pdf",
        )
    )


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
