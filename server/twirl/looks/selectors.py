from typing import TypeVar

from django.db.models import Q, QuerySet

from twirl.accounts.models import User, Visibility
from twirl.accounts.selectors import Viewer, build_reachable_condition, build_visibility_condition
from twirl.catalog.selectors import build_available_condition
from twirl.looks.models import BaseComment, Look, LookStatus, Tag

CommentT = TypeVar("CommentT", bound=BaseComment)


def filter_visible_looks(queryset: QuerySet[Look], viewer: Viewer) -> QuerySet[Look]:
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


def list_visible_looks(viewer: Viewer) -> QuerySet[Look]:
    return filter_visible_looks(Look.objects.all(), viewer)


def count_visible_looks(author: User, viewer: User) -> int:
    return filter_visible_looks(author.looks.all(), viewer).count()


def list_available_tags() -> QuerySet[Tag]:
    """Return the tags whose product is still in the shop."""
    return Tag.objects.filter(build_available_condition("product"))


def filter_visible_comments(queryset: QuerySet[CommentT], viewer: User) -> QuerySet[CommentT]:
    """Keep the comments that `viewer` may read. The caller checks access to their target."""
    return queryset.filter(build_reachable_condition(viewer, "author"), is_hidden=False).select_related("author")
