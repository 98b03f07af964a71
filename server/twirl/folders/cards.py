"""Loading of all that FolderSerializer reads."""

from collections.abc import Sequence
from typing import Any

from django.db.models import Count, F, Prefetch, Window, prefetch_related_objects
from django.db.models.functions import RowNumber

from twirl.accounts.models import User
from twirl.accounts.selectors import VIEWER_ID, build_reachable_condition
from twirl.core.compiled_queries import ID_LIST_TYPE, CompiledQuery, EqualsAny, Parameter
from twirl.folders.models import FolderItem, FolderMember
from twirl.folders.selectors import filter_visible_items, prefetch_targets

PREVIEW_COUNT = 3
NEWEST_VISIBLE_ITEMS = CompiledQuery(
    filter_visible_items(FolderItem.objects.all(), VIEWER_ID)
    .filter(EqualsAny(F("folder_id"), Parameter("folder_ids", ID_LIST_TYPE)))
    .annotate(item_count=Window(Count("id"), partition_by="folder_id"))
    .alias(rank=Window(RowNumber(), partition_by="folder_id", order_by="-created_at"))
    .filter(rank__lte=PREVIEW_COUNT)
    .values_list("id", "folder_id", "item_count")
)


def prefetch_folder_cards(viewer: User, folders: Sequence[Any]) -> None:
    """Set `item_count`, `previews` and `member_list` on each of `folders`."""
    rows = NEWEST_VISIBLE_ITEMS.fetch_rows(viewer_id=viewer.id, folder_ids=[folder.id for folder in folders])
    item_counts = {folder_id: item_count for _, folder_id, item_count in rows}
    for folder in folders:
        folder.item_count = item_counts.get(folder.id, 0)

    previews = FolderItem.objects.filter(id__in=[item_id for item_id, _, _ in rows]).order_by("-created_at")
    members = FolderMember.objects.filter(build_reachable_condition(viewer, "user")).select_related("user")
    prefetch_related_objects(
        folders,
        Prefetch("items", prefetch_targets(previews), to_attr="previews"),
        Prefetch("members", members, to_attr="member_list"),
    )
