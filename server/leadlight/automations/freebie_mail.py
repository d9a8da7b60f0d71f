"""Sending the freebie mail at most once, and then the follow-up DM that announces it."""

import logging
from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from uuid import UUID

from flask import render_template
from flask_mail import Message
from sqlalchemy import ColumnElement, select

from leadlight.automations.flow import list_runs, queue_step
from leadlight.automations.freebies import Freebie, build_freebie_link, load_freebie
from leadlight.automations.models import Automation, AutomationRun, RunStatus
from leadlight.change_log.service import commit_changes
from leadlight.clock import get_current_time
from leadlight.contacts.models import TimelineEventType
from leadlight.contacts.timeline import add_timeline_event
from leadlight.database import db
from leadlight.inbox.conversations import (
    find_and_lock_conversation,
    request_reply,
    set_automation_state,
)
from leadlight.inbox.models import AutomationState, AutomationStep, Conversation
from leadlight.inbox.sending import send_queued_messages
from leadlight.integrations.container import get_integrations
from leadlight.integrations.smtp import NamedSenderMessage
from leadlight.jobs import celery_app, compute_backoff, enqueue_task
from leadlight.text import collapse_whitespace

logger = logging.getLogger(__name__)

# The mailer's timeout applies to each SMTP operation, and this one to all of them together.
SMTP_TIMEOUT_SECONDS = 30
CLAIM_TIMEOUT = timedelta(seconds=2 * SMTP_TIMEOUT_SECONDS)
# With exponential backoff, the last attempt is about an hour after the first.
MAX_MAIL_ATTEMPTS = 12
MAX_MAILS_PER_SWEEP = 50


def enqueue_due_mail(*conditions: ColumnElement[bool]) -> None:
    run_ids = db.session.scalars(
        select(AutomationRun.id)
        .where(AutomationRun.mail_due_at <= get_current_time(), *conditions)
        .order_by(AutomationRun.mail_due_at)
        .limit(MAX_MAILS_PER_SWEEP)
    )
    for run_id in run_ids:
        enqueue_task(send_freebie_mail, str(run_id))


@celery_app.task(soft_time_limit=SMTP_TIMEOUT_SECONDS)
def send_freebie_mail(run_id: str) -> None:
    mail = _claim_mail(UUID(run_id))
    commit_changes()
    if mail is None:
        return
    send_error = None
    try:
        get_integrations().mailer.send(mail)
    except OSError as error:
        logger.warning("Sending the mail of run %s failed: %s", run_id, type(error).__name__)
        send_error = error
    if (locked_run := _lock_run(UUID(run_id))) is None:
        return
    conversation, run = locked_run
    if send_error is None:
        _record_mail_sent(conversation, run, mail)
    else:
        _record_mail_error(conversation, run, send_error)
    commit_changes()
    enqueue_task(send_queued_messages, str(conversation.id))


def queue_follow_up(conversation: Conversation, run: AutomationRun) -> None:
    automation = db.session.get_one(Automation, run.automation_id)
    queue_step(conversation, automation, AutomationStep.FOLLOW_UP)


def _lock_run(run_id: UUID) -> tuple[Conversation, AutomationRun] | None:
    conversation = find_and_lock_conversation(
        Conversation.contact_id == AutomationRun.contact_id, AutomationRun.id == run_id
    )
    run = db.session.get(AutomationRun, run_id, populate_existing=True)
    return None if conversation is None or run is None else (conversation, run)


def _claim_mail(run_id: UUID) -> Message | None:
    if (locked_run := _lock_run(run_id)) is None:
        return None
    conversation, run = locked_run
    freebie = load_freebie(run_id)
    now = get_current_time()
    if freebie is None or run.mail_due_at is None or run.mail_due_at > now:
        return None
    if run.status == RunStatus.MAIL_CLAIMED:
        _record_mail_failure(conversation, run, "Freebie email not confirmed")
        return None
    if conversation.automation_state == AutomationState.STOPPED:
        run.mail_due_at = None
        return None
    run.status = RunStatus.MAIL_CLAIMED
    run.mail_due_at = now + CLAIM_TIMEOUT
    run.mail_attempt_count += 1
    return _build_mail(freebie)


def _build_mail(freebie: Freebie) -> Message:
    context = {"freebie": freebie, "link": build_freebie_link(freebie.run.id)}
    return NamedSenderMessage(
        sender_name=collapse_whitespace(freebie.creator_name),
        subject=collapse_whitespace(f"Here’s your copy of {freebie.title}"),
        recipients=[str(freebie.run.email)],
        body=render_template("freebies/mail.txt", **context),
        html=render_template("freebies/mail.html", **context),
    )


def _record_mail_sent(conversation: Conversation, run: AutomationRun, mail: Message) -> None:
    _finish_mail(conversation, run, RunStatus.MAIL_SENT, "Freebie email sent", mail.subject)
    if conversation.automation_state != AutomationState.STOPPED:
        queue_follow_up(conversation, run)


def _record_mail_error(conversation: Conversation, run: AutomationRun, error: OSError) -> None:
    if isinstance(error, SMTPRecipientsRefused) or run.mail_attempt_count >= MAX_MAIL_ATTEMPTS:
        _record_mail_failure(conversation, run, "Freebie email not sent")
    else:
        run.status = RunStatus.MAIL_QUEUED
        run.mail_due_at = get_current_time() + compute_backoff(run.mail_attempt_count)


def _record_mail_failure(conversation: Conversation, run: AutomationRun, summary: str) -> None:
    """Hand the conversation to a person, since the contact is still waiting for the freebie."""
    _finish_mail(conversation, run, RunStatus.MAIL_FAILED, summary, run.email)
    request_reply(conversation, get_current_time())
    has_active_run = any(other_run.is_in_progress for other_run in list_runs(run.contact_id))
    if conversation.automation_state == AutomationState.RUNNING and not has_active_run:
        set_automation_state(conversation, AutomationState.NONE)


def _finish_mail(
    conversation: Conversation,
    run: AutomationRun,
    status: RunStatus,
    summary: str,
    detail: str | None,
) -> None:
    run.status = status
    run.mail_due_at = None
    add_timeline_event(
        conversation.contact,
        TimelineEventType.EMAIL_SENT,
        str(run.id),
        get_current_time(),
        summary,
        detail,
    )
