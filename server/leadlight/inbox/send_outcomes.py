"""What Instagram's response to a send means for the claimed message."""

from leadlight.change_log.service import record_change
from leadlight.clock import get_current_time
from leadlight.database import db
from leadlight.inbox.message_timeline import delete_message_event
from leadlight.inbox.messages import (
    find_message_by_external_id,
    mark_failed,
    mark_sent,
    update_last_reply_time,
)
from leadlight.inbox.models import (
    AutomationState,
    Conversation,
    FailureCode,
    Message,
    MessageStatus,
)
from leadlight.inbox.queries import MESSAGE
from leadlight.inbox.receiving import apply_early_change
from leadlight.integrations.instagram import errors
from leadlight.jobs import compute_backoff

# With exponential backoff, a manual reply fails after 30 seconds, and an automated one after
# 3 hours, which outlasts an hourly rate limit.
MAX_MANUAL_ATTEMPTS = 5
MAX_AUTOMATED_ATTEMPTS = 14

_FAILURES_BY_ERROR: dict[type[errors.InstagramError], FailureCode] = {
    errors.WindowClosedError: FailureCode.WINDOW_CLOSED,
    errors.TokenInvalidError: FailureCode.TOKEN_EXPIRED,
    errors.AccessDeniedError: FailureCode.ACCESS_DENIED,
    errors.PermanentError: FailureCode.REJECTED,
    errors.RateLimitedError: FailureCode.RATE_LIMITED,
    errors.ConnectionFailedError: FailureCode.UNREACHABLE,
}
_TRANSIENT_FAILURES = {FailureCode.RATE_LIMITED, FailureCode.UNREACHABLE}
_ACCOUNT_FAILURES = {FailureCode.TOKEN_EXPIRED, FailureCode.ACCESS_DENIED}


def record_send_success(conversation: Conversation, message: Message, external_id: str) -> None:
    if message.external_id == external_id:
        return
    if other_message := find_message_by_external_id(message.workspace_id, external_id):
        _release_external_id(conversation, other_message)
    apply_early_change(message, external_id)
    mark_sent(conversation, message, external_id)


def record_send_error(
    conversation: Conversation, message: Message, error: errors.InstagramError
) -> None:
    failure_code = _FAILURES_BY_ERROR.get(type(error))
    if failure_code is None or message.status != MessageStatus.SENDING:
        # The outcome is unknown, or an echo has already confirmed the message.
        return
    is_automated = message.automation_step is not None
    if not _can_retry(message, failure_code):
        mark_failed(conversation, message, failure_code)
    elif is_automated and conversation.automation_state == AutomationState.STOPPED:
        mark_failed(conversation, message, FailureCode.CANCELLED)
    else:
        message.next_attempt_at = get_current_time() + compute_backoff(message.attempt_count)


def _can_retry(message: Message, failure_code: FailureCode) -> bool:
    if message.automation_step is None:
        return failure_code in _TRANSIENT_FAILURES and message.attempt_count < MAX_MANUAL_ATTEMPTS
    is_retryable = failure_code in _TRANSIENT_FAILURES | _ACCOUNT_FAILURES
    return is_retryable and message.attempt_count < MAX_AUTOMATED_ATTEMPTS


def _release_external_id(conversation: Conversation, message: Message) -> None:
    """Undo the handling of an echo that preceded its send response and matched wrongly."""
    if message.claimed_at is None:
        # Instagram altered the text, so the echo was stored as a separate manual reply.
        delete_message_event(message)
        record_change(message.workspace_id, MESSAGE, message.id)
        db.session.delete(message)
        update_last_reply_time(conversation)
    else:
        # The echo confirmed an older unconfirmed message with the same text.
        message.external_id = None
        mark_failed(conversation, message, FailureCode.NOT_CONFIRMED)
    db.session.flush()
