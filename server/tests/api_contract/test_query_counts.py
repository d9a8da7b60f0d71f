import json

import pytest
from sqlalchemy import event

from leadlight.contacts.models import Contact
from leadlight.database import db
from leadlight.inbox.models import Conversation
from tests.api_contract.operations import (
    OPERATIONS,
    SESSION_OPERATIONS,
    build_request,
    send_request,
)
from tests.api_contract.rows import create_rows
from tests.factories.contacts import NoteFactory, TimelineEventFactory
from tests.factories.inbox import MessageFactory

ADDED_ROW_COUNT = 4

READ_OPERATIONS = [name for name in SESSION_OPERATIONS if name.startswith("GET ")]
LIST_OPERATIONS = [
    name for name in READ_OPERATIONS if 'Page"' in json.dumps(OPERATIONS[name]["responses"]["200"])
]


@pytest.fixture
def read_all(client, ids):
    """Return a function that gives each read's statement count and each list's length."""
    statements = []

    def record_statement(connection, cursor, statement, *details):
        statements.append(statement)

    def send_reads():
        statement_counts, item_counts = {}, {}
        for name in READ_OPERATIONS:
            statements.clear()
            response = send_request(client, build_request(name, ids), query_string={})
            statement_counts[name] = len(statements)
            if name in LIST_OPERATIONS:
                item_counts[name] = len(response.json["items"])
        return statement_counts, item_counts

    event.listen(db.engine, "before_cursor_execute", record_statement)
    yield send_reads
    event.remove(db.engine, "before_cursor_execute", record_statement)


def add_rows_to_every_list(client, workspace, ids):
    contact = db.session.get(Contact, ids["contact_id"])
    conversation = db.session.get(Conversation, ids["conversation_id"])
    for _ in range(ADDED_ROW_COUNT):
        create_rows(client, workspace.id)
        NoteFactory(contact=contact)
        TimelineEventFactory(contact=contact)
        MessageFactory(conversation=conversation)


def test_no_read_runs_more_statements_for_more_rows(client, workspace, ids, read_all):
    statement_counts_before, item_counts_before = read_all()
    add_rows_to_every_list(client, workspace, ids)

    statement_counts, item_counts = read_all()

    assert [name for name in LIST_OPERATIONS if item_counts[name] <= item_counts_before[name]] == []
    assert statement_counts == statement_counts_before
