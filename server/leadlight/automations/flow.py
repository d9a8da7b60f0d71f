"""The flow: keyword, opening DM, email address, freebie mail, follow-up DM.

The caller holds the contact's lock and commits. Workers then send what these functions queue.
"""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from leadlight.automations.email_addresses import find_email_address, remove_email_addresses
from leadlight.automations.keywords import contains_keyword, fold_keyword, remove_mentions
from leadlight.automations.models import Automation, AutomationRun, RunStatus
from leadlight.clock import get_current_time
from leadlight.contact_lifecycle.emails import capture_email
from leadlight.contacts.models import Contact, TimelineEventType
from leadlight.contacts.timeline import update_timeline_event
from leadlight.database import db
from leadlight.inbox.conversations import (
    get_or_create_conversation,
    request_reply,
    set_automation_state,
)
from leadlight.inbox.messages import (
    add_message,
    list_queued_automated_messages,
    mark_failed,
    queue_message,
)
from leadlight.inbox.models import (
    AutomationState,
    AutomationStep,
    Conversation,
    Direction,
    FailureCode,
    Message,
)
from leadlight.inbox.reply_window import is_reply_window_open


def find_automation(workspace_id: UUID, text: str) -> Automation | None:
    """Return the active automation whose keyword is in `text`. The longest keyword wins."""
    folded_text = fold_keyword(remove_mentions(remove_email_addresses(text)))
    automations = db.session.scalars(
        select(Automation).filter_by(workspace_id=workspace_id, is_active=True)
    )
    return max(
        (item for item in automations if contains_keyword(folded_text, item.folded_keyword)),
        key=lambda item: (len(item.folded_keyword), item.folded_keyword),
        default=None,
    )


def handle_keyword_comment(contact: Contact, automation: Automation, comment_id: str) -> None:
    now = get_current_time()
    conversation = get_or_create_conversation(contact, now)
    if conversation.automation_state == AutomationState.STOPPED:
        request_reply(conversation, now)
    elif _start_run(conversation, automation, list_runs(contact.id)) is not None:
        reply_to_comment_id = None if is_reply_window_open(conversation) else comment_id
        queue_step(conversation, automation, AutomationStep.OPENING, reply_to_comment_id)


def handle_inbound_message(
    conversation: Conversation, message: Message, automation: Automation | None
) -> None:
    """`automation` is the one whose keyword `message` contains, if any."""
    is_stopped = conversation.automation_state == AutomationState.STOPPED
    if is_stopped or not _consume_message(conversation, message, automation):
        request_reply(conversation, message.sent_at)


def list_runs(contact_id: UUID) -> Sequence[AutomationRun]:
    statement = select(AutomationRun).filter_by(contact_id=contact_id)
    return db.session.scalars(
        statement.order_by(AutomationRun.created_at).execution_options(populate_existing=True)
    ).all()


def queue_step(
    conversation: Conversation,
    automation: Automation,
    step: AutomationStep,
    comment_id: str | None = None,
) -> None:
    text = {
        AutomationStep.OPENING: automation.opening_message,
        AutomationStep.REMINDER: automation.reminder_message,
        AutomationStep.FOLLOW_UP: automation.follow_up_message,
    }[step]
    message = add_message(
        conversation,
        direction=Direction.OUT,
        text=text,
        automation_id=automation.id,
        automation_step=step,
        comment_id=comment_id,
    )
    set_automation_state(conversation, AutomationState.RUNNING)
    queue_message(conversation, message)


def _consume_message(
    conversation: Conversation, message: Message, automation: Automation | None
) -> bool:
    """Advance the contact's runs. Return whether `message` needs no answer from a person."""
    runs = list_runs(conversation.contact_id)
    new_run = None if automation is None else _start_run(conversation, automation, runs)
    waiting_runs = [run for run in runs if run.status == RunStatus.AWAITING_EMAIL]
    if new_run is None and not waiting_runs:
        return False
    queued_messages = list_queued_automated_messages(conversation)

    if email := find_email_address(message.text):
        _cancel_email_requests(conversation, queued_messages)
        _accept_email(
            conversation, message, email, [*waiting_runs, new_run] if new_run else waiting_runs
        )
        return True
    if is_reply_window_open(conversation):
        _convert_private_replies(conversation, queued_messages)
    if automation is not None and new_run is not None:
        queue_step(conversation, automation, AutomationStep.OPENING)
        return True
    if not queued_messages:
        _remind_once(conversation, message, waiting_runs[-1])
    return False


def _start_run(
    conversation: Conversation, automation: Automation, runs: Sequence[AutomationRun]
) -> AutomationRun | None:
    """Return the new run, or None if `runs` shows that the contact already had one."""
    if any(run.automation_id == automation.id for run in runs):
        return None
    run = AutomationRun(
        workspace_id=conversation.workspace_id,
        contact_id=conversation.contact_id,
        automation_id=automation.id,
    )
    db.session.add(run)
    return run


def _cancel_email_requests(conversation: Conversation, queued_messages: Sequence[Message]) -> None:
    for message in queued_messages:
        if message.automation_step != AutomationStep.FOLLOW_UP:
            mark_failed(conversation, message, FailureCode.CANCELLED)


def _convert_private_replies(
    conversation: Conversation, queued_messages: Sequence[Message]
) -> None:
    """In an open window, a private reply goes out as an ordinary DM, with no hourly limit."""
    for message in queued_messages:
        if message.comment_id is not None:
            message.comment_id = None
            queue_message(conversation, message)


def _accept_email(
    conversation: Conversation, message: Message, email: str, runs: Sequence[AutomationRun]
) -> None:
    contact = conversation.contact
    capture_email(contact, email)
    update_timeline_event(
        contact, TimelineEventType.DM, str(message.id), summary="Gave an email address"
    )
    for run in runs:
        run.email = email
        run.status = RunStatus.MAIL_QUEUED
        run.mail_due_at = get_current_time()
    set_automation_state(conversation, AutomationState.RUNNING)


def _remind_once(conversation: Conversation, message: Message, run: AutomationRun) -> None:
    precedes_opening = message.sent_at < run.created_at
    last_reply_at = conversation.last_reply_at
    has_manual_reply = last_reply_at is not None and last_reply_at > run.created_at
    if run.is_reminded or precedes_opening or has_manual_reply:
        return
    run.is_reminded = True
    automation = db.session.get_one(Automation, run.automation_id)
    queue_step(conversation, automation, AutomationStep.REMINDER)
