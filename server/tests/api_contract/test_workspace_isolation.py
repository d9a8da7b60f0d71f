import re
from dataclasses import asdict

import pytest
from sqlalchemy import select

from leadlight.database import db
from tests.api_contract.operations import (
    SESSION_OPERATIONS,
    build_request,
    get_sample,
    send_request,
)
from tests.api_contract.rows import create_rows

# These IDs are not looked up, so the response is the same as for an unused ID.
OTHER_EXPECTED_STATUSES = {
    ("GET /orders", "product_id"): 200,
    ("POST /media", "key"): 201,
    ("PUT /stories/{story_id}", "key"): 200,
    ("POST /conversations/{conversation_id}/messages", "message_id"): 422,
}


def list_id_names(name):
    return sorted(set(re.findall(r"\{(\w+)\}", f"{name} {asdict(get_sample(name))}")))


ID_OPERATIONS = list(filter(list_id_names, SESSION_OPERATIONS))


def read_workspace_rows(workspace_id):
    return {
        table.name: sorted(
            map(repr, db.session.execute(select(table).where(column == workspace_id)))
        )
        for table in db.metadata.sorted_tables
        if (column := table.c.get("id" if table.name == "workspaces" else "workspace_id"))
        is not None
    }


@pytest.fixture
def other_workspace_id(other_client):
    return other_client.get("/me").json["workspace"]["id"]


@pytest.fixture
def other_ids(other_client, other_workspace_id):
    return create_rows(other_client, other_workspace_id)


@pytest.mark.parametrize("name", ID_OPERATIONS)
def test_each_id_of_another_workspace_is_not_found(
    client, ids, other_ids, other_workspace_id, name
):
    rows_before = read_workspace_rows(other_workspace_id)

    statuses = {
        id_name: send_request(
            client, build_request(name, ids, {id_name: other_ids[id_name]})
        ).status_code
        for id_name in list_id_names(name)
    }

    assert statuses == {key: OTHER_EXPECTED_STATUSES.get((name, key), 404) for key in statuses}
    assert read_workspace_rows(other_workspace_id) == rows_before


def test_requests_with_only_another_workspaces_ids_change_nothing(
    client, ids, other_ids, other_workspace_id
):
    rows_before = read_workspace_rows(other_workspace_id)

    for name in ID_OPERATIONS:
        send_request(client, build_request(name, ids, other_ids))

    assert read_workspace_rows(other_workspace_id) == rows_before


@pytest.mark.parametrize("query", [{}, {"since": 0}])
def test_no_read_returns_a_row_of_another_workspace(client, ids, other_ids, query):
    read_names = [name for name in SESSION_OPERATIONS if name.startswith("GET ")]

    responses = {
        name: send_request(client, build_request(name, ids), query_string=query)
        for name in read_names
    }

    assert [
        (name, id_name)
        for name, response in responses.items()
        for id_name, other_id in other_ids.items()
        if str(other_id).encode() in response.data
    ] == []


def test_order_filter_with_another_workspaces_product_matches_nothing(client, other_ids):
    response = client.get("/orders", query_string={"productId": other_ids["product_id"]})

    assert response.json["items"] == []
