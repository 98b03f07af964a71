from django.db.models import Prefetch, QuerySet

from twirl.media.models import Media
from twirl.tryon.models import TryOnItem, TryOnJob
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
