from uuid import UUID

from leadlight.accounts.authentication import create_authenticated_blueprint, get_caller
from leadlight.contacts import notes, search, service, tags, timeline
from leadlight.contacts.schemas import (
    ContactPage,
    ContactQuery,
    ContactResponse,
    NoteCreate,
    NotePage,
    NoteResponse,
    NoteUpdate,
    TagPage,
    TagQuery,
    TagRequest,
    TimelinePage,
    TimelineQuery,
)
from leadlight.pagination import PageQuery

blueprint = create_authenticated_blueprint("contacts")


@blueprint.get("/contacts")
@blueprint.input(ContactQuery, location="query", arg_name="query")
@blueprint.output(ContactPage)
def search_contacts(query: ContactQuery) -> ContactPage:
    return search.search_contacts(get_caller(), query)


@blueprint.get("/contacts/<uuid:contact_id>")
@blueprint.output(ContactResponse)
def get_contact(contact_id: UUID) -> ContactResponse:
    return service.get_contact(get_caller(), contact_id)


@blueprint.get("/contacts/<uuid:contact_id>/timeline")
@blueprint.input(TimelineQuery, location="query", arg_name="query")
@blueprint.output(TimelinePage)
def list_timeline(contact_id: UUID, query: TimelineQuery) -> TimelinePage:
    return timeline.list_timeline(get_caller(), contact_id, query)


@blueprint.get("/tags")
@blueprint.input(TagQuery, location="query", arg_name="query")
@blueprint.output(TagPage)
def list_tags(query: TagQuery) -> TagPage:
    return tags.list_tags(get_caller(), query.query)


@blueprint.post("/contacts/<uuid:contact_id>/tags")
@blueprint.input(TagRequest, arg_name="body")
@blueprint.output(ContactResponse)
def add_tag(contact_id: UUID, body: TagRequest) -> ContactResponse:
    return tags.add_tag(get_caller(), contact_id, body.name)


@blueprint.delete("/contacts/<uuid:contact_id>/tags")
@blueprint.input(TagRequest, location="query", arg_name="query")
@blueprint.output(ContactResponse)
def remove_tag(contact_id: UUID, query: TagRequest) -> ContactResponse:
    return tags.remove_tag(get_caller(), contact_id, query.name)


@blueprint.get("/contacts/<uuid:contact_id>/notes")
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(NotePage)
def list_notes(contact_id: UUID, query: PageQuery) -> NotePage:
    return notes.list_notes(get_caller(), contact_id, query)


@blueprint.post("/contacts/<uuid:contact_id>/notes")
@blueprint.input(NoteCreate, arg_name="body")
@blueprint.output(NoteResponse, status_code=201)
def create_note(contact_id: UUID, body: NoteCreate) -> NoteResponse:
    return notes.create_note(get_caller(), contact_id, body)


@blueprint.patch("/contacts/<uuid:contact_id>/notes/<uuid:note_id>")
@blueprint.input(NoteUpdate, arg_name="body")
@blueprint.output(NoteResponse)
def update_note(contact_id: UUID, note_id: UUID, body: NoteUpdate) -> NoteResponse:
    return notes.update_note(get_caller(), contact_id, note_id, body.body)


@blueprint.delete("/contacts/<uuid:contact_id>/notes/<uuid:note_id>")
@blueprint.output({}, status_code=204)
def delete_note(contact_id: UUID, note_id: UUID) -> str:
    notes.delete_note(get_caller(), contact_id, note_id)
    return ""
