"""Builds the rows that one person's comments, DMs and visits would have produced."""

import secrets
from collections import defaultdict
from dataclasses import dataclass, field
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid4

from leadlight.automations.models import Automation, AutomationRun, RunStatus
from leadlight.contacts.models import Contact, Note, Tag, TimelineEvent, TimelineEventType
from leadlight.database import Model, db
from leadlight.inbox.models import (
    AutomationState,
    AutomationStep,
    Conversation,
    Direction,
    Message,
    MessageStatus,
)
from leadlight.integrations.instagram.events import StoryContextKind
from leadlight.pipeline.models import Lead, LeadSource

INSERT_ORDER = (Contact, Lead, Conversation, Message, TimelineEvent, AutomationRun, Tag, Note)


@dataclass
class DemoWorkspace:
    """What every journey refers to, and the rows that they have produced so far."""

    id: UUID
    owner_id: UUID
    member_id: UUID
    stage_ids: dict[str, UUID]
    automations: dict[str, Automation]
    rows: dict[type[Model], list[Any]] = field(default_factory=lambda: defaultdict(list))

    def add_row(self, model: type[Model], **values: Any) -> Any:
        row = model(workspace_id=self.id, **values)
        self.rows[model].append(row)
        return row

    def insert_rows(self) -> None:
        for model in INSERT_ORDER:
            db.session.add_all(self.rows[model])
            db.session.flush()

    def list_buyers(self) -> list[Contact]:
        bought_id = self.stage_ids["Bought"]
        buyer_ids = {lead.contact_id for lead in self.rows[Lead] if lead.stage_id == bought_id}
        return [contact for contact in self.rows[Contact] if contact.id in buyer_ids]


class Journey:
    """Each method happens at `self.time` and returns the journey, so that calls read in order."""

    def __init__(
        self, workspace: DemoWorkspace, name: str, handle: str | None, started_at: datetime
    ) -> None:
        self.workspace = workspace
        self.time = started_at
        self.contact: Contact = workspace.add_row(
            Contact,
            id=uuid4(),
            name=name,
            handle=handle,
            social_user_id=str(10**15 + secrets.randbelow(10**15)) if handle else None,
            profile_fetched_at=started_at,
            first_seen_at=started_at,
            last_event_at=started_at,
        )
        self.lead: Any = None
        self.conversation: Any = None
        self.run: Any = None
        self.automation: Any = None
        self.last_message: Any = None

    def wait(self, **duration: float) -> "Journey":
        self.time += timedelta(**duration)
        return self

    def comment(self, keyword: str, text: str) -> "Journey":
        """Comment a keyword and receive its automation's opening DM."""
        self._ensure_lead(LeadSource.COMMENT_KEYWORD, keyword)
        self._add_event(TimelineEventType.COMMENT, f"Commented {keyword}", text)
        self.automation = self.workspace.automations[keyword]
        self.run = self._add_row(AutomationRun, automation_id=self.automation.id)
        self._send_automated(AutomationStep.OPENING, self.automation.opening_message)
        self.conversation.automation_state = AutomationState.RUNNING
        return self

    def write(self, text: str, story_url: str | None = None, **values: Any) -> "Journey":
        self._ensure_lead(LeadSource.STORY_REPLY if story_url else LeadSource.DM)
        summary = "Replied to your story" if story_url else "Sent a DM"
        story_kind = StoryContextKind.REPLY if story_url else None
        self._add_message(
            Direction.IN, summary, text, story_kind=story_kind, story_url=story_url, **values
        )
        self.conversation.last_inbound_at = self.conversation.reply_requested_at = self.time
        return self

    def receive_reply(self, text: str, is_from_member: bool = False) -> "Journey":
        author_id = self.workspace.member_id if is_from_member else self.workspace.owner_id
        self._add_message(Direction.OUT, "You replied", text, author_id=author_id)
        self.conversation.last_reply_at = self.time
        if self.conversation.automation_state == AutomationState.RUNNING:
            self.conversation.automation_state = AutomationState.STOPPED
        return self

    def receive_reminder(self) -> "Journey":
        self.run.is_reminded = True
        self._send_automated(AutomationStep.REMINDER, self.automation.reminder_message)
        return self

    def give_email(self, email: str, template: str = "{email}") -> "Journey":
        """Answer the opening DM, and receive the freebie and the follow-up DM."""
        self._add_message(Direction.IN, "Sent a DM", template.format(email=email))
        self.conversation.last_inbound_at = self.time
        self.contact.email = self.run.email = email
        self.run.status = RunStatus.MAIL_SENT
        self.wait(seconds=1)._add_event(TimelineEventType.DM, "Gave an email address", email)
        title = self.automation.freebie_title
        self.wait(seconds=1)._add_event(TimelineEventType.EMAIL_SENT, "Freebie email sent", title)
        self._send_automated(AutomationStep.FOLLOW_UP, self.automation.follow_up_message)
        self.conversation.automation_state = AutomationState.NONE
        return self.move_to("Email given")

    def sign_up(self, email: str) -> "Journey":
        self.contact.email = email
        self._ensure_lead(LeadSource.WEB_SIGNUP)
        self._add_event(TimelineEventType.WEB_VISIT, "Signed up on your website")
        return self.move_to("Email given")

    def open_freebie(self) -> "Journey":
        automation = self.automation or self.workspace.automations["GUIDE"]
        if self.run is not None:
            self.run.opened_at = self.time
        self._add_event(
            TimelineEventType.FREEBIE_OPENED, "Opened the freebie", automation.freebie_title
        )
        return self.move_to("Freebie opened")

    def visit(self, path: str) -> "Journey":
        self._add_event(TimelineEventType.WEB_VISIT, "Visited the sales page", path)
        return self

    def move_to(self, stage_name: str) -> "Journey":
        self.lead.stage_id = self.workspace.stage_ids[stage_name]
        self.lead.stage_changed_at = self.time
        return self

    def add_tags(self, *names: str) -> "Journey":
        for name in names:
            self._add_row(Tag, name=name)
        return self

    def add_note(self, body: str) -> "Journey":
        self._add_row(Note, body=body, author_id=self.workspace.owner_id, updated_at=self.time)
        return self

    def _add_row(self, model: type[Model], **values: Any) -> Any:
        return self.workspace.add_row(
            model, contact_id=self.contact.id, created_at=self.time, **values
        )

    def _ensure_lead(self, source: LeadSource, keyword: str | None = None) -> None:
        if self.lead is None:
            self.lead = self._add_row(Lead, source=source, keyword=keyword)
            self.move_to("DM sent")

    def _add_event(
        self,
        event_type: TimelineEventType,
        summary: str,
        detail: str | None = None,
        ref_id: UUID | None = None,
        *,
        is_outbound: bool = False,
    ) -> None:
        self.contact.last_event_at = self.time
        self.workspace.add_row(
            TimelineEvent,
            contact_id=self.contact.id,
            type=event_type,
            at=self.time,
            ref_id=str(ref_id or uuid4()),
            summary=summary,
            detail=detail,
            is_outbound=is_outbound,
        )

    def _send_automated(self, step: AutomationStep, text: str) -> None:
        self.wait(seconds=3)._add_message(
            Direction.OUT,
            "Automated DM sent",
            text,
            automation_id=self.automation.id,
            automation_step=step,
        )

    def _add_message(self, direction: Direction, summary: str, text: str, **values: Any) -> None:
        if self.conversation is None:
            self.conversation = self.workspace.add_row(
                Conversation, id=uuid4(), contact_id=self.contact.id
            )
        self.conversation.last_message_at = self.time
        self.last_message = self.workspace.add_row(
            Message,
            id=uuid4(),
            conversation_id=self.conversation.id,
            external_id=secrets.token_hex(16),
            direction=direction,
            text=text,
            sent_at=self.time,
            status=MessageStatus.SENT,
            **values,
        )
        self._add_event(
            TimelineEventType.DM,
            summary,
            text or None,
            self.last_message.id,
            is_outbound=direction == Direction.OUT,
        )
