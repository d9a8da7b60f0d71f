"""Contact search by handle, name or email."""

from sqlalchemy import func, or_, select

from leadlight.caller import Caller
from leadlight.contacts.columns import CONTACT_SUMMARY_COLUMNS
from leadlight.contacts.models import Contact
from leadlight.contacts.schemas import ContactPage, ContactQuery, ContactSearchResult
from leadlight.inbox.models import Conversation
from leadlight.pagination import Keyset, fetch_rows, load_page
from leadlight.pipeline.models import Lead
from leadlight.text import fold_text

MAX_SEARCH_WORDS = 8

_SELECT_RESULTS = select(
    *CONTACT_SUMMARY_COLUMNS,
    Contact.lifetime_value_minor,
    Contact.last_event_at,
    select(Lead.stage_id).where(Lead.contact_id == Contact.id).label("stage_id"),
    select(Conversation.id).where(Conversation.contact_id == Contact.id).label("conversation_id"),
)
_KEYSET = Keyset(Contact.last_event_at, Contact.id)


def search_contacts(caller: Caller, query: ContactQuery) -> ContactPage:
    """Return the contacts that contain every word, the most recently active first.

    An exact handle or email comes before them, however long ago that person was active.
    """
    search_text = fold_text(query.query).lstrip("@ ")
    in_workspace = _SELECT_RESULTS.where(Contact.workspace_id == caller.workspace_id)
    if not search_text:
        return load_page(ContactPage, caller, query, in_workspace, _KEYSET)

    is_exact_match = or_(Contact.handle == search_text, Contact.email == search_text)
    partial_matches = in_workspace.where(
        ~func.coalesce(is_exact_match, False),
        *(
            Contact.search_text.contains(word, autoescape=True)
            for word in search_text.split()[:MAX_SEARCH_WORDS]
        ),
    )
    page = load_page(ContactPage, caller, query, partial_matches, _KEYSET)
    if query.cursor is None:
        exact_rows = fetch_rows(in_workspace.where(is_exact_match))
        page.items[:0] = map(ContactSearchResult.model_validate, exact_rows)
    return page
