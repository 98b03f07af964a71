from django.db import transaction
from django.http import Http404

from twirl.accounts.errors import SelfReferenceError
from twirl.accounts.models import Block, Follow, User, Visibility
from twirl.accounts.selectors import is_blocked_between
from twirl.accounts.signals import follow_approved, follow_created
from twirl.core.locks import acquire_transaction_lock


@transaction.atomic
def follow_user(*, follower: User, followee: User) -> Follow:
    """Follow `followee`, or request to when following would reveal something that is not public."""
    _lock_relationship(follower, followee)
    if is_blocked_between(follower.id, followee.id):
        raise Http404
    needs_approval = (
        followee.profile_visibility != Visibility.PUBLIC or followee.wardrobe_visibility == Visibility.FOLLOWERS
    )
    follow, is_new = Follow.objects.get_or_create(
        follower=follower, followee=followee, defaults={"is_approved": not needs_approval}
    )
    if is_new:
        follow_created.send(Follow, follow=follow)
    return follow


@transaction.atomic
def approve_follow(*, follow: Follow) -> None:
    if Follow.objects.filter(id=follow.id, is_approved=False).update(is_approved=True):
        follow.is_approved = True
        follow_approved.send(Follow, follow=follow)


@transaction.atomic
def block_user(*, blocker: User, blocked: User) -> None:
    """Block `blocked`, and end the follows in both directions."""
    _lock_relationship(blocker, blocked)
    Block.objects.get_or_create(blocker=blocker, blocked=blocked)
    Follow.objects.filter(follower__in=[blocker, blocked], followee__in=[blocker, blocked]).delete()


def _lock_relationship(first_user: User, second_user: User) -> None:
    """Prevent a follow from racing a block between the same two users."""
    if first_user == second_user:
        raise SelfReferenceError
    lower_id, higher_id = sorted([first_user.id, second_user.id])
    acquire_transaction_lock(f"relationship:{lower_id}:{higher_id}")
