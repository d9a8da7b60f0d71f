import factory

from leadlight.clock import get_current_time
from leadlight.sales.models import FunnelDay, Order, Product
from tests.factories.base import ModelFactory
from tests.factories.contacts import ContactChildFactory


class ProductFactory(ModelFactory):
    """Pass `workspace_id`."""

    class Meta:
        model = Product

    external_id = factory.Sequence(lambda number: f"product-{number}")
    name = "Sourdough Course"
    price_minor = 10_000
    snapshot_at = factory.LazyFunction(get_current_time)


class OrderFactory(ContactChildFactory):
    """An order without deductions, so that its net equals `gross_minor`."""

    class Meta:
        model = Order
        exclude = ("contact", "product")

    product = factory.SubFactory(
        ProductFactory, workspace_id=factory.SelfAttribute("..workspace_id")
    )
    product_id = factory.SelfAttribute("product.id")
    external_id = factory.Sequence(lambda number: f"order-{number}")
    gross_minor = 10_000
    tax_minor = 0
    refund_minor = 0
    paid_at = factory.LazyFunction(get_current_time)
    snapshot_at = factory.SelfAttribute("paid_at")


class FunnelDayFactory(ModelFactory):
    class Meta:
        model = FunnelDay
