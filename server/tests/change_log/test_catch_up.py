from datetime import timedelta
from functools import partial

import pytest
import time_machine

from leadlight.change_log.entity_type import CHANGE_RETENTION
from leadlight.change_log.models import Change
from leadlight.change_log.service import MAX_ROW_EVENTS, commit_changes, record_change
from leadlight.change_log.tasks import prune_change_log
from leadlight.clock import get_current_time
from leadlight.database import db
from leadlight.pipeline.leads import LEAD
from tests.factories.pipeline import LeadFactory, get_stage
from tests.support.api_client import get_error_code, get_item_ids
from tests.support.database import count_rows, load_all, run_concurrently


@pytest.fixture
def lead(workspace):
    return LeadFactory(workspace_id=workspace.id)


def move_to_bought(client, lead):
    stage_id = get_stage(lead.workspace_id, "Bought").id
    client.patch(f"/leads/{lead.id}", json={"stageId": stage_id})


def commit_lead_change(workspace_id, lead_id):
    record_change(workspace_id, LEAD, lead_id)
    commit_changes()


def test_since_returns_only_the_rows_changed_after_it(client, workspace, lead):
    move_to_bought(client, LeadFactory(workspace_id=workspace.id))
    revision = client.get("/leads").json["revision"]
    move_to_bought(client, lead)

    assert get_item_ids(client.get(f"/leads?since={revision}")) == [str(lead.id)]


def test_since_reports_a_row_that_no_longer_matches_as_removed(client, lead):
    move_to_bought(client, lead)

    page = client.get(f"/leads?stageId={lead.stage_id}&since=0").json

    assert (page["items"], page["removedIds"]) == ([], [str(lead.id)])


def test_since_returns_a_lead_whose_contact_changed(client, lead):
    client.post(f"/contacts/{lead.contact_id}/tags", json={"name": "vip"})

    assert get_item_ids(client.get("/leads?tag=vip&since=0")) == [str(lead.id)]


def test_since_older_than_the_log_is_expired(client, lead):
    move_to_bought(client, lead)
    with time_machine.travel(get_current_time() + CHANGE_RETENTION + timedelta(hours=1)):
        prune_change_log()

    response = client.get("/leads?since=0")

    assert (response.status_code, get_error_code(response)) == (410, "cursor_expired")


def test_since_ahead_of_the_log_is_expired(client):
    assert client.get(f"/leads?since={10**30}").status_code == 410


def test_since_before_a_bulk_change_is_expired(client, lead):
    stage_id = client.post("/stages", json={"name": "Hot"}).json["id"]
    client.delete(f"/stages/{stage_id}?moveToStageId={lead.stage_id}")

    assert client.get("/leads?since=0").status_code == 410


def test_concurrent_writers_get_consecutive_revisions(workspace, lead):
    run_concurrently([partial(commit_lead_change, workspace.id, lead.id)] * 16)

    assert sorted(change.revision for change in load_all(Change)) == list(range(1, 17))


def test_rolled_back_change_is_not_logged(workspace, lead):
    db.session.refresh(lead)
    record_change(workspace.id, LEAD, lead.id)

    db.session.rollback()
    commit_changes()

    assert count_rows(Change) == 0


def test_change_to_many_rows_emits_one_invalidation(workspace, emitted_events):
    for lead in LeadFactory.create_batch(MAX_ROW_EVENTS + 1, workspace_id=workspace.id):
        record_change(workspace.id, LEAD, lead.id)

    commit_changes()

    assert [event.payload for event in emitted_events] == [{"revision": 1, "eventCount": 1}]
