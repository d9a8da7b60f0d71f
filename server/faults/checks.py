"""The invariants. Each method returns its violations."""

from collections import Counter
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from typing import Any

import httpx
from sqlalchemy import Engine, Row, text

from faults.senders import Ledger
from faults.sync_client import SyncClient

PENDING_WORK_QUERY = """
    SELECT 'delivery ' || id FROM deliveries WHERE status = 'pending'
    UNION ALL SELECT 'message ' || id FROM messages WHERE status = 'sending'
    UNION ALL SELECT 'mail of run ' || id FROM automation_runs WHERE mail_due_at IS NOT NULL
"""


def _compare_counts(actual: Iterable[object], expected: Iterable[object]) -> list[str]:
    actual_counts, expected_counts = Counter(actual), Counter(expected)
    return [
        f"{value}: found {actual_counts[value]}, expected {expected_counts[value]}"
        for value in actual_counts | expected_counts
        if actual_counts[value] != expected_counts[value]
    ]


@dataclass(frozen=True)
class Checker:
    engine: Engine
    ledger: Ledger
    sync_client: SyncClient
    stand_in_url: str

    def list_checks(self) -> dict[str, Callable[[], list[str]]]:
        return {
            "No delivery, message or mail is pending": self.list_pending_work,
            "No delivery failed": self._check_deliveries,
            "Each comment is applied once": self._check_comments,
            "Each inbound DM is stored once": self._check_inbound_messages,
            "Each reply is stored once": self._check_replies,
            "Each order is stored once, with its latest refund": self._check_orders,
            "Each page view is counted once": self._check_page_views,
            "Lifetime values equal the orders": self._check_lifetime_values,
            "No DM is sent twice, and each status is true": self._check_sent_messages,
            "No freebie mail is sent twice, and each status is true": self._check_mail,
            "No request returned 500": lambda: list(self.sync_client.api.unhandled_errors),
            "The connected client equals the database": self._check_client,
        }

    def list_pending_work(self) -> list[str]:
        return self._fetch_values(PENDING_WORK_QUERY)

    def is_client_current(self) -> bool:
        [revision] = self._fetch_values("SELECT revision FROM workspace_revisions")
        return self.sync_client.revision == revision

    def count_outbound_statuses(self) -> Counter[str]:
        query = "SELECT coalesce(failure_code, status) FROM messages WHERE direction = 'out'"
        return Counter(self._fetch_values(query))

    def _check_deliveries(self) -> list[str]:
        return self._fetch_values("SELECT error FROM deliveries WHERE status = 'failed'")

    def _check_comments(self) -> list[str]:
        comment_ids = self._fetch_values("""
            SELECT ref_id FROM timeline_events
            JOIN leads USING (contact_id) JOIN automation_runs USING (contact_id)
            WHERE type = 'comment'
        """)
        return _compare_counts(comment_ids, self.ledger.comment_ids)

    def _check_inbound_messages(self) -> list[str]:
        """A DM that raced its sender's erasure may be present or absent."""

        def exclude_erased(texts: Iterable[str]) -> list[str]:
            return [item for item in texts if self.ledger.erased_user_ids.isdisjoint(item.split())]

        texts = self._fetch_values("SELECT text FROM messages WHERE direction = 'in'")
        return _compare_counts(exclude_erased(texts), exclude_erased(self.ledger.inbound_texts))

    def _check_replies(self) -> list[str]:
        query = "SELECT text FROM messages WHERE direction = 'out' AND automation_step IS NULL"
        return _compare_counts(self._fetch_values(query), self.ledger.reply_texts)

    def _check_orders(self) -> list[str]:
        rows = self._fetch_rows("SELECT external_id, refund_minor FROM orders")
        return _compare_counts(map(tuple, rows), self.ledger.refunds_by_order_id.items())

    def _check_page_views(self) -> list[str]:
        view_count = sum(self._fetch_values("SELECT page_views FROM funnel_days"))
        return _compare_counts(
            ["page view"] * view_count, ["page view"] * len(self.ledger.page_views)
        )

    def _check_lifetime_values(self) -> list[str]:
        return self._fetch_values("""
            SELECT 'contact ' || id FROM contacts WHERE (lifetime_value_minor, order_count) <> (
                SELECT coalesce(sum(net_minor), 0), count(*) FROM orders
                WHERE contact_id = contacts.id
            )
        """)

    def _check_sent_messages(self) -> list[str]:
        account_id = self.sync_client.api.credentials["socialAccountId"]
        items = self._fetch_stand_in_items(f"/instagram/control/sent?accountId={account_id}")
        send_counts = Counter((item["recipientId"], item["text"]) for item in items)
        rows = self._fetch_rows("""
            SELECT social_user_id, text, coalesce(failure_code, status)
            FROM messages JOIN conversations ON conversations.id = conversation_id
            JOIN contacts ON contacts.id = contact_id WHERE direction = 'out'
        """)
        # The stand-in rejects a repeated private reply, so `rejected` has no allowed count.
        allowed_counts = {"sent": {1}, "not_confirmed": {0, 1}, "cancelled": {0}}
        return [
            f"{message_text!r} to {user_id} is {status}, sent {send_count} times"
            for user_id, message_text, status in rows
            if (send_count := send_counts[user_id, message_text])
            not in allowed_counts.get(status, ())
        ]

    def _check_mail(self) -> list[str]:
        send_counts = Counter(
            item["to"][0] for item in self._fetch_stand_in_items("/mail/messages")
        )
        statuses = dict(map(tuple, self._fetch_rows("SELECT email, status FROM automation_runs")))
        allowed_counts = {"mail_sent": {1}, "mail_failed": {0, 1}}
        return [
            f"Mail to {email} is {statuses.get(email)}, sent {send_counts[email]} times"
            for email in self.ledger.freebie_recipients
            if send_counts[email] not in allowed_counts.get(statuses.get(email), ())
        ]

    def _check_client(self) -> list[str]:
        violations = []
        for path, client_rows in self.sync_client.rows_by_path.items():
            server_rows, _ = self.sync_client.api.load_list(path)
            violations += [
                f"{path}: client has {client_rows.get(row_id)}, server {server_rows.get(row_id)}"
                for row_id in client_rows | server_rows
                if client_rows.get(row_id) != server_rows.get(row_id)
            ]
        return violations

    def _fetch_rows(self, query: str) -> list[Row[Any]]:
        with self.engine.connect() as connection:
            return list(connection.execute(text(query)))

    def _fetch_values(self, query: str) -> list[Any]:
        return [row[0] for row in self._fetch_rows(query)]

    def _fetch_stand_in_items(self, path: str) -> list[dict[str, Any]]:
        return httpx.get(self.stand_in_url + path).raise_for_status().json()["items"]
