"""The fault run: `python -m faults --help`. It starts every process that it breaks."""

import time
from contextlib import suppress
from datetime import UTC, datetime
from random import Random

import click
from sqlalchemy import create_engine

from dev.settings import create_dev_settings
from dev.stack import Stack, wait_until
from faults.api_client import RetryingClient
from faults.checks import Checker
from faults.datastores import run_datastores
from faults.injections import FaultInjector
from faults.senders import Sender
from faults.sync_client import SyncClient
from faults.traffic import Traffic

RECOVERY_TIMEOUT_SECONDS = 90
DRAIN_TIMEOUT_SECONDS = 120
MAX_PRINTED_VIOLATIONS = 5


def inject_faults(injector: FaultInjector, seed: int) -> None:
    """Recovery lasts from the end of a fault until a later DM reaches the client's socket."""
    random = Random(seed)
    faults = list(injector.list_faults().items())
    random.shuffle(faults)
    print("| Fault | Recovery |\n|---|--:|")
    for name, inject_fault in faults:
        time.sleep(random.uniform(2, 4))
        inject_fault()
        ended_at = datetime.now(UTC)
        wait_until(
            lambda ended_at=ended_at: injector.sync_client.latest_inbound_at > ended_at,
            f"a new DM reaches the client after: {name}",
            RECOVERY_TIMEOUT_SECONDS,
        )
        print(f"| {name} | {(datetime.now(UTC) - ended_at).total_seconds():.1f} s |", flush=True)


def wait_for_pending_work(checker: Checker) -> None:
    """A timeout is not an error here, because the checks then name what is missing."""
    with suppress(TimeoutError):
        wait_until(
            lambda: not checker.list_pending_work() and checker.is_client_current(),
            "no work is pending",
            DRAIN_TIMEOUT_SECONDS,
            interval_seconds=1,
        )


def run_checks(checker: Checker) -> None:
    violations_by_check = {name: check() for name, check in checker.list_checks().items()}
    print("\n| Check | Violations |\n|---|--:|")
    for name, violations in violations_by_check.items():
        print(f"| {name} | {len(violations)} |")
    examples = [
        f"{name}: {violation}"
        for name, violations in violations_by_check.items()
        for violation in violations[:MAX_PRINTED_VIOLATIONS]
    ]
    if examples:
        raise click.ClickException("\n".join(examples))


def print_totals(checker: Checker, deadlock_count: int) -> None:
    ledger = checker.ledger
    print(
        f"\nAcknowledged: {len(ledger.comment_ids)} comments, {len(ledger.inbound_texts)} DMs, "
        f"{len(ledger.reply_texts)} replies, {len(ledger.refunds_by_order_id)} orders, "
        f"{len(ledger.page_views)} page views.\n"
        f"Outbound messages by status: {dict(checker.count_outbound_statuses())}.\n"
        f"Deadlocks: {deadlock_count}."
    )


@click.command()
@click.option("--seed", default=1, help="Selects the order and timing of the faults.")
def run_faults(seed: int) -> None:
    """Inject each fault into a stream of webhooks and replies, then check the invariants."""
    with (
        run_datastores() as (postgres, redis),
        Stack(postgres.url, redis.url, api_workers=2) as stack,
    ):
        stack.run_dev_command("prepare", "--empty")
        stack.start("api", "worker", "stand-ins")
        engine = create_engine(create_dev_settings(postgres.url).sqlalchemy_url, pool_pre_ping=True)
        sender = Sender(RetryingClient(stack.create_workspace()), engine, seed)
        traffic = Traffic(sender)
        with SyncClient(sender.api, traffic.open_conversation_id) as sync_client:
            injector = FaultInjector(stack, postgres, redis, sync_client, sender.account_id)
            with traffic:
                inject_faults(injector, seed)
            checker = Checker(engine, sender.ledger, sync_client, stack.stand_in_url)
            wait_for_pending_work(checker)
            print_totals(checker, postgres.count_deadlocks())
            run_checks(checker)


run_faults()
