from datetime import timedelta
from uuid import UUID

from sqlalchemy import func, select

from leadlight.accounts.connections import get_connections
from leadlight.audience.queries import get_follower_summary
from leadlight.caller import Caller
from leadlight.database import db
from leadlight.home.schemas import HomeResponse
from leadlight.inbox.queries import list_awaiting_reply, summarize_awaiting_reply
from leadlight.pipeline.models import Lead
from leadlight.pipeline.stages import list_stages
from leadlight.sales.income import get_net_income
from leadlight.sales.period import Period, build_period
from leadlight.sales.schemas import PeriodName

FOLLOWER_CHANGE_DAY_COUNT = 7
REPLY_SOON_LIMIT = 3


def get_home(caller: Caller) -> HomeResponse:
    week = build_period(PeriodName.WEEK, caller.time_zone)
    monday = week.days[0].day
    return HomeResponse(
        week_start_date=monday,
        week_end_date=monday + timedelta(days=6),
        income=get_net_income(caller.workspace_id, week),
        new_lead_count=_count_new_leads(caller.workspace_id, week),
        awaiting_reply_count=summarize_awaiting_reply(caller.workspace_id).count,
        followers=get_follower_summary(caller.workspace_id, FOLLOWER_CHANGE_DAY_COUNT),
        reply_soon=list_awaiting_reply(caller, REPLY_SOON_LIMIT),
        stages=list_stages(caller).items,
        connections=get_connections(caller.workspace_id),
    )


def _count_new_leads(workspace_id: UUID, period: Period) -> int:
    return db.session.scalars(
        select(func.count()).where(
            Lead.workspace_id == workspace_id, period.contains(Lead.created_at)
        )
    ).one()
