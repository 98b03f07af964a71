from django.db.models import Q, QuerySet

from twirl.accounts.models import User
from twirl.accounts.selectors import build_reachable_condition
from twirl.notifications.models import Notification


def list_notifications(user: User) -> QuerySet[Notification]:
    """Return the inbox, without the notifications of actors who have since been blocked or deactivated."""
    return user.notifications.filter(Q(actor=None) | build_reachable_condition(user, "actor")).select_related("actor")
