from uuid import uuid4

from leadlight.contacts.models import Note
from tests.factories.accounts import WorkspaceFactory
from tests.factories.contacts import NoteFactory
from tests.support.database import count_rows, reload


def post_note(client, contact, body="Call in spring", note_id=None):
    return client.post(
        f"/contacts/{contact.id}/notes", json={"id": note_id or uuid4(), "body": body}
    )


def test_note_records_its_author(client, owner, contact):
    post_note(client, contact)

    [note] = client.get(f"/contacts/{contact.id}/notes").json["items"]

    assert (note["authorId"], note["authorName"]) == (str(owner.id), owner.name)


def test_retried_request_adds_one_note(client, contact):
    note_id = uuid4()

    post_note(client, contact, note_id=note_id)
    post_note(client, contact, note_id=note_id)

    assert count_rows(Note) == 1


def test_note_id_of_another_workspace_is_not_overwritten(client, contact):
    foreign_note = NoteFactory(workspace_id=WorkspaceFactory().id, body="Private")

    response = post_note(client, contact, note_id=foreign_note.id)

    assert response.status_code == 404
    assert reload(foreign_note).body == "Private"


def test_note_longer_than_2000_characters_is_refused(client, contact):
    assert list(post_note(client, contact, "x" * 2001).json["error"]["fields"]) == ["body"]


def test_note_can_be_edited(client, contact):
    note = NoteFactory(contact=contact)

    client.patch(f"/contacts/{contact.id}/notes/{note.id}", json={"body": "Edited"})

    assert reload(note).body == "Edited"


def test_note_can_be_deleted(client, contact):
    note = NoteFactory(contact=contact)

    client.delete(f"/contacts/{contact.id}/notes/{note.id}")

    assert count_rows(Note) == 0
