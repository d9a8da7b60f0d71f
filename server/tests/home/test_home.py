from datetime import datetime, timedelta

import pytest
import time_machine

from leadlight.accounts.models import SocialStatus
from leadlight.audience.period import get_last_complete_day
from leadlight.clock import get_current_time
from leadlight.database import db
from leadlight.inbox.models import Conversation
from tests.factories.accounts import SocialConnectionFactory
from tests.factories.audience import AudienceDayFactory
from tests.factories.contacts import ContactFactory
from tests.factories.pipeline import LeadFactory
from tests.factories.sales import OrderFactory
from tests.support.api_client import create_client


def get_home_at(owner, time):
    with time_machine.travel(datetime.fromisoformat(time).timestamp(), tick=False):
        return create_client(owner).get("/home").json


def test_new_workspace_has_empty_home(client):
    home = client.get("/home").json

    assert (home["income"]["netMinor"], home["income"]["changeRatio"]) == (0, None)
    assert (home["newLeadCount"], home["awaitingReplyCount"], home["replySoon"]) == (0, 0, [])
    assert home["followers"]["change"] is None


@pytest.mark.parametrize(
    ("time_zone", "now", "expected_week"),
    [
        ("America/New_York", "2026-03-08T23:59-04:00", ("2026-03-02", "2026-03-08")),
        ("America/New_York", "2026-03-09T00:00-04:00", ("2026-03-09", "2026-03-15")),
        ("Pacific/Auckland", "2026-01-05T00:00+13:00", ("2026-01-05", "2026-01-11")),
        ("Pacific/Honolulu", "2026-01-04T23:59-10:00", ("2025-12-29", "2026-01-04")),
    ],
)
def test_week_starts_on_monday_in_workspace_time_zone(
    owner, workspace, time_zone, now, expected_week
):
    workspace.time_zone = time_zone

    home = get_home_at(owner, now)

    assert (home["weekStartDate"], home["weekEndDate"]) == expected_week


def test_income_compares_with_same_local_span_across_clock_change(owner, workspace):
    workspace.time_zone = "America/New_York"
    gross_by_time = {
        "2026-03-01T23:59-05:00": 1,
        "2026-03-02T00:00-05:00": 10,
        "2026-03-04T11:59-05:00": 20,
        "2026-03-04T12:01-05:00": 2,
        "2026-03-08T23:59-04:00": 4,
        "2026-03-09T00:00-04:00": 60,
    }
    for time, gross_minor in gross_by_time.items():
        paid_at = datetime.fromisoformat(time)
        OrderFactory(workspace_id=workspace.id, gross_minor=gross_minor, paid_at=paid_at)

    income = get_home_at(owner, "2026-03-11T12:00-04:00")["income"]

    assert (income["netMinor"], income["previousNetMinor"], income["changeRatio"]) == (60, 30, 1)


def test_new_leads_count_from_monday_and_stages_count_all(owner, workspace):
    for time in ["2026-03-08T23:59Z", "2026-03-09T00:00Z"]:
        LeadFactory(workspace_id=workspace.id, created_at=datetime.fromisoformat(time))

    home = get_home_at(owner, "2026-03-11T12:00Z")

    assert home["newLeadCount"] == 1
    assert [stage["leadCount"] for stage in home["stages"]] == [2, 0, 0, 0]


def test_reply_soon_lists_three_earliest_closing_windows(client, workspace):
    conversations_by_age = {
        hours: Conversation(
            workspace_id=workspace.id,
            contact_id=ContactFactory(workspace_id=workspace.id).id,
            last_inbound_at=get_current_time() - timedelta(hours=hours),
            reply_requested_at=get_current_time() - timedelta(hours=hours),
        )
        for hours in (1, 25, 23, 5, 9)
    }
    db.session.add_all(conversations_by_age.values())

    home = client.get("/home").json

    expected_ids = [str(conversations_by_age[hours].id) for hours in (23, 9, 5)]
    assert [conversation["id"] for conversation in home["replySoon"]] == expected_ids
    assert home["awaitingReplyCount"] == 4


def test_follower_change_spans_seven_days(client, workspace):
    for days_ago, followers in [(8, 1), (7, 1_000), (0, 1_642)]:
        day = get_last_complete_day() - timedelta(days=days_ago)
        AudienceDayFactory(workspace_id=workspace.id, day=day, followers=followers)

    assert client.get("/home").json["followers"]["change"] == 642


def test_expired_token_is_reported(client, workspace):
    SocialConnectionFactory(workspace_id=workspace.id, status=SocialStatus.TOKEN_EXPIRED)

    assert client.get("/home").json["connections"]["social"]["status"] == "token_expired"
