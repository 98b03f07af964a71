from django.db.models import Prefetch, Q, QuerySet

from twirl.accounts.models import User
from twirl.accounts.selectors import build_visibility_condition, list_reachable_users
from twirl.media.models import Media
from twirl.wardrobe.models import DetectionFailure, DetectionStatus, Garment, GarmentPhoto, Outfit, OutfitItem

PASSED_CONTENT_CHECK = (
    Q(photo=None) | Q(photo__status=DetectionStatus.READY) | Q(photo__reason=DetectionFailure.NO_GARMENT)
)


def list_garments(owner: User) -> QuerySet[Garment]:
    return Garment.objects.filter(user=owner).select_related("photo")


def list_wardrobe_owners(viewer: User) -> QuerySet[User]:
    """Return the users whose garments `viewer` can see, `viewer` included."""
    return list_reachable_users(viewer).filter(
        build_visibility_condition(viewer, visibility_field="wardrobe_visibility", owner_field="id")
    )


def list_visible_garments(viewer: User) -> QuerySet[Garment]:
    """Return the garments that `viewer` can see. Another user's photo must have passed the content check."""
    garments = Garment.objects.filter(Q(user=viewer) | PASSED_CONTENT_CHECK, user__in=list_wardrobe_owners(viewer))
    return garments.select_related("photo")


def get_garment_cutout(garment: Garment) -> Media | None:
    """Return the garment's own cut-out or its product's. A photo without a cut-out is returned as it is."""
    if garment.photo:
        return garment.photo.cutout or garment.photo.original
    return garment.product.cutout if garment.product else None


def list_pending_photos() -> QuerySet[GarmentPhoto]:
    return GarmentPhoto.objects.filter(status=DetectionStatus.PENDING)


def list_outfits(owner: User) -> QuerySet[Outfit]:
    items = Prefetch("items", OutfitItem.objects.select_related("product"))
    return Outfit.objects.filter(user=owner).prefetch_related(items)
