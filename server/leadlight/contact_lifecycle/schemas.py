from typing import Annotated

from leadlight.schemas import EmailAddress, RequestSchema, limit_text

CONTACT_NAME_MAX_LENGTH = 100


class ContactUpdate(RequestSchema):
    """An omitted field keeps its value, and null clears it."""

    name: Annotated[str, limit_text(CONTACT_NAME_MAX_LENGTH)] | None = None
    email: EmailAddress | None = None
    # Only a DM sets it, so it can only be dismissed.
    claimed_email: None = None


class MergeRequest(RequestSchema):
    email: EmailAddress
