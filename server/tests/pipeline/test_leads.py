from datetime import timedelta
from uuid import uuid4

import pytest

from leadlight.clock import get_current_time
from leadlight.pipeline.models import LeadSource
from tests.factories.accounts import WorkspaceFactory
from tests.factories.contacts import ContactFactory, TagFactory, TimelineEventFactory
from tests.factories.pipeline import LeadFactory, get_stage
from tests.support.api_client import get_item_ids
from tests.support.database import reload
from tests.support.sockets import get_payloads


@pytest.fixture
def bought_stage_id(workspace):
    return str(get_stage(workspace.id, "Bought").id)


def test_lead_row_carries_its_contact_tags_and_last_event(client, workspace):
    contact = ContactFactory(workspace_id=workspace.id, handle="nora.bakes")
    LeadFactory(contact=contact)
    TagFactory(contact=contact, name="baker")
    TimelineEventFactory(contact=contact, at=get_current_time() - timedelta(days=1), detail="Old")
    TimelineEventFactory(contact=contact, detail="Yes please")

    [lead] = client.get("/leads").json["items"]

    assert lead["contact"]["handle"] == "nora.bakes"
    assert lead["tags"] == ["baker"]
    assert lead["lastEvent"]["detail"] == "Yes please"


def test_paging_visits_leads_with_equal_timestamps_once(client, workspace):
    leads = LeadFactory.create_batch(5, workspace_id=workspace.id, created_at=get_current_time())

    first_page = client.get("/leads?limit=3")
    cursor = first_page.json["nextCursor"]
    second_page = client.get("/leads", query_string={"limit": 3, "cursor": cursor})

    expected_ids = sorted((str(lead.id) for lead in leads), reverse=True)
    assert get_item_ids(first_page) + get_item_ids(second_page) == expected_ids
    assert second_page.json["nextCursor"] is None


def test_invalid_cursor_is_named_in_the_error(client):
    response = client.get("/leads?cursor=nonsense")

    assert response.status_code == 422
    assert list(response.json["error"]["fields"]) == ["cursor"]


def test_filter_by_stage(client, workspace, bought_stage_id):
    LeadFactory(workspace_id=workspace.id)
    buyer = LeadFactory(workspace_id=workspace.id, stage_name="Bought")

    assert get_item_ids(client.get(f"/leads?stageId={bought_stage_id}")) == [str(buyer.id)]


def test_filter_by_source(client, workspace):
    LeadFactory(workspace_id=workspace.id)
    signup = LeadFactory(workspace_id=workspace.id, source=LeadSource.WEB_SIGNUP)

    assert get_item_ids(client.get("/leads?source=web_signup")) == [str(signup.id)]


def test_filter_by_tag_ignores_case(client, workspace):
    LeadFactory(workspace_id=workspace.id)
    contact = ContactFactory(workspace_id=workspace.id)
    tagged = LeadFactory(contact=contact)
    TagFactory(contact=contact, name="vip")

    assert get_item_ids(client.get("/leads?tag=VIP")) == [str(tagged.id)]


def test_move_updates_stage_and_stage_changed_at(client, workspace, bought_stage_id):
    created_at = get_current_time() - timedelta(days=2)
    lead = LeadFactory(workspace_id=workspace.id, created_at=created_at)

    client.patch(f"/leads/{lead.id}", json={"stageId": bought_stage_id})

    assert str(reload(lead).stage_id) == bought_stage_id
    assert lead.stage_changed_at > created_at


def test_move_emits_the_moved_row(client, workspace, bought_stage_id, emitted_events):
    lead = LeadFactory(workspace_id=workspace.id)

    response = client.patch(f"/leads/{lead.id}", json={"stageId": bought_stage_id})

    expected_payload = {"revision": 1, "eventCount": 1, "item": response.json}
    assert get_payloads(emitted_events, "lead.moved") == [expected_payload]


def test_move_to_the_current_stage_changes_nothing(client, workspace, emitted_events):
    lead = LeadFactory(workspace_id=workspace.id)

    response = client.patch(f"/leads/{lead.id}", json={"stageId": str(lead.stage_id)})

    assert response.status_code == 200
    assert emitted_events == []


def test_move_to_a_stage_of_another_workspace_is_not_found(client, workspace):
    lead = LeadFactory(workspace_id=workspace.id)
    foreign_stage = get_stage(WorkspaceFactory().id, "Bought")

    response = client.patch(f"/leads/{lead.id}", json={"stageId": str(foreign_stage.id)})

    assert response.status_code == 404


def test_bulk_move_moves_every_lead(client, workspace, bought_stage_id):
    leads = LeadFactory.create_batch(3, workspace_id=workspace.id)

    client.patch(
        "/leads", json={"leadIds": [lead.id for lead in leads], "stageId": bought_stage_id}
    )

    assert {str(reload(lead).stage_id) for lead in leads} == {bought_stage_id}


def test_bulk_move_with_an_unknown_lead_moves_none(client, workspace, bought_stage_id):
    lead = LeadFactory(workspace_id=workspace.id)

    response = client.patch(
        "/leads", json={"leadIds": [lead.id, uuid4()], "stageId": bought_stage_id}
    )

    assert response.status_code == 404
    assert str(reload(lead).stage_id) != bought_stage_id


def test_undo_restores_the_previous_stage_changed_at(client, workspace, bought_stage_id):
    created_at = get_current_time() - timedelta(days=3)
    lead = LeadFactory(workspace_id=workspace.id, created_at=created_at)
    undo = {"stageId": lead.stage_id, "stageChangedAt": {str(lead.id): created_at}}
    client.patch(f"/leads/{lead.id}", json={"stageId": bought_stage_id})

    client.patch("/leads", json={"leadIds": [lead.id], **undo})

    assert reload(lead).stage_changed_at == created_at
