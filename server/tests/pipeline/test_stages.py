from functools import partial

import pytest

from leadlight.pipeline.models import LeadSource, Stage
from tests.factories.pipeline import LeadFactory, get_stage
from tests.support.api_client import get_error_code, get_item_ids
from tests.support.database import count_rows, reload, run_concurrently


def create_stage(client, name):
    return client.post("/stages", json={"name": name})


def get_stage_names(client):
    return [stage["name"] for stage in client.get("/stages").json["items"]]


def get_lead_counts(response):
    return [stage["leadCount"] for stage in response.json["items"]]


def test_stages_count_their_leads(client, workspace):
    LeadFactory.create_batch(2, workspace_id=workspace.id)
    LeadFactory(workspace_id=workspace.id, stage_name="Bought")

    assert get_lead_counts(client.get("/stages")) == [2, 0, 0, 1]


def test_counts_follow_the_source_filter(client, workspace):
    LeadFactory(workspace_id=workspace.id)
    LeadFactory(workspace_id=workspace.id, source=LeadSource.STORY_REPLY)

    assert get_lead_counts(client.get("/stages?source=story_reply")) == [1, 0, 0, 0]


def test_counts_follow_the_tag_filter(client, workspace):
    _, tagged = LeadFactory.create_batch(2, workspace_id=workspace.id)
    client.post(f"/contacts/{tagged.contact_id}/tags", json={"name": "vip"})

    assert get_lead_counts(client.get("/stages?tag=vip")) == [1, 0, 0, 0]


def test_new_stage_is_inserted_before_bought(client):
    create_stage(client, "Hot")

    assert get_stage_names(client)[-2:] == ["Hot", "Bought"]


@pytest.mark.parametrize("name", [" hot ", "HOT", "dm  sent"])
def test_name_is_unique_ignoring_case_and_spaces(client, name):
    create_stage(client, "Hot")

    assert get_error_code(create_stage(client, name)) == "stage_name_taken"


@pytest.mark.parametrize("name", ["", " \u3000 ", "\u200b", "x" * 31])
def test_blank_or_long_name_is_refused(client, name):
    assert list(create_stage(client, name).json["error"]["fields"]) == ["name"]


def test_concurrent_requests_create_at_most_twelve_custom_stages(client, workspace):
    run_concurrently([partial(create_stage, client, f"Stage {index}") for index in range(14)])

    assert count_rows(Stage, workspace_id=workspace.id, system_key=None) == 12


def test_rename_may_change_only_the_case(client):
    stage_id = create_stage(client, "vip").json["id"]

    assert client.patch(f"/stages/{stage_id}", json={"name": "VIP"}).json["name"] == "VIP"


def test_system_stage_cannot_be_renamed(client, workspace):
    stage_id = get_stage(workspace.id, "Bought").id

    response = client.patch(f"/stages/{stage_id}", json={"name": "Paid"})

    assert get_error_code(response) == "system_stage"


def test_custom_stage_can_move_after_bought(client):
    create_stage(client, "VIP")
    *leading_ids, vip_id, bought_id = get_item_ids(client.get("/stages"))

    client.put("/stages/order", json={"stageIds": [*leading_ids, bought_id, vip_id]})

    assert get_stage_names(client)[-2:] == ["Bought", "VIP"]


def test_system_stages_keep_their_relative_order(client):
    stage_ids = get_item_ids(client.get("/stages"))

    assert client.put("/stages/order", json={"stageIds": stage_ids[::-1]}).status_code == 422


def test_order_that_omits_a_stage_is_refused(client):
    stage_ids = get_item_ids(client.get("/stages"))
    create_stage(client, "Hot")

    response = client.put("/stages/order", json={"stageIds": stage_ids})

    assert get_error_code(response) == "stages_changed"


def test_deleting_a_stage_moves_its_leads_to_the_destination(client, workspace):
    stage_id = create_stage(client, "Hot").json["id"]
    lead = LeadFactory(workspace_id=workspace.id, stage_name="Hot")
    destination = get_stage(workspace.id, "Email given")

    client.delete(f"/stages/{stage_id}?moveToStageId={destination.id}")

    assert reload(lead).stage_id == destination.id
    assert "Hot" not in get_stage_names(client)


def test_deleted_stage_cannot_be_its_own_destination(client):
    stage_id = create_stage(client, "Hot").json["id"]

    assert client.delete(f"/stages/{stage_id}?moveToStageId={stage_id}").status_code == 422
