from pathlib import Path

from dev.sample_data.accounts import assign_people_photos, get_sample_user
from dev.sample_data.manifests import load_sample_image
from twirl.accounts.models import User
from twirl.catalog.models import Gender, Product
from twirl.media.services import store_image
from twirl.tryon.models import Avatar
from twirl.tryon.services.avatars import create_avatar, record_photo_consent
from twirl.tryon.services.jobs import create_job
from twirl.tryon.services.rendering import process_avatar, process_job
from vision.labels import Category
from vision.presets import Background, Lighting, Pose

HISTORY = [
    ([Category.DRESS], Background.TERRACE, Lighting.GOLDEN),
    ([Category.TOP, Category.BOTTOM, Category.OUTERWEAR], Background.STUDIO, Lighting.SOFT),
]


def load_tryon(directory: Path) -> None:
    photo_paths = assign_people_photos(directory)
    ines = get_sample_user("ines")
    avatar = add_avatar(ines, "Me", photo_paths["ines"], is_self=True)
    add_avatar(ines, "Marco", photo_paths["marco"], is_self=False)

    products = Product.objects.filter(gender__in=[Gender.WOMEN, Gender.UNISEX])
    for categories, background, lighting in HISTORY:
        job = create_job(
            user=ines,
            avatar_id=avatar.id,
            product_ids=[products.filter(category=category).earliest("created_at").id for category in categories],
            pose=Pose.STANDING,
            background=background,
            lighting=lighting,
        )
        process_job(job)


def add_avatar(user: User, name: str, photo_path: Path, *, is_self: bool) -> Avatar:
    record_photo_consent(user=user)
    upload = store_image(load_sample_image(photo_path), owner_id=user.id, is_attached=False)
    avatar = create_avatar(user=user, name=name, media_id=upload.id, is_self=is_self, consent_given=True)
    process_avatar(avatar)
    return avatar
