from leadlight.accounts.authentication import create_authenticated_blueprint, get_caller
from leadlight.sales import attribution, income, order_list
from leadlight.sales.schemas import (
    AttributionResponse,
    IncomeQuery,
    IncomeResponse,
    OrderPage,
    OrderQuery,
)

blueprint = create_authenticated_blueprint("sales")


@blueprint.get("/income")
@blueprint.input(IncomeQuery, location="query", arg_name="query")
@blueprint.output(IncomeResponse)
def get_income(query: IncomeQuery) -> IncomeResponse:
    return income.get_income(get_caller(), query.period)


@blueprint.get("/income/attribution")
@blueprint.input(IncomeQuery, location="query", arg_name="query")
@blueprint.output(AttributionResponse)
def get_attribution(query: IncomeQuery) -> AttributionResponse:
    return attribution.get_attribution(get_caller(), query.period)


@blueprint.get("/orders")
@blueprint.input(OrderQuery, location="query", arg_name="query")
@blueprint.output(OrderPage)
def list_orders(query: OrderQuery) -> OrderPage:
    return order_list.list_orders(get_caller(), query)
