from datetime import timedelta

import pytest

from leadlight.clock import get_current_time
from leadlight.contacts.models import TimelineEventType
from leadlight.database import db
from leadlight.pipeline.models import Lead, LeadSource, Stage, SystemStage
from leadlight.pipeline.progress import advance_lead, ensure_lead
from tests.factories.contacts import ContactFactory, TimelineEventFactory
from tests.factories.pipeline import LeadFactory, get_stage_name
from tests.support.database import load_all


@pytest.fixture
def contact(workspace):
    return ContactFactory(workspace_id=workspace.id)


def test_new_lead_starts_in_dm_sent(contact):
    ensure_lead(contact, LeadSource.DM, get_current_time())

    assert get_stage_name(contact) == "DM sent"


def test_new_lead_with_an_email_starts_in_email_given(workspace):
    contact = ContactFactory(workspace_id=workspace.id, email="sam@example.com")

    ensure_lead(contact, LeadSource.WEB_SIGNUP, get_current_time())

    assert get_stage_name(contact) == "Email given"


def test_new_lead_of_an_earlier_buyer_starts_in_bought(contact):
    TimelineEventFactory(contact=contact, type=TimelineEventType.ORDER)

    ensure_lead(contact, LeadSource.DM, get_current_time())

    assert get_stage_name(contact) == "Bought"


@pytest.mark.parametrize("step", [1, -1], ids=["in order", "reversed"])
def test_lead_keeps_the_source_of_its_earliest_event(contact, step):
    now = get_current_time()
    events = [(LeadSource.COMMENT_KEYWORD, now - timedelta(hours=1), "GUIDE"), (LeadSource.DM, now)]

    for event in events[::step]:
        ensure_lead(contact, *event)

    [lead] = load_all(Lead)
    assert (lead.source, lead.keyword) == (LeadSource.COMMENT_KEYWORD, "GUIDE")


@pytest.mark.parametrize(
    ("stage_name", "event_stage", "expected_stage_name"),
    [
        ("DM sent", SystemStage.EMAIL_GIVEN, "Email given"),
        ("Bought", SystemStage.FREEBIE_OPENED, "Bought"),
        ("Hot", SystemStage.FREEBIE_OPENED, "Hot"),
        ("Hot", SystemStage.BOUGHT, "Bought"),
        ("VIP", SystemStage.BOUGHT, "VIP"),
    ],
)
def test_event_never_moves_a_lead_backwards(
    client, contact, stage_name, event_stage, expected_stage_name
):
    client.post("/stages", json={"name": "Hot"})
    db.session.add(Stage(workspace_id=contact.workspace_id, name="VIP", position=5))
    LeadFactory(contact=contact, stage_name=stage_name)

    advance_lead(contact, event_stage)

    assert get_stage_name(contact) == expected_stage_name
