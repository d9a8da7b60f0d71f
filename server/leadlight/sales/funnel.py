"""The funnel from page views to started checkouts to paid orders."""

from collections.abc import Sequence
from datetime import datetime
from typing import Literal
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import and_, func, select
from sqlalchemy.dialects.postgresql import insert

from leadlight.accounts.models import Workspace
from leadlight.database import db
from leadlight.sales.models import NO_PRODUCT, FunnelDay, Product
from leadlight.sales.period import Period
from leadlight.sales.schemas import OverallFunnel, ProductFunnel, ProductIncome

FunnelStep = Literal["page_views", "checkouts_started"]


def increment_funnel_step(
    workspace_id: UUID, step: FunnelStep, product_external_id: str | None, at: datetime
) -> None:
    zone = ZoneInfo(db.session.get_one(Workspace, workspace_id).time_zone)
    db.session.execute(
        insert(FunnelDay)
        .values(
            workspace_id=workspace_id,
            day=at.astimezone(zone).date(),
            product_external_id=product_external_id or NO_PRODUCT,
            **{step: 1},
        )
        .on_conflict_do_update(
            constraint="pk_funnel_days", set_={step: getattr(FunnelDay, step) + 1}
        )
    )


def get_funnel(
    workspace_id: UUID, period: Period, sold_products: Sequence[ProductIncome]
) -> OverallFunnel:
    """The overall counts include visits that name no product, or one that has never sold."""
    visits = db.session.execute(
        select(
            Product.id,
            Product.name,
            func.sum(FunnelDay.page_views).label("page_views"),
            func.sum(FunnelDay.checkouts_started).label("checkouts_started"),
        )
        .outerjoin_from(
            FunnelDay,
            Product,
            and_(
                Product.workspace_id == FunnelDay.workspace_id,
                Product.external_id == FunnelDay.product_external_id,
            ),
        )
        .where(
            FunnelDay.workspace_id == workspace_id,
            FunnelDay.day.between(period.days[0].day, period.days[-1].day),
        )
        .group_by(Product.id)
        .order_by(Product.name)
    ).all()
    counts_by_product = {
        product.id: {"id": product.id, "name": product.name, "paid": product.order_count}
        for product in sold_products
    }
    for row in visits:
        if row.id is not None:
            counts_by_product.setdefault(row.id, {}).update(row._asdict())
    return OverallFunnel(
        page_views=sum(row.page_views for row in visits),
        checkouts_started=sum(row.checkouts_started for row in visits),
        paid=sum(product.order_count for product in sold_products),
        products=[ProductFunnel.model_validate(counts) for counts in counts_by_product.values()],
    )
