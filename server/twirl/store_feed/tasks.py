from datetime import timedelta

from celery import shared_task

from twirl.core.task_queue import periodic_task

IMAGE_TIMEOUT_SECONDS = 60


@shared_task(soft_time_limit=IMAGE_TIMEOUT_SECONDS)
def download_pending_images() -> None:
    """Download one image, then enqueue the task again, so that a large feed never monopolises its queue."""
    # Imported here so that the API process does not load the segmenter.
    from twirl.store_feed.images import claim_pending_image, download_product_image

    if product_image := claim_pending_image():
        download_product_image(product_image)
        download_pending_images.delay()


@periodic_task(timedelta(minutes=5))
def resume_image_downloads() -> None:
    download_pending_images.delay()
