"""Profiles and follower lists as one viewer sees them."""

from django.db.models import Case, F, QuerySet, Value, When
from django.shortcuts import get_object_or_404

from twirl.accounts.models import User
from twirl.accounts.selectors import build_follow_status, build_visibility_condition, list_reachable_users


def list_users_with_follow_status(viewer: User) -> QuerySet[User]:
    return list_reachable_users(viewer).annotate(follow_status=build_follow_status(viewer))


def get_profile(viewer: User, handle: str, *, require_access: bool = False) -> User:
    """Return the profile at `handle`. With `require_access`, one whose content `viewer` cannot see is a 404."""
    can_view_profile = build_visibility_condition(viewer, visibility_field="profile_visibility", owner_field="id")
    profiles = list_users_with_follow_status(viewer).annotate(
        can_view_profile=can_view_profile,
        can_view_wardrobe=build_visibility_condition(viewer, visibility_field="wardrobe_visibility", owner_field="id"),
        visible_bio=Case(When(can_view_profile, then="bio"), default=Value("")),
    )
    return get_object_or_404(profiles.filter(can_view_profile) if require_access else profiles, handle=handle)


def list_followers(viewer: User, followee: User, *, is_approved: bool = True) -> QuerySet[User]:
    return (
        list_users_with_follow_status(viewer)
        .filter(outgoing_follows__followee=followee, outgoing_follows__is_approved=is_approved)
        .annotate(followed_at=F("outgoing_follows__created_at"))
        .order_by("-followed_at", "-pk")
    )


def list_followees(viewer: User, follower: User) -> QuerySet[User]:
    return (
        list_users_with_follow_status(viewer)
        .filter(incoming_follows__follower=follower, incoming_follows__is_approved=True)
        .annotate(followed_at=F("incoming_follows__created_at"))
        .order_by("-followed_at", "-pk")
    )
