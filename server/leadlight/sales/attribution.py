"""Leads, buyers and net income by lead source and by keyword."""

from collections import Counter, defaultdict
from typing import Any
from uuid import UUID

from sqlalchemy import and_, func, select

from leadlight.caller import Caller
from leadlight.contacts.models import Contact
from leadlight.pagination import fetch_rows
from leadlight.pipeline.models import Lead
from leadlight.sales.models import Order
from leadlight.sales.period import Period, build_period
from leadlight.sales.schemas import Attribution, AttributionResponse, PeriodName


def get_attribution(caller: Caller, period_name: PeriodName) -> AttributionResponse:
    """Income counts for a lead's source even if the lead was created before the period."""
    period = build_period(period_name, caller.time_zone)
    buyer_rows = _sum_buyers(caller.workspace_id, period)
    rows = _count_new_leads(caller.workspace_id, period) + buyer_rows
    return AttributionResponse(
        net_minor=sum(row["net_minor"] for row in buyer_rows),
        sources=_group_rows(rows, "source"),
        keywords=_group_rows(rows, "keyword"),
    )


def _count_new_leads(workspace_id: UUID, period: Period) -> list[dict[str, Any]]:
    has_email = and_(
        Contact.id == Lead.contact_id,
        Contact.workspace_id == workspace_id,
        Contact.email.is_not(None),
    )
    return fetch_rows(
        select(
            Lead.source,
            Lead.keyword,
            func.count().label("lead_count"),
            func.count(Contact.id).label("email_count"),
        )
        .outerjoin_from(Lead, Contact, has_email)
        .where(Lead.workspace_id == workspace_id, period.contains(Lead.created_at))
        .group_by(Lead.source, Lead.keyword)
    )


def _sum_buyers(workspace_id: UUID, period: Period) -> list[dict[str, Any]]:
    buyers = (
        select(Order.contact_id, func.sum(Order.net_minor).label("net_minor"))
        .where(Order.workspace_id == workspace_id, period.contains(Order.paid_at))
        .group_by(Order.contact_id)
        .subquery()
    )
    is_lead = and_(Lead.contact_id == buyers.c.contact_id, Lead.workspace_id == workspace_id)
    return fetch_rows(
        select(
            Lead.source,
            Lead.keyword,
            func.count(buyers.c.contact_id).label("buyer_count"),
            func.sum(buyers.c.net_minor).label("net_minor"),
        )
        .outerjoin_from(buyers, Lead, is_lead)
        .group_by(Lead.source, Lead.keyword)
    )


def _group_rows(rows: list[dict[str, Any]], column_name: str) -> list[dict[str, Any]]:
    """Sum `rows` by `column_name`: the highest net first, and the NULL group last."""
    totals: defaultdict[str | None, Counter[str]] = defaultdict(Counter)
    for row in rows:
        totals[row[column_name]].update(
            {field: int(row.get(field, 0)) for field in Attribution.model_fields}
        )
    keys = sorted(
        totals,
        key=lambda key: (key is None, -totals[key]["net_minor"], -totals[key]["lead_count"], key),
    )
    return [{column_name: key, **totals[key]} for key in keys]
