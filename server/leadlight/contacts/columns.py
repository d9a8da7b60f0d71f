"""Column expressions for queries that join `contacts`."""

from typing import Any

from sqlalchemy import JSON, Label, func, literal_column, select
from sqlalchemy.orm import InstrumentedAttribute

from leadlight.contacts.models import Contact, Tag, TimelineEvent


def build_json_object(*columns: InstrumentedAttribute[Any]) -> Any:
    """Return `columns` as one JSON object keyed by column name, for a nested schema."""
    arguments: list[Any] = []
    for column in columns:
        arguments += [literal_column(f"'{column.key}'"), column]
    return func.json_build_object(*arguments, type_=JSON)


CONTACT_SUMMARY_COLUMNS = (
    Contact.id,
    Contact.handle,
    Contact.name,
    Contact.email,
    Contact.avatar_url,
)

CONTACT_SUMMARY: Label[Any] = build_json_object(*CONTACT_SUMMARY_COLUMNS).label("contact")

CONTACT_TAGS = func.array(
    select(Tag.name)
    .where(Tag.contact_id == Contact.id)
    .order_by(Tag.created_at, Tag.name)
    .correlate(Contact)
    .scalar_subquery()
).label("tags")

CONTACT_LAST_EVENT = (
    select(
        build_json_object(
            TimelineEvent.type,
            TimelineEvent.at,
            TimelineEvent.summary,
            TimelineEvent.detail,
            TimelineEvent.is_outbound,
        )
    )
    .where(TimelineEvent.contact_id == Contact.id)
    .order_by(TimelineEvent.at.desc(), TimelineEvent.id.desc())
    .limit(literal_column("1"))
    .correlate(Contact)
    .label("last_event")
)
