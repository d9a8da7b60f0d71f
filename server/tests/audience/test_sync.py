from datetime import date, timedelta

import pytest

from dev.demo.audience import seed_audience
from dev.stand_ins.instagram.insights import compute_day_metrics, compute_follower_count
from dev.stand_ins.instagram.media import FIRST_MEDIA_ID, SAMPLE_POSTS
from leadlight.accounts.models import SocialStatus
from leadlight.audience.models import Post
from leadlight.audience.queries import get_audience
from leadlight.audience.service import LEASE_DURATION, claim_due_syncs, run_sync_step
from leadlight.audience.tasks import start_due_audience_syncs
from leadlight.database import db
from tests.factories.accounts import SocialConnectionFactory, WorkspaceFactory
from tests.factories.audience import AudienceDayFactory, PostFactory
from tests.integrations.instagram.loopback import create_client, serve_stand_in
from tests.support.database import count_rows, load_all, reload

LAST_DAY = date(2027, 1, 10)


@pytest.fixture(scope="module")
def stand_in():
    with serve_stand_in() as server:
        yield server


@pytest.fixture
def connection(workspace, stand_in, replace_integrations):
    replace_integrations(instagram=create_client(stand_in.url))
    return SocialConnectionFactory(workspace_id=workspace.id)


@pytest.fixture
def run_sync(task_queue):
    def run_due_syncs():
        db.session.commit()
        start_due_audience_syncs()
        task_queue.run_all()

    return run_due_syncs


def test_first_sync_backfills_90_days(connection, run_sync):
    run_sync()

    days = get_audience(connection.workspace_id).days
    assert [day.reach for day in days] == [compute_day_metrics(day.date)["reach"] for day in days]


def test_derives_follower_history_from_daily_changes(connection, run_sync):
    run_sync()

    days = get_audience(connection.workspace_id).days
    assert [day.followers for day in days] == [compute_follower_count(day.date) for day in days]


def test_stores_every_page_of_posts_with_insights(connection, run_sync):
    run_sync()

    posts = load_all(Post, workspace_id=connection.workspace_id)
    assert {post.caption for post in posts if post.saves} == {post.caption for post in SAMPLE_POSTS}


def test_finished_sync_is_announced(connection, run_sync, emitted_events):
    run_sync()

    assert [event.name for event in emitted_events] == ["audience.updated", "connection.updated"]


def test_syncs_once_per_day(connection, run_sync, clock):
    run_sync()

    clock.shift(timedelta(hours=11))
    same_day_ids = claim_due_syncs()
    clock.shift(timedelta(hours=2))
    next_day_ids = claim_due_syncs()

    assert (same_day_ids, next_day_ids) == ([], [connection.workspace_id])


def test_running_sync_is_not_claimed_again(connection):
    claim_due_syncs()

    assert claim_due_syncs() == []


def test_refreshes_only_days_that_are_not_final(connection, run_sync):
    final_day, recent_day = (
        AudienceDayFactory(
            workspace_id=connection.workspace_id, day=day, views=1, is_final=is_final
        )
        for day, is_final in ((LAST_DAY - timedelta(days=9), True), (LAST_DAY, False))
    )

    run_sync()

    assert reload(final_day).views == 1
    assert reload(recent_day).views == compute_day_metrics(LAST_DAY)["views"]


def test_failed_day_is_a_gap_until_next_sync(connection, stand_in, run_sync, clock):
    path = f"{connection.account_id}/insights"
    stand_in.set_behavior(
        connection.account_id, pathContains=path, error="server_error", requestCount=5
    )
    run_sync()
    gap_count = [day.views for day in get_audience(connection.workspace_id).days].count(None)

    clock.shift(timedelta(days=1))
    run_sync()

    assert gap_count == 5
    assert all(day.views for day in get_audience(connection.workspace_id).days)


@pytest.mark.parametrize("error_name", ["media_too_old", "server_error"])
def test_failing_post_does_not_fail_sync(connection, stand_in, run_sync, error_name):
    stand_in.set_behavior(connection.account_id, pathContains=str(FIRST_MEDIA_ID), error=error_name)

    run_sync()

    assert count_rows(Post, views=None) == 1
    assert reload(connection).last_synced_at is not None


def test_deletes_post_that_instagram_no_longer_lists(connection, run_sync):
    PostFactory(workspace_id=connection.workspace_id, media_id="deleted")

    run_sync()

    assert count_rows(Post, media_id="deleted") == 0


def test_failed_media_request_keeps_stored_posts(connection, stand_in, run_sync):
    PostFactory(workspace_id=connection.workspace_id)
    stand_in.set_behavior(connection.account_id, pathContains="/media", error="server_error")

    run_sync()

    assert count_rows(Post) == 1


def test_rate_limited_sync_resumes_after_its_lease(connection, stand_in, run_sync, clock):
    stand_in.set_behavior(
        connection.account_id, pathContains="/insights", error="rate_limited", requestCount=1
    )
    run_sync()
    interrupted_synced_at = reload(connection).last_synced_at

    clock.shift(LEASE_DURATION)
    run_sync()

    assert interrupted_synced_at is None
    assert reload(connection).last_synced_at is not None


def test_expired_token_affects_only_its_workspace(connection, run_sync):
    expired = SocialConnectionFactory(workspace_id=WorkspaceFactory().id, access_token="expired")

    run_sync()

    assert reload(expired).status == SocialStatus.TOKEN_EXPIRED
    assert reload(connection).last_synced_at is not None


def test_connecting_another_account_discards_previous_data(connection):
    seed_audience(connection.workspace_id)
    connection.account_id = "1784199"

    claim_due_syncs()

    assert get_audience(connection.workspace_id).followers.count is None
    assert count_rows(Post) == 0


def test_sync_stops_after_disconnection(connection):
    claim_due_syncs()
    db.session.delete(connection)
    db.session.commit()

    assert run_sync_step(connection.workspace_id) is False


def test_sync_preserves_demo_history(connection, run_sync, clock):
    seed_audience(connection.workspace_id)
    seeded_days = get_audience(connection.workspace_id).days

    clock.shift(timedelta(days=1))
    run_sync()

    days = get_audience(connection.workspace_id).days
    assert days[:-3] == seeded_days[1:-2]
    assert days[-1].followers > days[-2].followers
    assert count_rows(Post) == len(SAMPLE_POSTS)
