from django.db.models import Prefetch, QuerySet

from twirl.media.models import Media
from twirl.tryon.models import TryOnItem, TryOnJob
from twirl.wardrobe.models import DetectionStatus, Garment
from twirl.wardrobe.selectors import get_garment_cutout


def prefetch_job_details(jobs: QuerySet[TryOnJob]) -> QuerySet[TryOnJob]:
    """Load what TryOnJobSerializer reads."""
    items = TryOnItem.objects.select_related("product", "garment__photo")
    return jobs.select_related("avatar").prefetch_related(Prefetch("items", items))


def get_item_media(item: TryOnItem) -> Media | None:
    """Return the image from which `item` is rendered."""
    if item.garment:
        return get_garment_cutout(item.garment)
    if item.product:
        return item.product.cutout
    return item.photo.media if item.photo else None


def get_item_overrides(item: TryOnItem) -> dict[str, str]:
    """Return the store's attribute overrides, if `item` is rendered from a product's image in its own category."""
    product = item.garment.product if item.garment and item.garment.photo is None else item.product
    return product.tryon_overrides if product and product.category == item.category else {}


def list_analyzable_garments() -> QuerySet[Garment]:
    """Omit the garments whose image detection is about to replace with a cut-out."""
    return Garment.objects.exclude(photo__status=DetectionStatus.PENDING)
