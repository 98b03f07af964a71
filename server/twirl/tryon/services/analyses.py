"""The engine's per-photo analyses, stored encrypted. For workers only.

An analysis is normally computed before a job needs it. A job computes whichever is missing or outdated.
"""

import io
import json
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass

import numpy as np
from django.db import transaction
from django.db.models import QuerySet
from PIL import Image

from twirl.catalog.models import Product
from twirl.media.files import read_file
from twirl.media.images import to_rgb_array
from twirl.media.models import Media
from twirl.media.services import load_image, store_data
from twirl.tryon.models import Avatar, PhotoFlag, StoredAnalysis, TryOnItem
from twirl.tryon.selectors import get_item_media, get_item_overrides
from twirl.tryon.services.avatars import replace_framed_photo
from twirl.wardrobe.models import Garment
from vision.avatar import analysis as avatar_analysis
from vision.content_check import check_content
from vision.detection.segmentation import cut_out_garment
from vision.errors import RejectionReason, UnusablePhotoError
from vision.garment import analysis as garment_analysis
from vision.labels import TRYON_CATEGORIES, Category


@dataclass(frozen=True)
class AnalysisRequest:
    photo: Media
    version: str
    parameters: str
    analyze_image: Callable[[Image.Image], bytes]

    @property
    def key(self) -> str:
        return f"{self.version}:{self.parameters}"

    def select_stored(self) -> QuerySet[StoredAnalysis]:
        return StoredAnalysis.objects.filter(source=self.photo, key=self.key)


def load_avatar_analysis(avatar: Avatar) -> avatar_analysis.AvatarAnalysis:
    return avatar_analysis.AvatarAnalysis.from_bytes(_read_or_compute(_build_avatar_request(avatar)))


def load_garment_analysis(item: TryOnItem, photo: Media) -> garment_analysis.GarmentAnalysis:
    return garment_analysis.GarmentAnalysis.from_bytes(_read_or_compute(_build_garment_request(item, photo)))


def precompute_avatar_analysis(avatar: Avatar) -> None:
    _precompute(_build_avatar_request(avatar))


def precompute_product_analysis(product: Product) -> None:
    _precompute_item(TryOnItem(product=product, category=product.category))


def precompute_wardrobe_analysis(garment: Garment) -> None:
    _precompute_item(TryOnItem(garment=garment, category=garment.category))


def _build_avatar_request(avatar: Avatar) -> AnalysisRequest:
    def analyze_image(image: Image.Image) -> bytes:
        analysis = avatar_analysis.analyze_avatar(to_rgb_array(image))
        # Another version can frame the person differently, and the framed photo has to match new results.
        replace_framed_photo(avatar_id=avatar.id, image=Image.fromarray(analysis.framed_photo))
        return analysis.to_bytes()

    return AnalysisRequest(avatar.photo, f"avatar:{avatar_analysis.ANALYSIS_VERSION}", "", analyze_image)


def _build_garment_request(item: TryOnItem, photo: Media) -> AnalysisRequest:
    overrides = get_item_overrides(item)

    def analyze_image(image: Image.Image) -> bytes:
        cutout = cut_out_garment(np.array(image))
        return garment_analysis.analyze_garment(cutout, Category(item.category), overrides).to_bytes()

    parameters = f"{item.category}:{json.dumps(overrides, sort_keys=True)}"
    return AnalysisRequest(photo, f"garment:{garment_analysis.ANALYSIS_VERSION}", parameters, analyze_image)


def _precompute_item(item: TryOnItem) -> None:
    """Store the analysis that a job with an item like the unsaved `item` will read."""
    photo = get_item_media(item)
    if photo and item.category in TRYON_CATEGORIES:
        _precompute(_build_garment_request(item, photo))


def _precompute(request: AnalysisRequest) -> None:
    if not request.select_stored().exists():
        # The first job with this photo reports the reason to its user.
        with suppress(UnusablePhotoError):
            _read_or_compute(request)


def _read_or_compute(request: AnalysisRequest) -> bytes:
    if PhotoFlag.objects.filter(media=request.photo).exists():
        raise UnusablePhotoError(RejectionReason.FLAGGED_CONTENT, f"media {request.photo.id} has a PhotoFlag")
    if stored := request.select_stored().select_related("data").first():
        return read_file(stored.data.file_name)

    image = load_image(request.photo)
    check_content(to_rgb_array(image))
    data = request.analyze_image(image)
    _store_analysis(request, data)
    return data


@transaction.atomic
def _store_analysis(request: AnalysisRequest, data: bytes) -> None:
    """Store `data`, unless the photo was deleted or another worker stored the same analysis meanwhile."""
    photo = Media.objects.select_for_update(no_key=True).filter(id=request.photo.id).first()
    if photo is None or request.select_stored().exists():
        return
    # Those with other parameters stay: a product's cut-out also serves garments whose owners chose another category.
    StoredAnalysis.objects.filter(source=photo).exclude(key__startswith=f"{request.version}:").delete()
    stored_data = store_data(io.BytesIO(data), owner_id=photo.owner_id)
    StoredAnalysis.objects.create(source=photo, key=request.key, data=stored_data)
