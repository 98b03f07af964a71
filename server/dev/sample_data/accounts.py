from dataclasses import dataclass
from itertools import cycle
from pathlib import Path

from django.contrib.auth.hashers import make_password
from PIL import Image

from dev.sample_data.manifests import load_sample_image, read_manifest
from twirl.accounts.models import Follow, OnboardingStep, User, Visibility
from twirl.media.services import store_image

ADMIN_EMAIL = "admin@example.com"
ADMIN_PASSWORD = "admin"


@dataclass(frozen=True)
class SampleUser:
    name: str
    handle: str
    display_name: str
    gender: str
    styles: list[str]
    bio: str

    @property
    def email(self) -> str:
        return f"{self.name}@example.com"


# The first two are the dev entry point's test logins.
SAMPLE_USERS = [
    SampleUser(
        "ines",
        "ines.wears",
        "Inês Costa",
        "women",
        ["classic", "minimalist", "romantic"],
        "Good coats and long walks. Lisbon.",
    ),
    SampleUser(
        "marco",
        "marco.b",
        "Marco Bellini",
        "men",
        ["classic", "streetwear", "minimalist"],
        "Tailoring on weekdays, trainers after six.",
    ),
    SampleUser(
        "noor", "noor", "Noor Haddad", "women", ["minimalist", "boho", "classic"], "Fewer pieces, worn more often."
    ),
    SampleUser(
        "mara", "mara", "Mara Okafor", "women", ["streetwear", "sporty", "boho"], "Colour first, questions later."
    ),
    SampleUser(
        "giulia", "giulia.m", "Giulia Moretti", "women", ["romantic", "boho", "classic"], "Florals in every season."
    ),
    SampleUser(
        "jonas",
        "jonas.k",
        "Jonas Keller",
        "men",
        ["sporty", "streetwear", "minimalist"],
        "Dressed for the ride to work.",
    ),
]


def get_sample_user(name: str) -> User:
    return User.objects.get(email=f"{name}@example.com")


def assign_people_photos(directory: Path) -> dict[str, Path]:
    """Return a full-body photo for each sample user's name. Photos of real people are left out."""
    rows = read_manifest(directory / "people" / "manifest.csv")
    synthetic_rows = [row for row in rows if row.get("origin", "synthetic").startswith("synthetic")]
    files_by_gender = {
        gender: cycle([row["file"] for row in synthetic_rows if row["gender"] == gender] or [rows[0]["file"]])
        for gender in ["women", "men"]
    }
    return {user.name: directory / "people" / next(files_by_gender[user.gender]) for user in SAMPLE_USERS}


def load_accounts(directory: Path) -> None:
    User.objects.create_superuser(ADMIN_EMAIL, ADMIN_PASSWORD)
    photo_paths = assign_people_photos(directory)
    users = [create_user(sample_user, photo_paths[sample_user.name]) for sample_user in SAMPLE_USERS]
    Follow.objects.bulk_create(
        Follow(follower=follower, followee=users[(index + offset) % len(users)], is_approved=True)
        for index, follower in enumerate(users)
        for offset in [-1, 1, 2]
    )


def create_user(sample_user: SampleUser, photo_path: Path) -> User:
    user = User.objects.create(
        email=sample_user.email,
        password=make_password(None),
        handle=sample_user.handle,
        display_name=sample_user.display_name,
        bio=sample_user.bio,
        styles=sample_user.styles,
        wardrobe_visibility=Visibility.PUBLIC,
        onboarding_step=OnboardingStep.DONE,
    )
    user.profile_photo = store_image(crop_portrait(load_sample_image(photo_path)), owner_id=user.id)
    user.save()
    return user


def crop_portrait(photo: Image.Image) -> Image.Image:
    """Return the head and shoulders of a centred full-body photo."""
    side = round(photo.height * 0.24)
    left, top = (photo.width - side) // 2, round(photo.height * 0.02)
    return photo.crop((left, top, left + side, top + side))
