from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from twirl.accounts.models import User
from twirl.catalog.models import Product
from twirl.core.models import BaseModel
from twirl.looks.models import BaseComment, Look
from twirl.media.models import Media, cascade_to_media

MAX_FOLDERS_PER_USER = 100
MAX_MEMBERS_PER_FOLDER = 30
MAX_ITEMS_PER_FOLDER = 500


class FolderRole(models.TextChoices):
    OWNER = "owner"
    MEMBER = "member"


class FolderRefType(models.TextChoices):
    LOOK = "look"
    PRODUCT = "product"
    GARMENT = "garment"


class FolderItemSort(models.TextChoices):
    NEWEST = "newest"
    TOP_VOTED = "top_voted"


class Folder(BaseModel):
    # Before a user is deleted, a receiver transfers or deletes each of their folders.
    owner = models.ForeignKey(User, models.DO_NOTHING, related_name="owned_folders")
    name = models.CharField(max_length=60)
    invite_code = models.CharField(null=True, unique=True)
    updated_at = models.DateTimeField(default=timezone.now, help_text="When an item was last added.")

    def __str__(self) -> str:
        return self.name

    @property
    def link(self) -> str:
        return f"/folders/{self.id}"


class FolderMember(BaseModel):
    """Access to a folder. The owner has a row too."""

    folder = models.ForeignKey(Folder, models.CASCADE, related_name="members", db_index=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="folder_memberships")

    class Meta:
        ordering = ["created_at"]
        constraints = [models.UniqueConstraint(fields=["folder", "user"], name="folder_member_unique")]

    def __str__(self) -> str:
        return f"{self.user_id} in folder {self.folder_id}"

    @property
    def role(self) -> FolderRole:
        return FolderRole.OWNER if self.user_id == self.folder.owner_id else FolderRole.MEMBER


class FolderItem(BaseModel):
    folder = models.ForeignKey(Folder, models.CASCADE, related_name="items", db_index=False)
    added_by = models.ForeignKey(User, models.SET_NULL, null=True, related_name="folder_items")
    ref_type = models.CharField(choices=FolderRefType)
    ref_id = models.UUIDField()
    look = models.ForeignKey(Look, models.CASCADE, null=True, related_name="+")
    product = models.ForeignKey(Product, models.CASCADE, null=True, related_name="+")
    # Copies, because members may have no access to the wardrobe. Both go with the account that saved them.
    garment_title = models.CharField(blank=True)
    garment_image = models.OneToOneField(Media, models.CASCADE, null=True, related_name="+")

    class Meta:
        constraints = [
            # Two members who have blocked each other can each save the same target.
            models.UniqueConstraint(fields=["folder", "ref_id", "ref_type", "added_by"], name="folder_item_unique_ref"),
            models.CheckConstraint(
                condition=Q(ref_type="look", look__isnull=False, look=F("ref_id"))
                | Q(ref_type="product", product__isnull=False, product=F("ref_id"))
                | Q(ref_type="garment", garment_image__isnull=False),
                name="folder_item_has_target",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.ref_type} in folder {self.folder_id}"

    @property
    def title(self) -> str:
        if self.look:
            return f"Look by {self.look.author.handle}"
        return self.product.title if self.product else self.garment_title


class Vote(BaseModel):
    item = models.ForeignKey(FolderItem, models.CASCADE, related_name="votes", db_index=False)
    user = models.ForeignKey(User, models.CASCADE, related_name="folder_votes")
    value = models.SmallIntegerField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["item", "user"], name="vote_unique"),
            models.CheckConstraint(condition=Q(value__in=[-1, 1]), name="vote_is_up_or_down"),
        ]

    def __str__(self) -> str:
        return f"{self.value:+d} on item {self.item_id}"


class FolderComment(BaseComment):
    item = models.ForeignKey(FolderItem, models.CASCADE, related_name="comments", db_index=False)

    class Meta:
        indexes = [models.Index(fields=["item", "-created_at"], name="folder_comment_by_item")]


cascade_to_media(FolderItem, "garment_image")
