"""Loading of looks with all that their serializers read."""

from collections import defaultdict
from typing import Any
from uuid import UUID

from django.db.models import Count, Exists, F, OuterRef
from django.http import Http404

from twirl.accounts.models import User
from twirl.accounts.selectors import VIEWER_ID
from twirl.core.compiled_queries import ID_LIST_TYPE, CompiledQuery, EqualsAny, Parameter
from twirl.core.subqueries import count_related
from twirl.looks.models import Like, Look, LookMedia
from twirl.looks.selectors import filter_visible_comments, list_available_tags, list_visible_looks

IDS = Parameter("ids", ID_LIST_TYPE)
VISIBLE_LOOKS: CompiledQuery[Any] = CompiledQuery(
    list_visible_looks(VIEWER_ID)
    .filter(EqualsAny(F("id"), IDS))
    .annotate(
        item_count=count_related(list_available_tags(), "look", Count("product", distinct=True)),
        is_liked=Exists(Like.objects.filter(look=OuterRef("pk"), user=VIEWER_ID)),
    )
)
AUTHORS = CompiledQuery(User.objects.filter(EqualsAny(F("id"), IDS)).only("handle", "display_name", "profile_photo"))
MEDIA_ITEMS = CompiledQuery(
    LookMedia.objects.filter(EqualsAny(F("look_id"), IDS)).annotate(
        width=F("media__width"), height=F("media__height"), is_ai_generated=F("media__is_ai_generated")
    )
)


def load_look_cards(viewer: User, look_ids: list[UUID]) -> list[Look]:
    """Return those of `look_ids` that `viewer` can see, in that order, for LookCardSerializer."""
    looks = {look.id: look for look in VISIBLE_LOOKS.fetch_objects(viewer_id=viewer.id, ids=look_ids)}
    authors = {user.id: user for user in AUTHORS.fetch_objects(ids=[look.author_id for look in looks.values()])}
    media_lists = defaultdict(list)
    for item in MEDIA_ITEMS.fetch_objects(ids=list(looks)):
        media_lists[item.look_id].append(item)

    # A look without media was deleted between the queries.
    cards = [looks[look_id] for look_id in look_ids if look_id in media_lists]
    for look in cards:
        look.author = authors[look.author_id]
        look.media_list = media_lists[look.id]
    return cards


def get_look_detail(viewer: User, look_id: UUID) -> Look:
    """Return the look for LookSerializer, or raise Http404 if `viewer` cannot see it."""
    cards: list[Any] = load_look_cards(viewer, [look_id])
    if not cards:
        raise Http404
    [look] = cards
    look.tag_list = list_available_tags().filter(look=look).select_related("product")
    look.comment_count = filter_visible_comments(look.comments.all(), viewer).count()
    return look
