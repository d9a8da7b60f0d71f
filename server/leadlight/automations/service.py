"""Managing a workspace's automations. The caller checks that the user may do so."""

from uuid import UUID

from sqlalchemy import func, select, true
from sqlalchemy.exc import IntegrityError

from leadlight.automations.models import Automation, AutomationRun
from leadlight.automations.schemas import AutomationRequest, AutomationSummary
from leadlight.database import db
from leadlight.errors import InvalidFieldError, require_found
from leadlight.inbox.models import FailureCode, Message, MessageStatus
from leadlight.pagination import fetch_rows

_MESSAGE_COUNTS = (
    select(
        func.count().filter(Message.status == MessageStatus.SENT).label("sent_count"),
        func.count().filter(Message.status == MessageStatus.SENDING).label("queued_count"),
        func.count().filter(Message.failure_code != FailureCode.CANCELLED).label("failed_count"),
    )
    .where(Message.automation_id == Automation.id)
    .lateral()
)
_RUN_COUNTS = (
    select(
        func.count().label("started_count"),
        func.count(AutomationRun.email).label("email_count"),
        func.count(AutomationRun.opened_at).label("opened_count"),
    )
    .where(AutomationRun.automation_id == Automation.id)
    .lateral()
)


def list_automations(workspace_id: UUID) -> list[AutomationSummary]:
    rows = fetch_rows(
        select(
            Automation.id,
            Automation.keyword,
            Automation.freebie_title,
            Automation.is_active,
            Automation.created_at,
            _MESSAGE_COUNTS,
            _RUN_COUNTS,
        )
        .join_from(Automation, _MESSAGE_COUNTS, true())
        .join(_RUN_COUNTS, true())
        .where(Automation.workspace_id == workspace_id)
        .order_by(Automation.created_at)
    )
    return [AutomationSummary.model_validate(row) for row in rows]


def get_automation(workspace_id: UUID, automation_id: UUID) -> Automation:
    statement = select(Automation).filter_by(id=automation_id, workspace_id=workspace_id)
    return require_found(db.session.scalar(statement), "Automation")


def create_automation(workspace_id: UUID, request: AutomationRequest) -> Automation:
    return _save_automation(Automation(workspace_id=workspace_id), request)


def update_automation(
    workspace_id: UUID, automation_id: UUID, request: AutomationRequest
) -> Automation:
    """A DM that is already queued keeps its text. Links already mailed open the new freebie."""
    return _save_automation(get_automation(workspace_id, automation_id), request)


def set_automation_active(workspace_id: UUID, automation_id: UUID, is_active: bool) -> None:
    """A paused automation starts no run. Contacts who have started one still get the freebie."""
    get_automation(workspace_id, automation_id).is_active = is_active
    db.session.commit()


def _save_automation(automation: Automation, request: AutomationRequest) -> Automation:
    for field, value in request:
        setattr(automation, field, value)
    db.session.add(automation)
    try:
        db.session.commit()
    except IntegrityError as error:
        db.session.rollback()
        problem = "is already used by another automation"
        raise InvalidFieldError("keyword", problem, "keyword_taken") from error
    return automation
