from typing import Any
from uuid import UUID

from django.dispatch import receiver

from twirl.catalog.signals import product_tryon_input_changed
from twirl.core.task_queue import enqueue_on_commit
from twirl.tryon.tasks import analyze_product, analyze_wardrobe_garment
from twirl.wardrobe.signals import garment_tryon_input_changed


@receiver(product_tryon_input_changed)
def enqueue_product_analysis(product_id: UUID, **kwargs: Any) -> None:
    enqueue_on_commit(analyze_product, str(product_id))


@receiver(garment_tryon_input_changed)
def enqueue_garment_analysis(garment_id: UUID, **kwargs: Any) -> None:
    enqueue_on_commit(analyze_wardrobe_garment, str(garment_id))
