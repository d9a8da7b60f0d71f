"""180 days of orders and sales-page visits, with a weekly rhythm and a course launch."""

import random
from collections import Counter
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from typing import Any
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import func, insert, select, update

from leadlight.accounts.models import ShopConnection, Workspace
from leadlight.clock import get_current_time
from leadlight.contacts.models import Contact, TimelineEvent, TimelineEventType, build_search_text
from leadlight.database import db
from leadlight.sales.amounts import describe_amounts
from leadlight.sales.models import FunnelDay, Order, OrderDelivery, Product

DAY_COUNT = 180
LAUNCH_DAYS_AGO = 21
ORDERS_PER_DAY = 3.4
WEEKDAY_FACTORS = (0.9, 0.8, 0.85, 0.9, 1.0, 1.25, 1.3)
LAUNCH_FACTORS = (2.9, 2.3, 1.8, 1.5, 1.4, 1.9, 1.2)

FIRST_NAMES = (
    "Amara Ben Carmen Dev Elena Farid Greta Hana Ivan Josie Kenji Lucia Marco Nadia Owen Priya "
    "Quinn Rosa Sam Tessa Uma Victor Wren Ximena Yusuf Zoe Anders Bea Colm Dara Emil Freya"
)
LAST_NAMES = (
    "Abbott Bianchi Chen Duarte Eriksen Fischer Garcia Haddad Ito Jensen Kowalski Lindqvist "
    "Moreau Nakamura Okafor Patel Quintero Rossi Silva Tanaka Ueda Varga Walsh Yilmaz Zhang "
    "Adeyemi Brandt Costa Doyle Evans Flores Gupta Horvat Iyer Jones Kim Larsen Mendes Novak "
    "Olsen Park Reyes Singh Torres Vogel Weber Young Zeller "
)


@dataclass(frozen=True)
class DemoProduct:
    external_id: str
    name: str
    price_minor: int
    sales_weight: int
    views_per_order: int


PRODUCTS = (
    DemoProduct("sourdough-course", "Sourdough Course", 14900, 44, 26),
    DemoProduct("starter-rescue-kit", "Starter Rescue Kit", 1900, 34, 11),
    DemoProduct("weekend-bakes", "Weekend Bakes Recipe Book", 2900, 24, 16),
    DemoProduct("micro-bakery-workshop", "Micro-Bakery Workshop", 29000, 6, 48),
)


class DemoSales:
    """Collects rows in memory, so that each table takes one bulk insert."""

    def __init__(self, workspace: Workspace) -> None:
        self.workspace = workspace
        self.zone = ZoneInfo(workspace.time_zone)
        self.now = get_current_time()
        self.random = random.Random(7)
        self.product_ids = {product: uuid4() for product in PRODUCTS}
        self.order_counts: Counter[tuple[date, DemoProduct]] = Counter()
        self.rows: dict[type, list[dict[str, Any]]] = {
            model: []
            for model in (Product, Contact, Order, OrderDelivery, TimelineEvent, FunnelDay)
        }
        self.names = [
            f"{first} {last}" for first in FIRST_NAMES.split() for last in LAST_NAMES.split()
        ]
        self.random.shuffle(self.names)

    def add_row(self, model: type, **values: Any) -> None:
        self.rows[model].append({"workspace_id": self.workspace.id, **values})

    def add_products(self) -> None:
        for product, product_id in self.product_ids.items():
            self.add_row(
                Product,
                id=product_id,
                external_id=product.external_id,
                name=product.name,
                price_minor=product.price_minor,
                snapshot_at=self.now,
            )

    def add_lead_orders(self, buyer: Contact) -> None:
        """The buyer's orders follow their latest event, by at most two weeks."""
        [order_count] = self.random.choices((1, 2, 3), (80, 16, 4))
        earliest = min(max(buyer.first_seen_at, buyer.last_event_at), self.now)
        latest = min(earliest + timedelta(days=14), self.now)
        for product in dict.fromkeys(self.choose_product() for _ in range(order_count)):
            self.add_order(buyer.id, product, self.choose_time(earliest, latest))

    def add_day(self, days_ago: int) -> None:
        """Fill the day up to its target with buyers who are not leads, then add its visits."""
        day = self.now.astimezone(self.zone).date() - timedelta(days=days_ago)
        start = datetime.combine(day, time.min, self.zone)
        end = min(start + timedelta(days=1), self.now)
        elapsed_fraction = (end - start) / timedelta(days=1)
        target_count = self.compute_order_count(day, days_ago) * elapsed_fraction
        lead_order_count = sum(self.order_counts[day, product] for product in PRODUCTS)
        for _ in range(max(round(target_count) - lead_order_count, 1)):
            paid_at = self.choose_time(start, end)
            self.add_order(self.add_contact(paid_at), self.choose_product(), paid_at)
        for product in PRODUCTS:
            order_count = self.order_counts[day, product]
            page_views = (order_count + 0.3) * product.views_per_order
            self.add_row(
                FunnelDay,
                day=day,
                product_external_id=product.external_id,
                page_views=round(page_views * self.random.uniform(0.8, 1.2)),
                checkouts_started=round(order_count * self.random.uniform(1.8, 3.2)),
            )

    def compute_order_count(self, day: date, days_ago: int) -> float:
        launch_day = LAUNCH_DAYS_AGO - days_ago
        launch_factor = LAUNCH_FACTORS[launch_day] if 0 <= launch_day < len(LAUNCH_FACTORS) else 1
        growth_factor = 1 - 0.45 * days_ago / DAY_COUNT
        trend = ORDERS_PER_DAY * growth_factor * launch_factor * WEEKDAY_FACTORS[day.weekday()]
        return trend * self.random.uniform(0.85, 1.15)

    def choose_product(self) -> DemoProduct:
        return self.random.choices(PRODUCTS, [product.sales_weight for product in PRODUCTS])[0]

    def choose_time(self, earliest: datetime, latest: datetime) -> datetime:
        return earliest + (latest - earliest) * self.random.random()

    def add_contact(self, seen_at: datetime) -> UUID:
        contact_number = len(self.rows[Contact])
        name = self.names[contact_number % len(self.names)]
        suffix = contact_number // len(self.names) or ""
        email = f"{name.lower().replace(' ', '.')}{suffix}@mail.example.org"
        contact_id = uuid4()
        self.add_row(
            Contact,
            id=contact_id,
            name=name,
            email=email,
            search_text=build_search_text(name, email),
            first_seen_at=seen_at,
            last_event_at=seen_at,
        )
        return contact_id

    def add_order(self, contact_id: UUID, product: DemoProduct, paid_at: datetime) -> None:
        order_id = uuid4()
        external_id = f"demo-{1001 + len(self.rows[Order])}"
        charged_tax_minor = round(product.price_minor * self.random.choice((0, 0.06, 0.08, 0.2)))
        gross_minor = product.price_minor + charged_tax_minor
        [refund_fraction] = self.random.choices((0, 0.5, 1), (955, 15, 30))
        amounts = {
            "fee_minor": round(gross_minor * 0.029) + 30,
            "tax_minor": round(charged_tax_minor * (1 - refund_fraction)),
            "refund_minor": round(gross_minor * refund_fraction),
        }
        self.order_counts[paid_at.astimezone(self.zone).date(), product] += 1
        self.add_row(
            Order,
            id=order_id,
            contact_id=contact_id,
            product_id=self.product_ids[product],
            external_id=external_id,
            gross_minor=gross_minor,
            paid_at=paid_at,
            snapshot_at=paid_at,
            fee_snapshot_at=paid_at,
            **amounts,
        )
        is_email_opened = self.random.random() < 0.88
        self.add_row(
            OrderDelivery,
            order_external_id=external_id,
            email_opened=is_email_opened,
            download_used=is_email_opened and self.random.random() < 0.87,
        )
        net_minor = gross_minor - sum(amounts.values())
        self.add_row(
            TimelineEvent,
            contact_id=contact_id,
            type=TimelineEventType.ORDER,
            ref_id=str(order_id),
            at=paid_at,
            summary=f"Bought {product.name}",
            detail=describe_amounts(
                gross_minor, amounts["refund_minor"], net_minor, self.workspace.currency
            ),
        )


def add_demo_sales(workspace: Workspace, buyers: list[Contact]) -> None:
    """Give each of `buyers` one to three orders; new email-only contacts place the others."""
    db.session.flush()
    sales = DemoSales(workspace)
    sales.add_products()
    for buyer in buyers:
        sales.add_lead_orders(buyer)
    for days_ago in reversed(range(DAY_COUNT)):
        sales.add_day(days_ago)
    for model, rows in sales.rows.items():
        db.session.execute(insert(model), rows)
    _update_contact_totals(workspace.id)
    for buyer in buyers:
        db.session.expire(buyer)
    db.session.execute(
        update(ShopConnection)
        .filter_by(workspace_id=workspace.id)
        .values(last_event_at=max(order["paid_at"] for order in sales.rows[Order]))
    )


def _update_contact_totals(workspace_id: UUID) -> None:
    totals = (
        select(
            Order.contact_id,
            func.sum(Order.net_minor).label("net_minor"),
            func.count().label("order_count"),
            func.max(Order.paid_at).label("last_paid_at"),
        )
        .filter_by(workspace_id=workspace_id)
        .group_by(Order.contact_id)
        .subquery()
    )
    db.session.execute(
        update(Contact)
        .where(Contact.id == totals.c.contact_id)
        .values(
            lifetime_value_minor=totals.c.net_minor,
            order_count=totals.c.order_count,
            last_event_at=func.greatest(Contact.last_event_at, totals.c.last_paid_at),
        )
        .execution_options(synchronize_session=False)
    )
