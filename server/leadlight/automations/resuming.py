"""Resuming a stopped conversation, which only the web console offers."""

from uuid import UUID

from leadlight.automations.flow import list_runs
from leadlight.automations.freebie_mail import queue_follow_up
from leadlight.automations.models import AutomationRun, RunStatus
from leadlight.caller import Caller
from leadlight.change_log.service import commit_changes
from leadlight.clock import get_current_time
from leadlight.inbox.conversations import lock_conversation, set_automation_state
from leadlight.inbox.messages import find_message, queue_message
from leadlight.inbox.models import (
    AutomationState,
    AutomationStep,
    Conversation,
    FailureCode,
    Message,
)
from leadlight.inbox.queries import list_conversations
from leadlight.inbox.reply_window import is_reply_window_open
from leadlight.inbox.schemas import ConversationPage, ConversationQuery


def list_stopped_conversations(
    caller: Caller, cursor: str | None = None, archived: bool = False
) -> ConversationPage:
    query = ConversationQuery(
        automation_state=AutomationState.STOPPED, archived=archived, cursor=cursor
    )
    return list_conversations(caller, query)


def resume_automation(workspace_id: UUID, conversation_id: UUID) -> None:
    """Queue the step that the stop prevented. With no step left, the state becomes `none`."""
    conversation = lock_conversation(workspace_id, conversation_id)
    if conversation.automation_state == AutomationState.STOPPED:
        runs = list_runs(conversation.contact_id)
        is_running = any(run.is_in_progress for run in runs)
        set_automation_state(
            conversation, AutomationState.RUNNING if is_running else AutomationState.NONE
        )
        for run in runs:
            _resume_run(conversation, run)
    commit_changes()


def _resume_run(conversation: Conversation, run: AutomationRun) -> None:
    if run.status == RunStatus.AWAITING_EMAIL:
        _resume_opening(conversation, run)
    elif run.status == RunStatus.MAIL_QUEUED:
        run.mail_due_at = get_current_time()
    elif run.status == RunStatus.MAIL_SENT and is_reply_window_open(conversation):
        _resume_follow_up(conversation, run)


def _resume_opening(conversation: Conversation, run: AutomationRun) -> None:
    opening = _find_step(conversation, run, AutomationStep.OPENING)
    if opening is not None and opening.failure_code == FailureCode.CANCELLED:
        queue_message(conversation, opening)


def _resume_follow_up(conversation: Conversation, run: AutomationRun) -> None:
    follow_up = _find_step(conversation, run, AutomationStep.FOLLOW_UP)
    if follow_up is None:
        queue_follow_up(conversation, run)
    elif follow_up.failure_code == FailureCode.CANCELLED:
        queue_message(conversation, follow_up)
        set_automation_state(conversation, AutomationState.RUNNING)


def _find_step(
    conversation: Conversation, run: AutomationRun, step: AutomationStep
) -> Message | None:
    return find_message(
        Message.conversation_id == conversation.id,
        Message.automation_id == run.automation_id,
        Message.automation_step == step,
    )
