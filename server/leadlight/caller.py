from dataclasses import dataclass
from uuid import UUID


@dataclass(frozen=True, slots=True)
class Caller:
    """The signed-in user behind a request."""

    user_id: UUID
    session_id: UUID
    is_owner: bool
    workspace_id: UUID
    time_zone: str
    currency: str
    # Read with the session, and so before any row that the request returns.
    revision: int
