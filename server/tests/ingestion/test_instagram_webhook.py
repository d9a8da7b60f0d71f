from datetime import timedelta

import pytest
from sqlalchemy.exc import OperationalError

from dev.instagram_payloads import build_dm_entry, build_messaging_entry, sign_delivery
from leadlight.config import get_settings
from leadlight.inbox.models import Message
from leadlight.ingestion import deliveries, instagram_events
from leadlight.ingestion.models import Delivery, DeliverySource, DeliveryStatus
from leadlight.ingestion.routes import MAX_DELIVERY_BYTES
from leadlight.ingestion.tasks import process_instagram_deliveries, prune_deliveries
from tests.factories.accounts import SocialConnectionFactory, WorkspaceFactory
from tests.support.api_client import get_error_code
from tests.support.database import count_rows, load_all, reload, run_concurrently

PATH = "/webhooks/instagram"


def request_handshake(client, verify_token):
    query = {"hub.mode": "subscribe", "hub.verify_token": verify_token, "hub.challenge": "<b>42"}
    return client.get(PATH, query_string=query)


def get_only_delivery():
    [delivery] = load_all(Delivery)
    return delivery


@pytest.fixture
def inject_errors(monkeypatch):
    """Raise each given error once, in order, while storing the DM whose text is "fails"."""
    errors = []
    receive_inbound_message = instagram_events.receive_inbound_message

    def receive_or_raise(workspace_id, event, keyword):
        received = receive_inbound_message(workspace_id, event, keyword)
        if event.text == "fails" and errors:
            raise errors.pop(0)
        return received

    monkeypatch.setattr(instagram_events, "receive_inbound_message", receive_or_raise)
    return errors.extend


def run_sweeps(shift_time, count):
    for _ in range(count):
        shift_time(timedelta(hours=1))
        process_instagram_deliveries()


def test_handshake_returns_the_challenge_as_plain_text(anonymous_client):
    response = request_handshake(anonymous_client, get_settings().instagram_verify_token)

    assert (response.text, response.mimetype) == ("<b>42", "text/plain")


@pytest.mark.parametrize("verify_token", ["wrong", "", "ключ"])
def test_handshake_with_a_wrong_token_is_forbidden(anonymous_client, verify_token):
    assert request_handshake(anonymous_client, verify_token).status_code == 403


def test_handshake_without_parameters_is_invalid(anonymous_client):
    assert anonymous_client.get(PATH).status_code == 422


@pytest.mark.parametrize("is_signed", [True, False])
def test_wrong_or_missing_signature_stores_nothing(instagram, anonymous_client, is_signed):
    delivery = sign_delivery("another-secret", instagram.build_dm())

    headers = delivery.headers if is_signed else {}
    response = anonymous_client.post(PATH, data=delivery.body, headers=headers)

    assert (response.status_code, get_error_code(response)) == (401, "invalid_signature")
    assert count_rows(Delivery) == 0


def test_oversized_delivery_is_refused(instagram):
    response = instagram.post_webhook(instagram.build_dm("x" * MAX_DELIVERY_BYTES))

    assert response.status_code == 413
    assert count_rows(Delivery) == 0


def test_processed_delivery_loses_its_payload(instagram):
    instagram.deliver_dm()

    delivery = get_only_delivery()
    assert (delivery.status, delivery.payload) == (DeliveryStatus.PROCESSED, None)


def test_delivery_records_the_connection_activity(instagram):
    instagram.deliver_dm()

    assert reload(instagram.connection).last_event_at is not None


def test_malformed_event_is_recorded_and_the_others_apply(instagram):
    malformed_entry = {"id": instagram.account_id, "messaging": [{"message": {"mid": []}}]}

    instagram.deliver_entries(instagram.build_dm("one"), malformed_entry, instagram.build_dm("two"))

    assert {message.text for message in load_all(Message)} == {"one", "two"}
    assert get_only_delivery().status == DeliveryStatus.FAILED
    assert "sender" in get_only_delivery().error


def test_read_receipt_and_unknown_account_change_nothing(instagram):
    receipt = build_messaging_entry(instagram.account_id, "1", {"read": {"mid": "m1"}})

    instagram.deliver_entries(receipt, build_dm_entry("999", "1", "Hi!"))

    assert count_rows(Message) == 0
    assert get_only_delivery().status == DeliveryStatus.PROCESSED


def test_each_entry_goes_to_the_workspace_of_its_account(instagram, workspace):
    other = SocialConnectionFactory(workspace_id=WorkspaceFactory().id)

    instagram.deliver_entries(
        instagram.build_dm("ours"), build_dm_entry(other.account_id, "1", "theirs")
    )

    workspace_ids = {message.text: message.workspace_id for message in load_all(Message)}
    assert workspace_ids == {"ours": workspace.id, "theirs": other.workspace_id}


def test_sweep_processes_a_delivery_whose_task_was_lost(instagram, task_queue):
    instagram.post_webhook(instagram.build_dm())
    task_queue.entries.clear()

    process_instagram_deliveries()

    assert count_rows(Message) == 1


def test_one_sweep_drains_more_than_one_batch(instagram, task_queue):
    for _ in range(deliveries.BATCH_SIZE + 1):
        instagram.post_webhook(instagram.build_dm())
    task_queue.entries.clear()

    process_instagram_deliveries()
    task_queue.run_all()

    assert count_rows(Message) == deliveries.BATCH_SIZE + 1


def test_concurrent_workers_claim_a_delivery_once(instagram):
    instagram.post_webhook(instagram.build_dm())

    run_concurrently([process_instagram_deliveries] * 4)

    assert get_only_delivery().attempt_count == 1


def test_delivery_of_a_killed_worker_is_processed_after_its_lease(instagram, shift_time):
    def exit_worker(delivery):
        raise SystemExit

    instagram.post_webhook(instagram.build_dm())
    with pytest.raises(SystemExit):
        deliveries.process_due_deliveries(DeliverySource.INSTAGRAM, exit_worker)

    shift_time(deliveries.LEASE_DURATION)
    process_instagram_deliveries()

    assert count_rows(Message) == 1


def test_event_that_raises_does_not_block_the_next_one(instagram, inject_errors):
    inject_errors([RuntimeError()])

    instagram.deliver_entries(instagram.build_dm("fails"), instagram.build_dm("applies"))

    assert [message.text for message in load_all(Message)] == ["applies"]


def test_transient_database_error_is_retried_without_limit(instagram, inject_errors, shift_time):
    error_count = deliveries.MAX_ATTEMPTS + 1
    inject_errors([OperationalError(None, None, OSError())] * error_count)
    instagram.deliver_entries(instagram.build_dm("fails"), instagram.build_dm("applies"))

    run_sweeps(shift_time, error_count)

    assert count_rows(Message) == 2
    assert get_only_delivery().status == DeliveryStatus.PROCESSED


def test_delivery_that_keeps_raising_fails_with_its_payload(instagram, inject_errors, shift_time):
    inject_errors([RuntimeError("quotes the text")] * deliveries.MAX_ATTEMPTS)
    instagram.deliver_dm("fails")

    run_sweeps(shift_time, deliveries.MAX_ATTEMPTS)

    delivery = get_only_delivery()
    assert (delivery.status, delivery.error) == (DeliveryStatus.FAILED, "RuntimeError")
    assert b"fails" in delivery.payload


def test_pruning_deletes_old_deliveries_unless_they_are_pending(instagram, shift_time):
    instagram.deliver_entries("malformed")
    instagram.post_webhook(instagram.build_dm())

    shift_time(deliveries.RETENTION + timedelta(minutes=1))
    prune_deliveries()

    assert get_only_delivery().status == DeliveryStatus.PENDING
