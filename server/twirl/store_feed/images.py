"""The queue of product images that await their download. For workers only."""

import io
from datetime import timedelta

from celery.exceptions import SoftTimeLimitExceeded
from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from twirl.catalog.images import store_product_image
from twirl.catalog.models import ProductImage
from twirl.media.errors import MediaTooLargeError, UnreadableMediaError
from twirl.media.images import decode_image
from twirl.store_feed.downloads import DownloadError, download_image
from twirl.store_feed.locks import lock_store_catalog

# An image that a killed worker had claimed is claimed again after this interval.
CLAIM_DURATION = timedelta(minutes=10)


@transaction.atomic
def claim_pending_image() -> ProductImage | None:
    is_unclaimed = Q(download_started_at=None) | Q(download_started_at__lt=timezone.now() - CLAIM_DURATION)
    pending_images = ProductImage.objects.filter(is_unclaimed, media=None, download_error="").order_by("created_at")
    product_image = pending_images.select_for_update(skip_locked=True).first()
    if product_image:
        product_image.download_started_at = timezone.now()
        product_image.save()
    return product_image


def download_product_image(product_image: ProductImage) -> None:
    # A later feed can replace the row during the download.
    current_row = ProductImage.objects.filter(id=product_image.id)
    try:
        image = decode_image(io.BytesIO(download_image(product_image.source_url)))
    except SoftTimeLimitExceeded:
        current_row.update(download_error="The download timed out.")
    except (DownloadError, MediaTooLargeError, UnreadableMediaError) as error:
        current_row.update(download_error=str(error))
    else:
        with transaction.atomic():
            lock_store_catalog(product_image.product.store_id)
            if current_row.exists():
                store_product_image(product_image=product_image, image=image)
