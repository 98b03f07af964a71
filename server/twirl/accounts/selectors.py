"""Who can see whom. Every app's visibility filter is built from these conditions."""

from uuid import UUID

from django.db.models import Case, Exists, OuterRef, Q, QuerySet, Value, When
from django.shortcuts import get_object_or_404

from twirl.accounts.models import Block, Follow, FollowStatus, User, Visibility
from twirl.core.compiled_queries import ID_TYPE, Parameter

# Takes the viewer's place in a CompiledQuery.
VIEWER_ID = Parameter("viewer_id", ID_TYPE)
Viewer = User | Parameter


def select_followee_ids(viewer: Viewer) -> QuerySet:
    """Return a subquery of the ids of the users whom `viewer` follows with approval."""
    return Follow.objects.filter(Q(follower=viewer), is_approved=True).values("followee_id")


def build_reachable_condition(viewer: Viewer, user_field: str = "") -> Q:
    """Match rows whose `user_field` is an active user with no block to or from `viewer`.

    `user_field` is a foreign key path such as "author"; it is empty for a queryset of users.
    """
    prefix = f"{user_field}__" if user_field else ""
    return (
        Q(**{f"{prefix}is_active": True})
        & ~Q(**{f"{prefix}id__in": Block.objects.filter(Q(blocker=viewer)).values("blocked_id")})
        & ~Q(**{f"{prefix}id__in": Block.objects.filter(Q(blocked=viewer)).values("blocker_id")})
    )


def build_visibility_condition(viewer: Viewer, *, visibility_field: str, owner_field: str) -> Q:
    """Match rows that `viewer` owns, or whose Visibility in `visibility_field` admits `viewer`."""
    return (
        Q(**{visibility_field: Visibility.PUBLIC})
        | Q(**{owner_field: viewer.id if isinstance(viewer, User) else viewer})
        | Q(**{visibility_field: Visibility.FOLLOWERS, f"{owner_field}__in": select_followee_ids(viewer)})
    )


def list_reachable_users(viewer: User) -> QuerySet[User]:
    """Return the users whose name, handle and profile photo `viewer` can see."""
    return User.objects.filter(build_reachable_condition(viewer))


def get_reachable_user(viewer: User, handle: str) -> User:
    return get_object_or_404(list_reachable_users(viewer), handle=handle)


def build_follow_status(viewer: User, user_field: str = "id") -> Case:
    """Return an annotation with `viewer`'s FollowStatus towards each row's `user_field`."""
    follows = Follow.objects.filter(follower=viewer, followee=OuterRef(user_field))
    return Case(
        When(Exists(follows.filter(is_approved=True)), then=Value(FollowStatus.FOLLOWING)),
        When(Exists(follows), then=Value(FollowStatus.REQUESTED)),
        default=Value(FollowStatus.NONE),
    )


def is_blocked_between(first_user_id: UUID, second_user_id: UUID) -> bool:
    user_ids = [first_user_id, second_user_id]
    return Block.objects.filter(blocker_id__in=user_ids, blocked_id__in=user_ids).exists()
