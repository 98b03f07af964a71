"""How each kind of personal data is exported and erased. A test fails for a model that this module does not name."""

from dataclasses import dataclass
from enum import Enum, auto
from typing import Any

from django.apps import apps
from django.db.models import QuerySet

from twirl.accounts.models import User


class Erasure(Enum):
    """What deleting the User row does, through `on_delete` and each app's pre_delete receivers."""

    DELETE = auto()
    # The row stays, without its link to the user or anything that identifies them.
    ANONYMIZE = auto()
    # The row passes to another user, or is deleted if there is none.
    TRANSFER = auto()


@dataclass(frozen=True)
class Export:
    """The rows go to `name`.json with every column except `omitted_fields`, and with the lookups in `extra_fields`."""

    name: str
    omitted_fields: tuple[str, ...] = ()
    extra_fields: tuple[str, ...] = ()


@dataclass(frozen=True)
class NoExport:
    reason: str


@dataclass(frozen=True)
class DataRule:
    model_label: str
    # The lookup from a row to its user, or "email" for a row that holds only their address.
    user_lookup: str
    erasure: Erasure
    export: Export | NoExport

    def select_rows(self, user: User) -> QuerySet[Any]:
        value = user.email if self.user_lookup == "email" else user.id
        return apps.get_model(self.model_label)._default_manager.filter(**{self.user_lookup: value})


CREDENTIAL = NoExport("It is a credential.")
DERIVED = NoExport("It only indexes other exported rows.")
OTHER_USER = NoExport("It is another user's private data.")
PRODUCT_TITLE = ("product__title",)

DATA_RULES = [
    DataRule("accounts.User", "id", Erasure.DELETE, Export("profile", ("password",))),
    DataRule("accounts.SignInCode", "email", Erasure.DELETE, CREDENTIAL),
    DataRule("accounts.DeviceToken", "user", Erasure.DELETE, Export("devices", ("token_hash",))),
    DataRule("accounts.SocketConnection", "device_token__user", Erasure.DELETE, CREDENTIAL),
    DataRule("accounts.Follow", "follower", Erasure.DELETE, Export("following", extra_fields=("followee__handle",))),
    DataRule("accounts.Follow", "followee", Erasure.DELETE, Export("followers", extra_fields=("follower__handle",))),
    DataRule("accounts.Block", "blocker", Erasure.DELETE, Export("blocks", extra_fields=("blocked__handle",))),
    DataRule("accounts.Block", "blocked", Erasure.DELETE, OTHER_USER),
    DataRule("admin.LogEntry", "user", Erasure.DELETE, OTHER_USER),
    DataRule("media.Media", "owner", Erasure.DELETE, Export("media", ("file_name", "thumbnail_name"))),
    DataRule("notifications.Notification", "user", Erasure.DELETE, Export("notifications", ("idempotency_key",))),
    DataRule("notifications.Notification", "actor", Erasure.DELETE, OTHER_USER),
    DataRule("notifications.PushToken", "device_token__user", Erasure.DELETE, CREDENTIAL),
    DataRule("alerts.Alert", "user", Erasure.DELETE, Export("alerts", extra_fields=PRODUCT_TITLE)),
    # Wardrobe
    DataRule("wardrobe.GarmentPhoto", "user", Erasure.DELETE, Export("wardrobe/photos")),
    DataRule("wardrobe.Garment", "user", Erasure.DELETE, Export("wardrobe/garments")),
    DataRule("wardrobe.GarmentWear", "garment__user", Erasure.DELETE, Export("wardrobe/wears")),
    DataRule("wardrobe.Outfit", "user", Erasure.DELETE, Export("wardrobe/outfits")),
    DataRule("wardrobe.OutfitItem", "outfit__user", Erasure.DELETE, Export("wardrobe/outfit_items")),
    DataRule("wardrobe.Plan", "user", Erasure.DELETE, Export("wardrobe/plans")),
    # Try-on
    DataRule("tryon.Avatar", "user", Erasure.DELETE, Export("tryon/avatars")),
    DataRule("tryon.TryOnPhoto", "user", Erasure.DELETE, Export("tryon/photos")),
    DataRule("tryon.TryOnJob", "user", Erasure.DELETE, Export("tryon/jobs")),
    DataRule("tryon.TryOnItem", "job__user", Erasure.DELETE, Export("tryon/job_items", extra_fields=PRODUCT_TITLE)),
    DataRule("tryon.DailyUsage", "user", Erasure.DELETE, Export("tryon/daily_usage")),
    DataRule("tryon.StoredAnalysis", "source__owner", Erasure.DELETE, Export("tryon/analyses")),
    DataRule("tryon.PhotoFlag", "media__owner", Erasure.DELETE, Export("tryon/flagged_photos")),
    # Looks and feed
    DataRule("looks.Look", "author", Erasure.DELETE, Export("looks/looks")),
    DataRule("looks.LookMedia", "look__author", Erasure.DELETE, Export("looks/media")),
    DataRule("looks.Tag", "look__author", Erasure.DELETE, Export("looks/tags", extra_fields=PRODUCT_TITLE)),
    DataRule("looks.Like", "user", Erasure.DELETE, Export("looks/likes")),
    DataRule("looks.LookComment", "author", Erasure.DELETE, Export("looks/comments")),
    DataRule("looks.FeedEntry", "author", Erasure.DELETE, DERIVED),
    DataRule("feed.StyleAffinity", "user", Erasure.DELETE, Export("feed/style_affinities")),
    DataRule("feed.Interaction", "user", Erasure.DELETE, Export("feed/interactions")),
    # Folders. A saved garment or look is deleted with its owner; other saved items stay.
    DataRule("folders.Folder", "owner", Erasure.TRANSFER, Export("folders/folders", ("invite_code",))),
    DataRule("folders.FolderMember", "user", Erasure.DELETE, Export("folders/memberships")),
    DataRule("folders.FolderItem", "added_by", Erasure.ANONYMIZE, Export("folders/items", extra_fields=PRODUCT_TITLE)),
    DataRule("folders.Vote", "user", Erasure.DELETE, Export("folders/votes")),
    DataRule("folders.FolderComment", "author", Erasure.DELETE, Export("folders/comments")),
    # Orders and earnings. The anonymised rows are accounting records.
    DataRule("orders.CartLine", "user", Erasure.DELETE, Export("shop/cart", extra_fields=("variant__product__title",))),
    DataRule("orders.Attribution", "user", Erasure.DELETE, Export("shop/attributions", extra_fields=PRODUCT_TITLE)),
    DataRule("orders.PendingMail", "user", Erasure.DELETE, Export("pending_mail")),
    DataRule("orders.Checkout", "user", Erasure.ANONYMIZE, Export("shop/checkouts", ("session_id",))),
    DataRule("orders.Order", "user", Erasure.ANONYMIZE, Export("shop/orders", extra_fields=("store__name",))),
    DataRule("orders.OrderLine", "order__user", Erasure.ANONYMIZE, Export("shop/order_lines")),
    DataRule("orders.TrackingEvent", "order__user", Erasure.ANONYMIZE, Export("shop/tracking_events")),
    DataRule("orders.OrderReturn", "order__user", Erasure.ANONYMIZE, Export("shop/returns")),
    DataRule("orders.ReturnItem", "line__order__user", Erasure.ANONYMIZE, Export("shop/return_items")),
    DataRule("orders.Refund", "order__user", Erasure.ANONYMIZE, Export("shop/refunds")),
    DataRule("orders.RefundItem", "line__order__user", Erasure.ANONYMIZE, Export("shop/refund_items")),
    DataRule("earnings.Commission", "creator", Erasure.ANONYMIZE, Export("earnings/commissions")),
    DataRule(
        "earnings.Withdrawal", "creator", Erasure.ANONYMIZE, Export("earnings/withdrawals", ("encrypted_bank_account",))
    ),
    # Moderation and exports. A reported user never learns who reported them.
    DataRule("moderation.Report", "reporter", Erasure.DELETE, Export("reports/sent", ("reported_text",))),
    DataRule("moderation.Report", "reported_user", Erasure.DELETE, OTHER_USER),
    DataRule("privacy.DataExport", "user", Erasure.DELETE, Export("data_export")),
]

NON_PERSONAL_MODELS = [
    "auth.Group",
    "auth.Permission",
    "catalog.PastPrice",
    "catalog.Product",
    "catalog.ProductImage",
    "catalog.Store",
    "catalog.Variant",
    "contenttypes.ContentType",
    "earnings.StoreSettlement",
    "looks.Hashtag",
    "media.PendingFileDeletion",
    "orders.Reservation",
    "privacy.PendingDirectoryDeletion",
    "sessions.Session",
    "store_feed.StoreKey",
]
