from leadlight.accounts.authentication import create_authenticated_blueprint, get_caller
from leadlight.sales import income, order_list
from leadlight.sales.schemas import IncomeQuery, IncomeResponse, OrderPage, OrderQuery

blueprint = create_authenticated_blueprint("sales")


@blueprint.get("/income")
@blueprint.input(IncomeQuery, location="query", arg_name="query")
@blueprint.output(IncomeResponse)
def get_income(query: IncomeQuery) -> IncomeResponse:
    return income.get_income(get_caller(), query.period)


@blueprint.get("/orders")
@blueprint.input(OrderQuery, location="query", arg_name="query")
@blueprint.output(OrderPage)
def list_orders(query: OrderQuery) -> OrderPage:
    return order_list.list_orders(get_caller(), query)
