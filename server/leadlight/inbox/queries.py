"""Reading conversations and messages."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import JSON, func, literal_column, select

from leadlight.accounts.models import User
from leadlight.caller import Caller
from leadlight.change_log.entity_type import EntityType
from leadlight.contacts.columns import CONTACT_SUMMARY
from leadlight.contacts.models import Contact
from leadlight.contacts.service import CONTACT
from leadlight.database import db
from leadlight.errors import require_found
from leadlight.inbox.models import (
    IS_AUTOMATED,
    IS_PRIVATE_REPLY,
    IS_SENDING,
    AutomationState,
    Conversation,
    Message,
)
from leadlight.inbox.reply_window import IS_AWAITING_REPLY, REPLY_WINDOW
from leadlight.inbox.schemas import (
    AwaitingReplySummary,
    ConversationPage,
    ConversationQuery,
    ConversationResponse,
    MessagePage,
    MessageResponse,
)
from leadlight.pagination import Keyset, PageQuery, fetch_rows, load_live_page

PREVIEW_LENGTH = 160


_MESSAGE_SUMMARY_COLUMNS = (
    Message.id,
    Message.direction,
    IS_AUTOMATED.label("automated"),
    Message.story_kind,
    Message.status,
    Message.is_unsent.label("unsent"),
)
_NEWEST_MESSAGE = (
    select(
        *_MESSAGE_SUMMARY_COLUMNS,
        func.left(Message.text, literal_column(str(PREVIEW_LENGTH))).label("text"),
        literal_column("messages.attachments -> 0 ->> 'kind'").label("attachment_kind"),
    )
    .where(Message.conversation_id == Conversation.id)
    .order_by(Message.sent_at.desc(), Message.id.desc())
    .limit(literal_column("1"))
    .correlate(Conversation)
    .subquery("newest_message")
)
# Not EXISTS: PostgreSQL would hash every queued message for each page.
_HAS_QUEUED_OPENING = (Conversation.automation_state == AutomationState.RUNNING) & (
    select(func.count() > 0)
    .where(Message.conversation_id == Conversation.id, IS_SENDING, IS_PRIVATE_REPLY)
    .scalar_subquery()
)

_SELECT_CONVERSATIONS = select(
    Conversation.id,
    Conversation.contact_id,
    Conversation.last_message_at,
    Conversation.last_inbound_at,
    Conversation.archived,
    Conversation.automation_state,
    Conversation.unreplied,
    IS_AWAITING_REPLY.is_(True).label("awaiting_reply"),
    _HAS_QUEUED_OPENING.label("opening_queued"),
    CONTACT_SUMMARY,
    select(func.row_to_json(_NEWEST_MESSAGE.table_valued(), type_=JSON)).label("last_message"),
).join_from(Conversation, Contact)
_NEWEST_FIRST = Keyset(Conversation.last_message_at, Conversation.id)
_SOONEST_CLOSE_FIRST = Keyset(Conversation.last_inbound_at, Conversation.id, is_descending=False)

_SELECT_MESSAGES = select(
    *_MESSAGE_SUMMARY_COLUMNS,
    Message.conversation_id,
    Message.text,
    Message.sent_at,
    Message.attachments,
    Message.story_url,
    Message.author_id,
    User.name.label("author_name"),
    Message.failure_code,
    (Message.edit_count > 0).label("edited"),
).outerjoin_from(Message, User)
_MESSAGE_KEYSET = Keyset(Message.sent_at, Message.id)


def load_conversations(conversation_ids: Collection[UUID]) -> list[ConversationResponse]:
    rows = fetch_rows(_SELECT_CONVERSATIONS.where(Conversation.id.in_(conversation_ids)))
    return [ConversationResponse.model_validate(row) for row in rows]


def load_messages(message_ids: Collection[UUID]) -> list[MessageResponse]:
    rows = fetch_rows(_SELECT_MESSAGES.where(Message.id.in_(message_ids)))
    return [MessageResponse.model_validate(row) for row in rows]


CONVERSATION = EntityType("conversation", "conversation.updated", load_conversations)
MESSAGE = EntityType("message", "message.updated", load_messages)


def list_conversations(caller: Caller, query: ConversationQuery) -> ConversationPage:
    statement = _SELECT_CONVERSATIONS.where(
        Conversation.workspace_id == caller.workspace_id, Conversation.archived == query.archived
    )
    if query.automation_state is not None:
        statement = statement.where(Conversation.automation_state == query.automation_state)
    if query.awaiting_reply:
        statement = statement.where(IS_AWAITING_REPLY)
    keyset = _SOONEST_CLOSE_FIRST if query.awaiting_reply else _NEWEST_FIRST
    return load_live_page(
        ConversationPage, caller, query, statement, keyset, _find_changed_conversation_ids
    )


def get_conversation(caller: Caller, conversation_id: UUID) -> ConversationResponse:
    statement = _SELECT_CONVERSATIONS.where(
        Conversation.id == conversation_id, Conversation.workspace_id == caller.workspace_id
    )
    row = db.session.execute(statement).mappings().first()
    return ConversationResponse.model_validate(require_found(row, "Conversation"))


def summarize_awaiting_reply(workspace_id: UUID) -> AwaitingReplySummary:
    count, oldest_inbound_at = db.session.execute(
        select(func.count(), func.min(Conversation.last_inbound_at)).where(
            Conversation.workspace_id == workspace_id, IS_AWAITING_REPLY
        )
    ).one()
    closes_at = None if oldest_inbound_at is None else oldest_inbound_at + REPLY_WINDOW
    return AwaitingReplySummary(count=count, next_window_closes_at=closes_at)


def list_awaiting_reply(caller: Caller, limit: int) -> list[ConversationResponse]:
    """Return the `limit` conversations awaiting a reply whose windows close soonest."""
    return list_conversations(caller, ConversationQuery(awaiting_reply=True, limit=limit)).items


def list_messages(caller: Caller, conversation_id: UUID, query: PageQuery) -> MessagePage:
    statement = _SELECT_MESSAGES.where(
        Message.conversation_id == conversation_id, Message.workspace_id == caller.workspace_id
    )
    page = load_live_page(
        MessagePage, caller, query, statement, _MESSAGE_KEYSET, MESSAGE.find_changed_ids
    )
    if not page.items:
        get_conversation(caller, conversation_id)
    return page


def _find_changed_conversation_ids(caller: Caller, since: int) -> set[UUID]:
    """A conversation's row also shows its contact, so it changes when the contact does."""
    contact_ids = CONTACT.find_changed_ids(caller, since)
    conversation_ids = db.session.scalars(
        select(Conversation.id).where(Conversation.contact_id.in_(contact_ids))
    )
    return CONVERSATION.find_changed_ids(caller, since).union(conversation_ids)
