"""Product images and the cut-out that is derived from the first one."""

import numpy as np
from django.db import transaction
from PIL import Image

from twirl.catalog.models import Product, ProductImage
from twirl.catalog.signals import product_tryon_input_changed
from twirl.media.services import store_image
from vision.detection.segmentation import cut_out_garment
from vision.errors import UnusablePhotoError


@transaction.atomic
def store_product_image(*, product_image: ProductImage, image: Image.Image) -> None:
    """Store the decoded `image` of `product_image`. Runs the segmenter, so it belongs in a worker."""
    if product_image.media:
        product_image.media.delete()
    product_image.media = store_image(image, owner_id=None)
    product_image.save()
    if product_image.index == 0:
        _replace_cutout(product_image.product, image)


def _replace_cutout(product: Product, image: Image.Image) -> None:
    try:
        cutout = Image.fromarray(cut_out_garment(np.array(image)))
    except UnusablePhotoError:
        cutout = image
    if product.cutout:
        product.cutout.delete()
    product.cutout = store_image(cutout, owner_id=None)
    product.save(update_fields=["cutout"])
    product_tryon_input_changed.send(Product, product_id=product.id)
