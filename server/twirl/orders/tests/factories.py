import factory
from django.utils import timezone

from twirl.accounts.tests.factories import UserFactory
from twirl.catalog.tests.factories import StoreFactory, VariantFactory
from twirl.orders.models import CartLine, Checkout, Order, OrderLine

ADDRESS = {
    "name": "Inês Costa",
    "street": "Rua das Flores 12",
    "unit": "",
    "postcode": "1200-195",
    "city": "Lisbon",
    "country": "PT",
}


class CartLineFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = CartLine

    user = factory.SubFactory(UserFactory)
    variant = factory.SubFactory(VariantFactory, product__cutout=None)
    qty = 1


class CheckoutFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Checkout

    user = factory.SubFactory(UserFactory)
    status = "paid"
    total_minor = 5000
    app_return_url = "twirl://payment-return"
    session_id = factory.Sequence(lambda index: f"cs_{index}")
    payment_ref = factory.Sequence(lambda index: f"pi_{index}")


class OrderFactory(factory.django.DjangoModelFactory):
    """A paid order without lines; OrderLineFactory adds them."""

    class Meta:
        model = Order

    user = factory.SubFactory(UserFactory)
    checkout = factory.SubFactory(CheckoutFactory, user=factory.SelfAttribute("..user"))
    store = factory.SubFactory(StoreFactory)
    status = "paid"
    total_minor = 5000
    address = ADDRESS
    return_days = factory.SelfAttribute("store.return_days")
    delivered_at = None
    paid_at = factory.LazyAttribute(lambda order: order.delivered_at or timezone.now())


class OrderLineFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = OrderLine

    order = factory.SubFactory(OrderFactory)
    variant = factory.SubFactory(
        VariantFactory, product__store=factory.SelfAttribute("...order.store"), product__cutout=None
    )
    product = factory.SelfAttribute("variant.product")
    title = factory.SelfAttribute("product.title")
    size = factory.SelfAttribute("variant.size")
    unit_price_minor = factory.SelfAttribute("product.price_minor")
    qty = 1
    deducted_qty = factory.SelfAttribute("qty")
