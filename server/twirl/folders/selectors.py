from uuid import UUID

from django.db.models import Exists, F, OuterRef, Prefetch, Q, QuerySet, Subquery
from django.db.models.functions import Coalesce
from django.shortcuts import get_object_or_404

from twirl.accounts.models import User
from twirl.accounts.selectors import Viewer, build_reachable_condition
from twirl.core.subqueries import count_related
from twirl.folders.models import Folder, FolderComment, FolderItem, FolderItemSort, FolderMember, Vote
from twirl.looks.models import LookMedia
from twirl.looks.selectors import filter_visible_comments, list_visible_looks

ITEM_ORDERINGS = {
    FolderItemSort.NEWEST: ["-created_at", "-pk"],
    FolderItemSort.TOP_VOTED: ["-score", "-created_at", "-pk"],
}


def list_folders(member: User) -> QuerySet[Folder]:
    return Folder.objects.filter(members__user=member)


def get_folder(member: User, folder_id: UUID) -> Folder:
    return get_object_or_404(list_folders(member), id=folder_id)


def list_invitable_folders(viewer: User) -> QuerySet[Folder]:
    """Return the folders whose invite link `viewer` may use."""
    return Folder.objects.filter(build_reachable_condition(viewer, "owner")).select_related("owner")


def get_invite(viewer: User, invite_code: str) -> Folder:
    folders = list_invitable_folders(viewer).annotate(
        member_count=count_related(FolderMember.objects.filter(user__is_active=True), "folder"),
        is_member=Exists(FolderMember.objects.filter(folder=OuterRef("pk"), user=viewer)),
    )
    return get_object_or_404(folders, invite_code=invite_code)


def filter_visible_items(items: QuerySet[FolderItem], viewer: Viewer) -> QuerySet[FolderItem]:
    """Drop the looks that `viewer` may not see, and the items of blocked or inactive members."""
    # A scalar subquery is always a primary key lookup. PostgreSQL may turn EXISTS into a scan of all looks.
    visible_look_id = Subquery(list_visible_looks(viewer).filter(id=OuterRef("look_id")).values("id"))
    return items.filter(
        Q(look=None) | Q(look_id=visible_look_id),
        Q(added_by=None) | build_reachable_condition(viewer, "added_by"),
    )


def list_items(viewer: User) -> QuerySet[FolderItem]:
    """Return the items that `viewer` can see in all of their folders."""
    return filter_visible_items(FolderItem.objects.filter(folder__members__user=viewer), viewer)


def get_item(viewer: User, item_id: UUID) -> FolderItem:
    return get_object_or_404(list_items(viewer).select_related("folder"), id=item_id)


def list_item_cards(viewer: User, sort: FolderItemSort = FolderItemSort.NEWEST) -> QuerySet[FolderItem]:
    """Return `list_items` with all that FolderItemSerializer reads."""
    own_vote = Vote.objects.filter(item=OuterRef("pk"), user=viewer).values("value")
    return (
        annotate_vote_counts(prefetch_targets(list_items(viewer)))
        .select_related("added_by")
        .annotate(
            score=F("up_votes") - F("down_votes"),
            my_vote=Coalesce(Subquery(own_vote), 0),
            comment_count=count_related(filter_visible_comments(FolderComment.objects.all(), viewer), "item"),
        )
        .order_by(*ITEM_ORDERINGS[sort])
    )


def annotate_vote_counts(items: QuerySet[FolderItem]) -> QuerySet[FolderItem]:
    votes = Vote.objects.filter(user__is_active=True)
    return items.annotate(
        up_votes=count_related(votes.filter(value=1), "item"),
        down_votes=count_related(votes.filter(value=-1), "item"),
    )


def prefetch_targets(items: QuerySet[FolderItem]) -> QuerySet[FolderItem]:
    covers = Prefetch("look__media_items", LookMedia.objects.filter(index=0))
    return items.select_related("look__author", "product").prefetch_related(covers)
