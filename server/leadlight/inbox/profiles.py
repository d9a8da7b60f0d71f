"""Fetching a contact's handle, name and avatar, which a DM webhook does not contain."""

import logging
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from leadlight.accounts.models import SocialConnection
from leadlight.change_log.service import commit_changes
from leadlight.clock import get_current_time
from leadlight.contacts.service import update_profile
from leadlight.database import db
from leadlight.inbox.connection import find_connection_failure, record_connection_error
from leadlight.inbox.conversations import find_and_lock_conversation
from leadlight.inbox.models import Conversation
from leadlight.integrations.container import get_integrations
from leadlight.integrations.instagram.errors import (
    AccessDeniedError,
    InstagramError,
    PermanentError,
    TokenInvalidError,
)
from leadlight.integrations.instagram.messaging import Profile
from leadlight.jobs import celery_app, enqueue_task

logger = logging.getLogger(__name__)

# An avatar's URL expires after a few days.
PROFILE_MAX_AGE = timedelta(days=2)
RETRY_DELAY = timedelta(minutes=5)
MAX_FETCHES_PER_SWEEP = 20


def schedule_profile_fetch(conversation: Conversation) -> None:
    now = get_current_time()
    fetched_at = conversation.contact.profile_fetched_at
    if fetched_at is None or now - fetched_at > PROFILE_MAX_AGE:
        conversation.profile_due_at = now


@celery_app.task
def fetch_profile(conversation_id: str) -> None:
    is_this_conversation = Conversation.id == UUID(conversation_id)
    now = get_current_time()
    conversation = find_and_lock_conversation(
        is_this_conversation, Conversation.profile_due_at <= now
    )
    if conversation is None:
        return
    conversation.profile_due_at = now + RETRY_DELAY
    connection = db.session.get(SocialConnection, conversation.workspace_id)
    social_user_id = conversation.contact.social_user_id
    db.session.commit()
    if connection is None or social_user_id is None or find_connection_failure(connection):
        return
    try:
        profile = get_integrations().instagram.messaging.fetch_profile(
            connection.access_token, social_user_id
        )
    except (PermanentError, AccessDeniedError):
        # The contact has given no consent or no longer exists. Their next message tries again.
        profile = None
    except InstagramError as error:
        logger.warning("Profile fetch for conversation %s failed: %s", conversation_id, error)
        if isinstance(error, TokenInvalidError):
            record_connection_error(connection, error)
            commit_changes()
        return
    if conversation := find_and_lock_conversation(is_this_conversation):
        _store_profile(conversation, profile)
        commit_changes()


def enqueue_due_profile_fetches() -> None:
    conversation_ids = db.session.scalars(
        select(Conversation.id)
        .where(Conversation.profile_due_at <= get_current_time())
        .order_by(Conversation.profile_due_at)
        .limit(MAX_FETCHES_PER_SWEEP)
    )
    for conversation_id in conversation_ids:
        enqueue_task(fetch_profile, str(conversation_id))


def _store_profile(conversation: Conversation, profile: Profile | None) -> None:
    conversation.profile_due_at = None
    if profile is not None:
        conversation.contact.profile_fetched_at = get_current_time()
        update_profile(conversation.contact, profile.username, profile.name, profile.avatar_url)
