"""Fresh accounts for end-to-end tests, so that each test has its own workspace."""

import secrets
from typing import Any

from flask import Blueprint, Flask, request

from dev.demo.seed import add_demo_data
from dev.large.seed import seed_generated_workspace
from dev.settings import ACCOUNTS
from dev.workspaces import create_credentials, create_user, create_workspace
from leadlight.accounts.models import Role
from leadlight.accounts.sessions import create_session
from leadlight.database import db


def _generate_email(local_part: str) -> str:
    return f"{local_part}.{secrets.token_hex(3)}@example.com"


def create_fixtures_blueprint(leadlight_app: Flask) -> Blueprint:
    blueprint = Blueprint("fixtures", __name__)
    users = ACCOUNTS["users"]

    @blueprint.post("/workspaces")
    def create_test_workspace() -> dict[str, Any]:
        options = request.get_json()
        with leadlight_app.app_context():
            workspace = create_workspace(
                time_zone=options.get("timeZone", "America/New_York"),
                currency=options.get("currency", "USD"),
                is_connected=options.get("connected", True),
            )
            owner = create_user(
                _generate_email("maya"), users["owner"]["name"], Role.OWNER, workspace.id
            )
            member = create_user(
                _generate_email("jonas"), users["member"]["name"], Role.MEMBER, workspace.id
            )
            if options.get("demo"):
                add_demo_data(workspace, owner, member)
            credentials = {
                **create_credentials(owner),
                "memberToken": create_session(member.id),
                "email": owner.email,
                "memberEmail": member.email,
                "password": ACCOUNTS["password"],
            }
            db.session.commit()
        return credentials

    @blueprint.put("/generated-workspaces/<int:lead_count>")
    def open_generated_workspace(lead_count: int) -> dict[str, str | None]:
        """Return credentials for the workspace of `lead_count` leads, seeded on first use."""
        with leadlight_app.app_context():
            email = f"owner.{lead_count}@example.com"
            owner = seed_generated_workspace(email, users["owner"]["name"], lead_count)
            credentials = create_credentials(owner)
            db.session.commit()
        return credentials

    @blueprint.post("/users")
    def create_user_without_workspace() -> dict[str, str]:
        with leadlight_app.app_context():
            name = users["withoutWorkspace"]["name"]
            user = create_user(_generate_email("noor"), name, Role.OWNER, workspace_id=None)
            db.session.commit()
        return {"email": user.email, "password": ACCOUNTS["password"]}

    return blueprint
