import datetime
from enum import StrEnum, auto
from uuid import UUID

from pydantic import Field

from leadlight.contacts.schemas import ContactSummary
from leadlight.pagination import Page, PageQuery
from leadlight.pipeline.models import LeadSource
from leadlight.schemas import RequestSchema, ResponseSchema


class PeriodName(StrEnum):
    WEEK = "week"
    LAST_7_DAYS = "7d"
    LAST_30_DAYS = "30d"
    LAST_90_DAYS = "90d"


class IncomeQuery(RequestSchema):
    period: PeriodName = PeriodName.LAST_30_DAYS


class IncomeDay(ResponseSchema):
    date: datetime.date
    net_minor: int
    previous_net_minor: int


class NetIncome(ResponseSchema):
    net_minor: int
    previous_net_minor: int
    change_ratio: float | None = Field(description="0.1 is +10%; null if the previous net is 0.")
    days: list[IncomeDay] = Field(description="Every day up to today, oldest first.")


class OrderTotals(ResponseSchema):
    order_count: int
    gross_minor: int
    fee_minor: int
    tax_minor: int
    refund_minor: int
    net_minor: int


class Funnel(ResponseSchema):
    page_views: int = 0
    checkouts_started: int = 0
    paid: int = 0


class ProductFunnel(Funnel):
    id: UUID
    name: str


class OverallFunnel(Funnel):
    products: list[ProductFunnel] = Field(description="Those with orders or visits in the period.")


class ProductIncome(OrderTotals):
    id: UUID
    name: str


class Attribution(ResponseSchema):
    lead_count: int = Field(default=0, description="Leads created in the period.")
    email_count: int = Field(default=0, description="Those new leads that have an email address.")
    buyer_count: int = Field(default=0, description="People who paid in the period.")
    net_minor: int = 0


class SourceAttribution(Attribution):
    source: LeadSource | None = Field(description="Null for buyers who are not leads.")


class KeywordAttribution(Attribution):
    keyword: str | None = Field(description="Null for everyone without a keyword.")


class IncomeResponse(NetIncome, OrderTotals):
    products: list[ProductIncome] = Field(description="Those with orders; highest net first.")
    funnel: OverallFunnel


class AttributionResponse(ResponseSchema):
    net_minor: int
    sources: list[SourceAttribution] = Field(description="Highest net first; null last.")
    keywords: list[KeywordAttribution] = Field(description="Highest net first; null last.")


class RefundStatus(StrEnum):
    NONE = auto()
    PARTIAL = auto()
    FULL = auto()


class OrderResponse(ResponseSchema):
    id: UUID
    contact_id: UUID | None
    contact: ContactSummary | None = Field(description="Null if the contact was erased.")
    product_id: UUID
    product_name: str
    gross_minor: int
    fee_minor: int
    tax_minor: int
    refund_minor: int
    net_minor: int
    refund_status: RefundStatus
    paid_at: datetime.datetime
    paid_on: datetime.date = Field(description="The day of `paidAt` in the workspace time zone.")
    email_opened: bool
    download_used: bool


class OrderPage(Page[OrderResponse]):
    pass


class OrderQuery(PageQuery, IncomeQuery):
    product_id: UUID | None = None
    not_downloaded: bool = False
