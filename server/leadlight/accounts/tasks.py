import logging
from datetime import timedelta

from sqlalchemy import delete

from leadlight.accounts.enrolment import create_user_link
from leadlight.accounts.instagram_connection import refresh_expiring_tokens
from leadlight.accounts.link_mail import send_password_reset
from leadlight.accounts.models import SignInChallenge, SingleUseToken, TokenPurpose, UserSession
from leadlight.clock import get_current_time
from leadlight.database import db
from leadlight.jobs import celery_app, periodic_task

logger = logging.getLogger(__name__)


@periodic_task(timedelta(hours=1))
def delete_expired_sessions() -> None:
    for model in (SignInChallenge, SingleUseToken, UserSession):
        db.session.execute(delete(model).where(model.expires_at < get_current_time()))
    db.session.commit()


@periodic_task(timedelta(hours=1))
def refresh_instagram_tokens() -> None:
    refresh_expiring_tokens()


@celery_app.task
def mail_password_reset(email: str) -> None:
    """A task, so that the response time of the request does not reveal whether `email` exists."""
    link = create_user_link(TokenPurpose.PASSWORD_RESET, email)
    if link is None:
        return
    try:
        send_password_reset(email, link)
    except OSError as error:
        logger.warning("Sending a password reset failed: %s", type(error).__name__)
