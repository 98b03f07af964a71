from datetime import timedelta

import pytest

from twirl.core.tests.clients import run_commit_hooks
from twirl.orders.errors import InvalidTransitionError
from twirl.orders.services.fulfilment import record_shipment_event
from twirl.orders.services.returns import confirm_return, reject_return
from twirl.orders.tests.factories import OrderLineFactory


@pytest.fixture
def shirt_order(user):
    """A delivered order of three €19.99 shirts in one line."""
    line = OrderLineFactory(order__user=user, title="Shirt", qty=3, unit_price_minor=1999)
    return record_shipment_event(order=line.order, status="delivered")


def post_return(client, order, title, qty=1):
    items = [{"lineId": order.lines.get(title=title).id, "qty": qty}]
    return client.post(f"/orders/{order.id}/return", {"items": items, "reason": "too_small"})


def complete_return(client, order, title, qty=1):
    post_return(client, order, title, qty)
    with run_commit_hooks():
        confirm_return(order=order)


def get_order(client, order):
    return client.get(f"/orders/{order.id}").json()


def test_return_is_accepted_at_the_last_instant_of_the_window(api_client, delivered_order, time_machine):
    delivered_order.delivered_at = delivered_order.delivered_at.replace(microsecond=0)
    delivered_order.save()
    time_machine.move_to(delivered_order.delivered_at + timedelta(days=14), tick=False)

    assert post_return(api_client, delivered_order, "Coat").json()["status"] == "return_requested"


def test_return_is_refused_after_the_window(api_client, delivered_order, time_machine):
    time_machine.move_to(delivered_order.delivered_at + timedelta(days=14, seconds=1))

    response = post_return(api_client, delivered_order, "Coat")

    assert (response.status_code, response.json()["code"]) == (409, "return_window_closed")


@pytest.mark.parametrize(("return_days", "expected"), [(14, False), (30, True)])
def test_return_is_offered_by_the_stores_terms(api_client, delivered_order, time_machine, return_days, expected):
    delivered_order.return_days = return_days
    delivered_order.save()
    time_machine.move_to(delivered_order.delivered_at + timedelta(days=15))

    assert get_order(api_client, delivered_order)["canRequestReturn"] is expected


def test_undelivered_order_cannot_be_returned(api_client, paid_order):
    assert post_return(api_client, paid_order, "Coat").json()["code"] == "invalid_order_status"


def test_line_of_another_order_is_not_found(api_client, delivered_order):
    items = [{"lineId": OrderLineFactory().id, "qty": 1}]

    response = api_client.post(f"/orders/{delivered_order.id}/return", {"items": items})

    assert response.status_code == 404


def test_repeated_request_opens_one_return(api_client, delivered_order):
    post_return(api_client, delivered_order, "Coat")

    assert len(post_return(api_client, delivered_order, "Coat").json()["returns"]) == 1


def test_return_mail_gives_the_stores_address(api_client, delivered_order, mailoutbox):
    post_return(api_client, delivered_order, "Coat")

    assert "Rua do Almada 1, 4050-036 Porto, Portugal" in mailoutbox[0].body


def test_confirmed_return_refunds_only_its_lines(api_client, delivered_order, fake_payments):
    complete_return(api_client, delivered_order, "Scarf")

    assert (get_order(api_client, delivered_order)["status"], fake_payments.refunded_minor) == ("refunded", 3000)


def test_order_stays_returned_until_the_refund_succeeds(api_client, delivered_order, fake_payments):
    with fake_payments.refuse_requests():
        complete_return(api_client, delivered_order, "Scarf")

    assert get_order(api_client, delivered_order)["status"] == "returned"


def test_repeated_confirmation_refunds_once(api_client, delivered_order, fake_payments):
    complete_return(api_client, delivered_order, "Scarf")

    confirm_return(order=delivered_order)

    assert delivered_order.refunds.count() == 1


def test_remaining_line_can_be_returned_later(api_client, delivered_order, fake_payments):
    complete_return(api_client, delivered_order, "Scarf")

    complete_return(api_client, delivered_order, "Coat")

    assert fake_payments.refunded_minor == 8000


def test_refunded_line_cannot_be_returned_again(api_client, delivered_order, fake_payments):
    complete_return(api_client, delivered_order, "Scarf")

    assert post_return(api_client, delivered_order, "Scarf").json()["code"] == "nothing_to_return"


def test_confirmed_return_removes_only_its_garments(api_client, user, paid_order, fake_payments):
    record_shipment_event(order=paid_order, status="delivered")

    complete_return(api_client, paid_order, "Scarf")

    assert user.garments.get().price_minor == 5000


def test_rejected_return_goes_back_to_delivered_with_the_note(api_client, delivered_order):
    post_return(api_client, delivered_order, "Coat")

    order = reject_return(order=delivered_order, note="The coat has been worn")

    assert (order.status, order.tracking_events.last().note) == ("delivered", "The coat has been worn")


def test_rejected_return_cannot_be_confirmed(api_client, delivered_order):
    post_return(api_client, delivered_order, "Coat")
    reject_return(order=delivered_order, note="The coat has been worn")

    with pytest.raises(InvalidTransitionError):
        confirm_return(order=delivered_order)


def test_return_of_part_of_a_line_refunds_those_units(api_client, shirt_order, fake_payments):
    complete_return(api_client, shirt_order, "Shirt", qty=2)

    assert fake_payments.refunded_minor == 3998


def test_return_mail_lists_the_returned_units(api_client, shirt_order, mailoutbox):
    post_return(api_client, shirt_order, "Shirt", qty=2)

    assert "2 \N{MULTIPLICATION SIGN} Shirt (M): €39.98" in mailoutbox[0].body


def test_garment_stays_while_a_unit_is_kept(api_client, user, shirt_order, fake_payments):
    complete_return(api_client, shirt_order, "Shirt", qty=2)

    assert user.garments.count() == 1


def test_garment_is_removed_with_the_last_unit(api_client, user, shirt_order, fake_payments):
    complete_return(api_client, shirt_order, "Shirt", qty=2)

    complete_return(api_client, shirt_order, "Shirt", qty=1)

    assert user.garments.count() == 0


def test_return_of_more_than_the_kept_units_is_refused(api_client, shirt_order, fake_payments):
    complete_return(api_client, shirt_order, "Shirt", qty=2)

    assert post_return(api_client, shirt_order, "Shirt", qty=2).json()["code"] == "nothing_to_return"


def test_return_without_items_takes_the_kept_units(api_client, shirt_order, fake_payments):
    complete_return(api_client, shirt_order, "Shirt", qty=1)

    response = api_client.post(f"/orders/{shirt_order.id}/return")

    assert response.json()["returns"][1]["items"][0]["qty"] == 2


def test_line_that_occurs_twice_in_a_return_is_refused(api_client, shirt_order):
    item = {"lineId": shirt_order.lines.get().id, "qty": 1}

    assert api_client.post(f"/orders/{shirt_order.id}/return", {"items": [item, item]}).status_code == 400
