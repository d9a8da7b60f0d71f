from uuid import UUID

from leadlight.accounts.authentication import create_authenticated_blueprint, get_caller
from leadlight.inbox import conversations, queries, replies, saved_replies
from leadlight.inbox.schemas import (
    AwaitingReplySummary,
    ConversationPage,
    ConversationQuery,
    ConversationResponse,
    ConversationUpdate,
    MessageCreate,
    MessagePage,
    MessageResponse,
    MessageRetry,
    SavedReplyCreate,
    SavedReplyPage,
    SavedReplyResponse,
    SavedReplyUpdate,
)
from leadlight.pagination import PageQuery

blueprint = create_authenticated_blueprint("inbox")


@blueprint.get("/conversations")
@blueprint.input(ConversationQuery, location="query", arg_name="query")
@blueprint.output(ConversationPage)
def list_conversations(query: ConversationQuery) -> ConversationPage:
    return queries.list_conversations(get_caller(), query)


@blueprint.get("/conversations/awaiting-reply")
@blueprint.output(AwaitingReplySummary)
def summarize_awaiting_reply() -> AwaitingReplySummary:
    return queries.summarize_awaiting_reply(get_caller().workspace_id)


@blueprint.get("/conversations/<uuid:conversation_id>")
@blueprint.output(ConversationResponse)
def get_conversation(conversation_id: UUID) -> ConversationResponse:
    return queries.get_conversation(get_caller(), conversation_id)


@blueprint.patch("/conversations/<uuid:conversation_id>")
@blueprint.input(ConversationUpdate, arg_name="body")
@blueprint.output(ConversationResponse)
def update_conversation(conversation_id: UUID, body: ConversationUpdate) -> ConversationResponse:
    return conversations.update_conversation(get_caller(), conversation_id, body)


@blueprint.get("/conversations/<uuid:conversation_id>/messages")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(MessagePage)
def list_messages(conversation_id: UUID, query: PageQuery) -> MessagePage:
    return queries.list_messages(get_caller(), conversation_id, query)


@blueprint.post("/conversations/<uuid:conversation_id>/messages")
@blueprint.input(MessageCreate, arg_name="body")
@blueprint.output(MessageResponse, status_code=201)
@blueprint.doc(responses={409: "automation_running, window_closed, not_connected, token_expired"})
def send_reply(conversation_id: UUID, body: MessageCreate) -> MessageResponse:
    return replies.send_reply(get_caller(), conversation_id, body)


@blueprint.post("/messages/<uuid:message_id>/retry")
@blueprint.input(MessageRetry, arg_name="body")
@blueprint.output(MessageResponse)
@blueprint.doc(responses={409: "not_retryable, or any code of sending a reply"})
def retry_message(message_id: UUID, body: MessageRetry) -> MessageResponse:
    return replies.retry_message(get_caller(), message_id, body)


@blueprint.get("/saved-replies")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(SavedReplyPage)
def list_saved_replies(query: PageQuery) -> SavedReplyPage:
    return saved_replies.list_saved_replies(get_caller(), query)


@blueprint.post("/saved-replies")
@blueprint.input(SavedReplyCreate, arg_name="body")
@blueprint.output(SavedReplyResponse, status_code=201)
def create_saved_reply(body: SavedReplyCreate) -> SavedReplyResponse:
    return saved_replies.create_saved_reply(get_caller(), body)


@blueprint.patch("/saved-replies/<uuid:reply_id>")
@blueprint.input(SavedReplyUpdate, arg_name="body")
@blueprint.output(SavedReplyResponse)
def update_saved_reply(reply_id: UUID, body: SavedReplyUpdate) -> SavedReplyResponse:
    return saved_replies.update_saved_reply(get_caller(), reply_id, body)


@blueprint.delete("/saved-replies/<uuid:reply_id>")
@blueprint.output({}, status_code=204)
def delete_saved_reply(reply_id: UUID) -> str:
    saved_replies.delete_saved_reply(get_caller(), reply_id)
    return ""
