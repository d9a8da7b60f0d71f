from sqlalchemy import Date, and_, case, cast, false, func, select

from leadlight.caller import Caller
from leadlight.change_log.entity_type import EntityType
from leadlight.contacts.columns import CONTACT_SUMMARY
from leadlight.contacts.models import Contact
from leadlight.pagination import Keyset, load_live_page
from leadlight.sales.models import Order, OrderDelivery, Product
from leadlight.sales.period import build_period
from leadlight.sales.schemas import OrderPage, OrderQuery, RefundStatus

# An order changes Home and Income as well as this list, so its event is an invalidation.
ORDER = EntityType("order", "order.updated")

_SELECT_ORDERS = (
    select(
        Order.id,
        Order.contact_id,
        Order.product_id,
        Order.gross_minor,
        Order.fee_minor,
        Order.tax_minor,
        Order.refund_minor,
        Order.net_minor,
        Order.paid_at,
        select(Product.name).where(Product.id == Order.product_id).label("product_name"),
        select(CONTACT_SUMMARY).where(Contact.id == Order.contact_id).label("contact"),
        case(
            (Order.refund_minor == 0, RefundStatus.NONE.value),
            (Order.refund_minor < Order.gross_minor, RefundStatus.PARTIAL.value),
            else_=RefundStatus.FULL.value,
        ).label("refund_status"),
        func.coalesce(OrderDelivery.email_opened, false()).label("email_opened"),
        func.coalesce(OrderDelivery.download_used, false()).label("download_used"),
    )
    .select_from(Order)
    .outerjoin(
        OrderDelivery,
        and_(
            OrderDelivery.workspace_id == Order.workspace_id,
            OrderDelivery.order_external_id == Order.external_id,
        ),
    )
)
_KEYSET = Keyset(Order.paid_at, Order.id)


def list_orders(caller: Caller, query: OrderQuery) -> OrderPage:
    period = build_period(query.period, caller.time_zone)
    paid_on = cast(func.timezone(caller.time_zone, Order.paid_at), Date).label("paid_on")
    statement = _SELECT_ORDERS.add_columns(paid_on).where(
        Order.workspace_id == caller.workspace_id, period.contains(Order.paid_at)
    )
    if query.product_id is not None:
        statement = statement.where(Order.product_id == query.product_id)
    if query.not_downloaded:
        statement = statement.where(OrderDelivery.download_used.is_not(True))
    return load_live_page(OrderPage, caller, query, statement, _KEYSET, ORDER.find_changed_ids)
