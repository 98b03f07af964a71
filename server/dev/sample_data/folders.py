import random
from dataclasses import dataclass
from pathlib import Path

from dev.sample_data.accounts import get_sample_user
from twirl.accounts.models import User
from twirl.catalog.selectors import list_available_products
from twirl.folders.models import Folder, FolderItem
from twirl.folders.services.comments import comment_on_item
from twirl.folders.services.folders import create_folder, create_invite
from twirl.folders.services.items import add_item
from twirl.looks.models import Look
from twirl.looks.selectors import filter_public_looks


@dataclass(frozen=True)
class SampleFolder:
    name: str
    member_names: list[str]  # The first is the owner.
    style: str
    categories: list[str]
    comments: list[str]


SAMPLE_FOLDERS = [
    SampleFolder("Autumn coats", ["ines"], "classic", ["outerwear"], []),
    SampleFolder(
        "Festival weekend", ["mara", "ines", "marco", "jonas"], "boho", ["bag", "accessory"], ["Yes! Packing this."]
    ),
    SampleFolder(
        "Summer wedding",
        ["ines", "noor", "marco"],
        "romantic",
        ["dress"],
        ["Is this too much for a garden ceremony?", "Not at all, it's perfect.", "Try it on and show us!"],
    ),
]


def load_folders(directory: Path) -> None:
    for sample in SAMPLE_FOLDERS:
        generator = random.Random(sample.name)
        members = [get_sample_user(name) for name in sample.member_names]
        owner, *guests = members
        folder = create_folder(owner=owner, name=sample.name)
        items = add_sample_items(folder, sample, generator)
        if not guests:
            continue
        create_invite(folder_id=folder.id, actor=owner)
        for guest in guests:
            folder.members.create(user=guest)
        for item in items:
            add_sample_votes(item, guests, generator)
        items[-1].votes.create(user=owner, value=1)
        for author, body in zip(members, sample.comments, strict=False):
            comment_on_item(item_id=items[-1].id, author=author, body=body)


def add_sample_items(folder: Folder, sample: SampleFolder, generator: random.Random) -> list[FolderItem]:
    products = list_available_products().filter(category__in=sample.categories).order_by("sku")[:4]
    looks = filter_public_looks(Look.objects.filter(style=sample.style)).order_by("created_at")[:2]
    garments = folder.owner.garments.filter(category="shoes").order_by("created_at")[:1]
    references = [*(("product", product.id) for product in products), *(("look", look.id) for look in looks)]
    generator.shuffle(references)
    return [
        add_item(folder_id=folder.id, actor=folder.owner, ref_type=ref_type, ref_id=ref_id)
        for ref_type, ref_id in [*(("garment", garment.id) for garment in garments), *references]
    ]


def add_sample_votes(item: FolderItem, members: list[User], generator: random.Random) -> None:
    for member in members:
        if value := generator.choice([1, 1, 1, 0, 0, -1]):
            item.votes.create(user=member, value=value)
