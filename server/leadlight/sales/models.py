from datetime import date, datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from leadlight.database import Model, PrimaryKey, WorkspaceId

NO_PRODUCT = ""


class Product(Model):
    """`name` and `price_minor` come from the order snapshot whose timestamp is `snapshot_at`."""

    __tablename__ = "products"
    __table_args__ = (UniqueConstraint("workspace_id", "external_id"),)

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    external_id: Mapped[str]
    name: Mapped[str]
    price_minor: Mapped[int]
    snapshot_at: Mapped[datetime]


class Order(Model):
    """One product's purchase. The products of one checkout share an `external_id`."""

    __tablename__ = "orders"
    __table_args__ = (
        UniqueConstraint("workspace_id", "external_id", "product_id"),
        CheckConstraint("refund_minor BETWEEN 0 AND gross_minor", name="refund_within_gross"),
        # Covers the income queries, so that they read no table pages.
        Index(
            None,
            "workspace_id",
            "paid_at",
            "id",
            postgresql_include=[
                "net_minor",
                "gross_minor",
                "fee_minor",
                "tax_minor",
                "refund_minor",
                "product_id",
                "contact_id",
            ],
        ),
        Index(None, "product_id", "paid_at", "id"),
    )

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    # NULL once the contact is erased.
    contact_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("contacts.id", ondelete="SET NULL"), index=True
    )
    product_id: Mapped[UUID] = mapped_column(ForeignKey("products.id", ondelete="CASCADE"))
    external_id: Mapped[str]
    gross_minor: Mapped[int]
    fee_minor: Mapped[int] = mapped_column(default=0)
    # The tax that is still owed: the charged tax minus the refunded tax.
    tax_minor: Mapped[int]
    refund_minor: Mapped[int]
    net_minor: Mapped[int] = mapped_column(
        Computed("gross_minor - fee_minor - tax_minor - refund_minor", persisted=True)
    )
    paid_at: Mapped[datetime]
    # The timestamps of the latest snapshot, and of the latest one that stated a fee.
    snapshot_at: Mapped[datetime]
    fee_snapshot_at: Mapped[datetime | None]


class OrderDelivery(Model):
    """Applies to every product of a checkout, and can be reported before the order itself."""

    __tablename__ = "order_deliveries"

    workspace_id: Mapped[WorkspaceId] = mapped_column(primary_key=True)
    order_external_id: Mapped[str] = mapped_column(primary_key=True)
    email_opened: Mapped[bool] = mapped_column(default=False)
    download_used: Mapped[bool] = mapped_column(default=False)


class FunnelDay(Model):
    """Visits on one day in the workspace time zone. Paid counts come from `orders`."""

    __tablename__ = "funnel_days"

    workspace_id: Mapped[WorkspaceId] = mapped_column(primary_key=True)
    day: Mapped[date] = mapped_column(primary_key=True)
    # Not a foreign key, because a product's row is created by its first order.
    product_external_id: Mapped[str] = mapped_column(primary_key=True, default=NO_PRODUCT)
    page_views: Mapped[int] = mapped_column(default=0)
    checkouts_started: Mapped[int] = mapped_column(default=0)
