from datetime import timedelta

from sqlalchemy import delete

from leadlight.accounts.models import SignInChallenge, UserSession
from leadlight.clock import get_current_time
from leadlight.database import db
from leadlight.jobs import periodic_task


@periodic_task(timedelta(hours=1))
def delete_expired_sessions() -> None:
    now = get_current_time()
    db.session.execute(delete(SignInChallenge).where(SignInChallenge.expires_at < now))
    db.session.execute(delete(UserSession).where(UserSession.expires_at < now))
    db.session.commit()
