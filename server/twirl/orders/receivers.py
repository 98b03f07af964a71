from typing import Any

from django.db.models.signals import pre_delete
from django.dispatch import receiver

from twirl.accounts.models import User
from twirl.orders.state_machine import erase_delivery_details


@receiver(pre_delete, sender=User)
def anonymize_orders(instance: User, **kwargs: Any) -> None:
    """Orders outlive their user as accounting records. `transition_order` erases the undelivered ones later."""
    # Checkouts are locked before their orders, as in a payment that completes at the same moment.
    instance.checkouts.update(user=None)
    for order in instance.orders.select_for_update(no_key=True).order_by("id"):
        erase_delivery_details(order)
