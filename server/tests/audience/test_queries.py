from datetime import date, timedelta

import pytest

from leadlight.audience.queries import get_follower_summary
from tests.factories.audience import AudienceDayFactory, PostFactory
from tests.support.api_client import get_item_ids

LAST_DAY = date(2027, 1, 10)


@pytest.fixture
def add_day(workspace):
    def create_day(age_days, **metrics):
        day = LAST_DAY - timedelta(days=age_days)
        return AudienceDayFactory(workspace_id=workspace.id, day=day, **metrics)

    return create_day


def test_period_is_90_days_ending_with_last_complete_day(client):
    days = client.get("/audience").json["days"]

    assert (len(days), days[0]["date"], days[-1]["date"]) == (90, "2026-10-13", "2027-01-10")


def test_missing_day_is_null_and_zero_stays_zero(client, add_day):
    add_day(2, views=500)
    add_day(0, views=0)

    days = client.get("/audience").json["days"]

    assert [day["views"] for day in days[-3:]] == [500, None, 0]


def test_average_excludes_missing_days(client, add_day):
    add_day(5, views=100)
    add_day(0, views=300)

    views = client.get("/audience").json["views"]

    assert (views["total"], views["dailyAverage"]) == (400, 200)


def test_reach_is_never_summed(client, add_day):
    add_day(1, reach=100)
    add_day(0, reach=300)

    reach = client.get("/audience").json["reach"]

    assert (reach["total"], reach["dailyAverage"]) == (None, 200)


@pytest.mark.parametrize(("previous_day_count", "expected_ratio"), [(44, None), (45, 0.5)])
def test_comparison_needs_half_of_previous_period(
    client, add_day, previous_day_count, expected_ratio
):
    add_day(0, link_taps=30)
    for index in range(previous_day_count):
        add_day(90 + index, link_taps=20)

    assert client.get("/audience").json["linkTaps"]["changeRatio"] == expected_ratio


def test_follower_change_spans_whole_period(client, add_day):
    add_day(91, followers=1)
    add_day(90, followers=1000)
    add_day(0, followers=950)

    followers = client.get("/audience").json["followers"]

    assert followers == {"count": 950, "change": -50, "changeDayCount": 90}


def test_single_follower_count_has_no_change(client, add_day):
    add_day(0, followers=950)

    followers = client.get("/audience").json["followers"]

    assert followers == {"count": 950, "change": None, "changeDayCount": None}


@pytest.mark.parametrize("newest_age_days", [0, 1])
def test_weekly_follower_change_spans_7_days_before_and_after_daily_sync(
    workspace, add_day, newest_age_days
):
    for age_days in range(newest_age_days, 12):
        add_day(age_days, followers=1000 - 10 * age_days)

    summary = get_follower_summary(workspace.id, 7)

    assert (summary.change, summary.change_day_count) == (70, 7)


@pytest.mark.parametrize("sort", ["views", "reach", "saves", "shares"])
def test_ranks_posts_by_metric_with_unknown_values_last(client, workspace, sort):
    unknown, low, high = (
        PostFactory(workspace_id=workspace.id, **{sort: value}) for value in (None, 0, 90)
    )

    response = client.get(f"/posts?sort={sort}")

    assert get_item_ids(response) == [str(post.id) for post in (high, low, unknown)]


def test_rejects_unknown_sort(client):
    response = client.get("/posts?sort=caption")

    assert (response.status_code, list(response.json["error"]["fields"])) == (422, ["sort"])


def test_other_workspace_sees_no_figures_or_posts(other_client, workspace, add_day):
    add_day(0, followers=950)
    PostFactory(workspace_id=workspace.id)

    assert other_client.get("/audience").json["followers"]["count"] is None
    assert other_client.get("/posts").json["items"] == []
