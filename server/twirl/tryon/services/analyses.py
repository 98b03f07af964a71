"""The engine's per-photo analyses: computed on first use, then stored encrypted. For workers only."""

import io
import json
from collections.abc import Callable, Mapping

import numpy as np
from django.db import transaction
from PIL import Image

from twirl.media.files import read_file
from twirl.media.images import to_rgb_array
from twirl.media.models import Media
from twirl.media.services import load_image, store_data
from twirl.tryon.models import PhotoFlag, StoredAnalysis
from vision.avatar import analysis as avatar_analysis
from vision.content_check import check_content
from vision.detection.segmentation import cut_out_garment
from vision.errors import RejectionReason, UnusablePhotoError
from vision.garment import analysis as garment_analysis
from vision.labels import Category


def load_avatar_analysis(photo: Media) -> avatar_analysis.AvatarAnalysis:
    def analyze_image(image: Image.Image) -> bytes:
        return avatar_analysis.analyze_avatar(to_rgb_array(image)).to_bytes()

    key = f"avatar:{avatar_analysis.ANALYSIS_VERSION}"
    return avatar_analysis.AvatarAnalysis.from_bytes(_read_or_compute(photo, key, analyze_image))


def load_garment_analysis(
    photo: Media, category: str, overrides: Mapping[str, str]
) -> garment_analysis.GarmentAnalysis:
    def analyze_image(image: Image.Image) -> bytes:
        cutout = cut_out_garment(np.array(image))
        return garment_analysis.analyze_garment(cutout, Category(category), overrides).to_bytes()

    key = f"garment:{garment_analysis.ANALYSIS_VERSION}:{category}:{json.dumps(overrides, sort_keys=True)}"
    return garment_analysis.GarmentAnalysis.from_bytes(_read_or_compute(photo, key, analyze_image))


def _read_or_compute(photo: Media, key: str, analyze_image: Callable[[Image.Image], bytes]) -> bytes:
    if PhotoFlag.objects.filter(media=photo).exists():
        raise UnusablePhotoError(RejectionReason.FLAGGED_CONTENT, f"media {photo.id} has a PhotoFlag")
    if stored := StoredAnalysis.objects.filter(source=photo, key=key).select_related("data").first():
        return read_file(stored.data.file_name)

    image = load_image(photo)
    check_content(to_rgb_array(image))
    data = analyze_image(image)
    _store_analysis(photo, key, data)
    return data


@transaction.atomic
def _store_analysis(photo: Media, key: str, data: bytes) -> None:
    """Replace the photo's analysis, unless the photo was deleted or another worker stored the same one meanwhile."""
    photo_exists = Media.objects.select_for_update(no_key=True).filter(id=photo.id).exists()
    if photo_exists and not StoredAnalysis.objects.filter(source=photo, key=key).exists():
        StoredAnalysis.objects.filter(source=photo).delete()
        StoredAnalysis.objects.create(source=photo, key=key, data=store_data(io.BytesIO(data), owner_id=photo.owner_id))
