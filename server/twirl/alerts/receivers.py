from typing import Any
from uuid import UUID

from django.db.models.signals import post_save
from django.dispatch import receiver

from twirl.alerts.tasks import fire_product_alerts, fire_store_alerts
from twirl.catalog.models import Product, Variant
from twirl.catalog.signals import products_imported
from twirl.core.task_queue import enqueue_on_commit


@receiver(post_save, sender=Product)
def check_product_alerts(instance: Product, created: bool, **kwargs: Any) -> None:
    if not created:
        enqueue_on_commit(fire_product_alerts, str(instance.id))


@receiver(post_save, sender=Variant)
def check_variant_alerts(instance: Variant, **kwargs: Any) -> None:
    enqueue_on_commit(fire_product_alerts, str(instance.product_id))


@receiver(products_imported)
def check_store_alerts(store_id: UUID, **kwargs: Any) -> None:
    enqueue_on_commit(fire_store_alerts, str(store_id))
