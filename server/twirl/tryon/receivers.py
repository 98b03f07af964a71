from typing import Any

from django.dispatch import receiver

from twirl.catalog.models import Product
from twirl.catalog.signals import product_cutout_changed
from twirl.core.task_queue import enqueue_on_commit
from twirl.tryon.tasks import analyze_product
from vision.labels import TRYON_CATEGORIES


@receiver(product_cutout_changed)
def enqueue_product_analysis(product: Product, **kwargs: Any) -> None:
    if product.category in TRYON_CATEGORIES:
        enqueue_on_commit(analyze_product, str(product.id))
