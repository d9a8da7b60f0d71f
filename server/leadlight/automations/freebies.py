"""The freebie's signed link and public page.

Mail scanners follow links, so only the page's button, a POST, records an open.
"""

from dataclasses import dataclass
from uuid import UUID

from itsdangerous import BadData, URLSafeSerializer
from sqlalchemy import select

from leadlight.accounts.models import Workspace
from leadlight.automations.models import Automation, AutomationRun
from leadlight.change_log.service import commit_changes
from leadlight.clock import get_current_time
from leadlight.config import get_settings
from leadlight.contact_lifecycle.emails import confirm_email
from leadlight.contacts.models import TimelineEventType
from leadlight.contacts.service import find_and_lock_contact
from leadlight.contacts.timeline import add_timeline_event
from leadlight.database import db
from leadlight.pipeline.models import SystemStage
from leadlight.pipeline.progress import advance_lead


@dataclass(frozen=True)
class Freebie:
    run: AutomationRun
    title: str
    url: str
    creator_name: str


def build_freebie_link(run_id: UUID) -> str:
    return f"{get_settings().public_url}/freebies/{_create_serializer().dumps(run_id.hex)}"


def load_freebie(run_id: UUID) -> Freebie | None:
    row = db.session.execute(
        select(AutomationRun, Automation.freebie_title, Automation.freebie_url, Workspace.name)
        .join_from(AutomationRun, Automation)
        .join(Workspace, Workspace.id == AutomationRun.workspace_id)
        .where(AutomationRun.id == run_id)
    ).first()
    return None if row is None else Freebie(*row)


def find_freebie(token: str) -> Freebie | None:
    """Return None if `token` is not ours, or its contact was deleted."""
    try:
        run_id = UUID(_create_serializer().loads(token))
    except BadData:
        return None
    return load_freebie(run_id)


def record_freebie_open(freebie: Freebie) -> None:
    run = freebie.run
    contact = find_and_lock_contact(run.workspace_id, id=run.contact_id)
    if contact is None:
        return
    now = get_current_time()
    is_first_open = add_timeline_event(
        contact,
        TimelineEventType.FREEBIE_OPENED,
        str(run.id),
        now,
        "Opened the freebie",
        freebie.title,
    )
    if is_first_open and run.email is not None:
        run.opened_at = now
        confirm_email(contact, run.email)
        advance_lead(contact, SystemStage.FREEBIE_OPENED)
    commit_changes()


def _create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(get_settings().secret_key, salt="freebie")
