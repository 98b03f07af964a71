from uuid import uuid4

from twirl.catalog.tests.factories import ProductFactory
from twirl.wardrobe.services.purchases import create_purchase_garment, delete_purchase_garments


def deliver_line(user, order_line_id):
    product = ProductFactory(title="Wool coat")
    return create_purchase_garment(user_id=user.id, product=product, order_line_id=order_line_id, price_minor=4500)


def test_purchase_has_the_products_title_and_the_price_paid(user):
    garment = deliver_line(user, uuid4())

    assert (garment.source, garment.title, garment.price_minor) == ("purchase", "Wool coat", 4500)


def test_repeated_delivery_creates_one_garment(user):
    order_line_id = uuid4()
    deliver_line(user, order_line_id)

    deliver_line(user, order_line_id)

    assert user.garments.count() == 1


def test_return_deletes_only_the_returned_lines_garment(user):
    returned_garment = deliver_line(user, uuid4())
    kept_garment = deliver_line(user, uuid4())

    delete_purchase_garments(order_line_ids=[returned_garment.order_line_id])

    assert list(user.garments.all()) == [kept_garment]
