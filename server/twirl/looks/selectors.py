from typing import TypeVar
from uuid import UUID

from django.db.models import Count, Exists, OuterRef, Prefetch, Q, QuerySet
from django.shortcuts import get_object_or_404

from twirl.accounts.models import User, Visibility
from twirl.accounts.selectors import build_reachable_condition, build_visibility_condition
from twirl.catalog.selectors import build_available_condition
from twirl.core.subqueries import count_related
from twirl.looks.models import BaseComment, Like, Look, LookComment, LookMedia, LookStatus, Tag

CommentT = TypeVar("CommentT", bound=BaseComment)


def filter_visible_looks(queryset: QuerySet[Look], viewer: User) -> QuerySet[Look]:
    """Keep the viewer's own looks, and published ones whose own setting and author's profile both admit `viewer`."""
    return queryset.filter(
        Q(status=LookStatus.PUBLISHED) | Q(author=viewer),
        build_reachable_condition(viewer, "author"),
        build_visibility_condition(viewer, visibility_field="visibility", owner_field="author_id"),
        build_visibility_condition(viewer, visibility_field="author__profile_visibility", owner_field="author_id"),
    )


def filter_public_looks(queryset: QuerySet[Look]) -> QuerySet[Look]:
    """Keep the looks that may be shown without a token."""
    return queryset.filter(
        status=LookStatus.PUBLISHED,
        visibility=Visibility.PUBLIC,
        author__profile_visibility=Visibility.PUBLIC,
        author__is_active=True,
    )


def list_visible_looks(viewer: User) -> QuerySet[Look]:
    return filter_visible_looks(Look.objects.all(), viewer)


def count_visible_looks(author: User, viewer: User) -> int:
    return filter_visible_looks(author.looks.all(), viewer).count()


def list_available_tags() -> QuerySet[Tag]:
    """Return the tags whose product is still in the shop."""
    return Tag.objects.filter(build_available_condition("product"))


def prefetch_look_cards(queryset: QuerySet[Look], viewer: User) -> QuerySet[Look]:
    """Load all that LookCardSerializer reads, in two queries for any number of looks."""
    return (
        queryset.select_related("author")
        .prefetch_related(Prefetch("media_items", LookMedia.objects.select_related("media"), to_attr="media_list"))
        .annotate(
            item_count=count_related(list_available_tags(), "look", Count("product", distinct=True)),
            is_liked=Exists(Like.objects.filter(look=OuterRef("pk"), user=viewer)),
        )
    )


def get_look_detail(viewer: User, look_id: UUID) -> Look:
    """Return the look with all that LookSerializer reads, or raise Http404 if `viewer` cannot see it."""
    comments = filter_visible_comments(LookComment.objects.all(), viewer)
    looks = (
        prefetch_look_cards(list_visible_looks(viewer), viewer)
        .prefetch_related(Prefetch("tags", list_available_tags().select_related("product"), to_attr="tag_list"))
        .annotate(comment_count=count_related(comments, "look"))
    )
    return get_object_or_404(looks, id=look_id)


def filter_visible_comments(queryset: QuerySet[CommentT], viewer: User) -> QuerySet[CommentT]:
    """Keep the comments that `viewer` may read. The caller checks access to their target."""
    return queryset.filter(build_reachable_condition(viewer, "author"), is_hidden=False).select_related("author")
