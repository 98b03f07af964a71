import math
import random
from collections.abc import Iterator
from datetime import timedelta
from itertools import cycle
from pathlib import Path

from django.utils import timezone

from dev.sample_data.accounts import SAMPLE_USERS, assign_people_photos, get_sample_user
from dev.sample_data.manifests import ManifestRow, load_sample_image, read_manifest
from dev.sample_data.videos import encode_zoom_video
from twirl.accounts.models import User
from twirl.catalog.models import Product
from twirl.looks.engagement import NO_ENGAGEMENT, add_event
from twirl.looks.models import Look, LookComment, LookMedia, LookStatus, Tag
from twirl.looks.services.comments import comment_on_look
from twirl.looks.services.likes import like_look
from twirl.media.models import Media, MediaKind, MediaType
from twirl.media.services import claim_upload, store_image
from twirl.media.video_services import transcode_video, upload_video

POSTING_INTERVAL = timedelta(hours=3)
VIDEO_LOOK_INDEX = 2
# Defaults for a manifest without the occasion, hashtags, x and y columns.
STYLE_DEFAULTS = {
    "minimalist": {"occasion": "everyday", "hashtags": "minimal capsule"},
    "streetwear": {"occasion": "weekend", "hashtags": "streetstyle layers"},
    "boho": {"occasion": "holiday", "hashtags": "boho summer"},
    "sporty": {"occasion": "workout", "hashtags": "athleisure offduty"},
    "classic": {"occasion": "work", "hashtags": "classic layers"},
    "romantic": {"occasion": "date", "hashtags": "romantic summer"},
}
DEFAULT_PIN_POSITIONS = {
    "accessory": {"x": "0.5", "y": "0.2"},
    "top": {"x": "0.5", "y": "0.34"},
    "outerwear": {"x": "0.42", "y": "0.44"},
    "dress": {"x": "0.5", "y": "0.5"},
    "bag": {"x": "0.62", "y": "0.56"},
    "bottom": {"x": "0.46", "y": "0.66"},
    "shoes": {"x": "0.45", "y": "0.9"},
}
COMMENT_BODIES = [
    "The proportions are perfect.",
    "Tried it on and ordered it straight away.",
    "Does it come up true to size?",
    "These colours together!",
    "Saving this for next weekend.",
    "I have something similar and never thought to wear it like this.",
    "You make it look so easy.",
    "How does it hold up in the wash?",
]


def load_looks(directory: Path) -> None:
    generator = random.Random(0)
    users_by_name = {user.name: get_sample_user(user.name) for user in SAMPLE_USERS}
    tag_rows = read_manifest(directory / "looks" / "look_products.csv")
    rows = read_manifest(directory / "looks" / "manifest.csv")
    generator.shuffle(rows)
    for index, (row, author_name) in enumerate(zip(rows, assign_authors(directory, rows), strict=True)):
        look = create_look(STYLE_DEFAULTS[row["category"]] | row, users_by_name[author_name], index)
        LookMedia.objects.create(look=look, index=0, media=store_media(look, directory / "looks" / row["file"]))
        tags = Tag.objects.bulk_create(
            build_tag(look, tag_row) for tag_row in tag_rows if tag_row["look"] == f"looks/{row['file']}"
        )
        publish_look(
            look, like_count=generator.randint(200, 3200) if tags else generator.randint(5, 40), generator=generator
        )
        add_comments(look, list(users_by_name.values()), generator)
    add_recent_activity(users_by_name)


def assign_authors(directory: Path, rows: list[ManifestRow]) -> Iterator[str]:
    """Yield each look's author: the sample user whom it shows, or else the next one of its gender."""
    names_by_photo = {path: name for name, path in assign_people_photos(directory).items()}
    men = cycle(user.name for user in SAMPLE_USERS if user.gender == "men")
    women = cycle(user.name for user in SAMPLE_USERS if user.gender == "women")
    for row in rows:
        yield names_by_photo.get(directory / row.get("person", "")) or next(men if row["gender"] == "men" else women)


def create_look(row: ManifestRow, author: User, index: int) -> Look:
    return Look.objects.create(
        author=author,
        caption=row.get("caption") or f"{row['title']}.",
        hashtags=row["hashtags"].lower().split(),
        occasion=row["occasion"],
        style=row["category"],
        media_type=MediaType.VIDEO if index == VIDEO_LOOK_INDEX else MediaType.PHOTO,
        created_at=timezone.now() - POSTING_INTERVAL * (index + 1),
    )


def store_media(look: Look, image_path: Path) -> Media:
    image = load_sample_image(image_path)
    if look.media_type == MediaType.PHOTO:
        return store_image(image, owner_id=look.author_id)
    media = upload_video(encode_zoom_video(image), owner_id=look.author_id)
    transcode_video(media_id=media.id)
    return claim_upload(media.id, owner_id=look.author_id, kind=MediaKind.VIDEO)


def build_tag(look: Look, row: ManifestRow) -> Tag:
    product = Product.objects.get(sku=Path(row["product"]).stem)
    position = DEFAULT_PIN_POSITIONS[product.category] | row
    is_similar = row.get("label_source", "").startswith("model")
    return Tag(look=look, product=product, x=float(position["x"]), y=float(position["y"]), is_similar=is_similar)


def publish_look(look: Look, *, like_count: int, generator: random.Random) -> None:
    """Publish `look` with the counts of a larger community than the sample users, all dated at its posting."""
    look.like_count = like_count
    look.try_on_count = round(like_count * generator.uniform(0.2, 0.6))
    look.log_engagement = add_event(NO_ENGAGEMENT, look.created_at) + math.log2(like_count + look.try_on_count)
    look.status = LookStatus.PUBLISHED
    look.save()


def add_comments(look: Look, users: list[User], generator: random.Random) -> None:
    authors = generator.sample([user for user in users if user != look.author], generator.randint(1, 4))
    bodies = generator.sample(COMMENT_BODIES, len(authors))
    LookComment.objects.bulk_create(
        LookComment(
            look=look, author=author, body=body, created_at=look.created_at + POSTING_INTERVAL * generator.random()
        )
        for author, body in zip(authors, bodies, strict=True)
    )


def add_recent_activity(users_by_name: dict[str, User]) -> None:
    """Like and comment through the services, so that the test logins have notifications."""
    for author_name, actor_name in [("ines", "noor"), ("ines", "marco"), ("marco", "ines")]:
        like_look(look=users_by_name[author_name].looks.latest("created_at"), user=users_by_name[actor_name])
    look = users_by_name["ines"].looks.latest("created_at")
    comment_on_look(look=look, author=users_by_name["giulia"], body="Your best one yet. I need all of it.")
