"""Net income by day and by product."""

from uuid import UUID

from sqlalchemy import func, select, text

from leadlight.caller import Caller
from leadlight.comparison import compute_change_ratio
from leadlight.database import db
from leadlight.pagination import fetch_rows
from leadlight.sales.funnel import get_funnel
from leadlight.sales.models import Order, Product
from leadlight.sales.period import Period, build_period
from leadlight.sales.schemas import (
    IncomeDay,
    IncomeResponse,
    NetIncome,
    OrderTotals,
    PeriodName,
    ProductIncome,
)

# One index range per day is cheaper than converting every order's time to a local date.
_SUM_NET_BY_INTERVAL = text("""
    SELECT (
        SELECT CAST(coalesce(sum(net_minor), 0) AS bigint) FROM orders
        WHERE workspace_id = :workspace_id AND paid_at >= day.start_at AND paid_at < day.end_at
    )
    FROM unnest(CAST(:starts AS timestamptz[]), CAST(:ends AS timestamptz[]))
        WITH ORDINALITY AS day (start_at, end_at, position)
    ORDER BY day.position
""")


def get_income(caller: Caller, period_name: PeriodName) -> IncomeResponse:
    _begin_snapshot_transaction()
    period = build_period(period_name, caller.time_zone)
    net_income = get_net_income(caller.workspace_id, period)
    products = _list_product_income(caller.workspace_id, period)
    totals = {
        field: sum(getattr(product, field) for product in products)
        for field in OrderTotals.model_fields
    }
    return IncomeResponse(
        **(totals | dict(net_income)),
        products=products,
        funnel=get_funnel(caller.workspace_id, period, products),
    )


def get_net_income(workspace_id: UUID, period: Period) -> NetIncome:
    intervals = period.days + period.previous_days
    parameters = {
        "workspace_id": workspace_id,
        "starts": [interval.start for interval in intervals],
        "ends": [interval.end for interval in intervals],
    }
    all_amounts = db.session.scalars(_SUM_NET_BY_INTERVAL, parameters).all()
    amounts, previous_amounts = all_amounts[: len(period.days)], all_amounts[len(period.days) :]
    return NetIncome(
        net_minor=sum(amounts),
        previous_net_minor=sum(previous_amounts),
        change_ratio=compute_change_ratio(sum(amounts), sum(previous_amounts)),
        days=[
            IncomeDay(date=interval.day, net_minor=amount, previous_net_minor=previous_amount)
            for interval, amount, previous_amount in zip(
                period.days, amounts, previous_amounts, strict=True
            )
        ],
    )


def _begin_snapshot_transaction() -> None:
    """Read from one snapshot, so that the breakdowns agree while new orders arrive."""
    db.session.rollback()
    db.session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def _list_product_income(workspace_id: UUID, period: Period) -> list[ProductIncome]:
    amount_columns = (
        Order.gross_minor,
        Order.fee_minor,
        Order.tax_minor,
        Order.refund_minor,
        Order.net_minor,
    )
    totals = (
        select(
            Order.product_id,
            func.count().label("order_count"),
            *(func.sum(column).label(column.key) for column in amount_columns),
        )
        .where(Order.workspace_id == workspace_id, period.contains(Order.paid_at))
        .group_by(Order.product_id)
        .subquery()
    )
    rows = fetch_rows(
        select(Product.id, Product.name, totals)
        .join(totals, totals.c.product_id == Product.id)
        .order_by(totals.c.net_minor.desc(), Product.name)
    )
    return [ProductIncome.model_validate(row) for row in rows]
