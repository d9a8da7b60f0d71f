from datetime import date

from pydantic import Field

from leadlight.accounts.schemas import ConnectionsResponse
from leadlight.audience.schemas import FollowerSummary
from leadlight.inbox.schemas import ConversationResponse
from leadlight.pipeline.schemas import StageResponse
from leadlight.sales.schemas import NetIncome
from leadlight.schemas import ResponseSchema


class HomeResponse(ResponseSchema):
    week_start_date: date
    week_end_date: date
    income: NetIncome = Field(description="Monday to now, against the same span of last week.")
    new_lead_count: int
    awaiting_reply_count: int
    followers: FollowerSummary
    reply_soon: list[ConversationResponse] = Field(
        description="Conversations awaiting a reply, the earliest closing window first."
    )
    stages: list[StageResponse]
    connections: ConnectionsResponse
