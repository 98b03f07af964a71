"""Moderators flag photos from a report's ids. The photos themselves stay visible only to their owner."""

from collections.abc import Iterable

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from twirl.core.admin import ReadOnlyAdmin
from twirl.media.models import Media
from twirl.tryon.models import Avatar, PhotoFlag, TryOnItem, TryOnJob
from twirl.tryon.selectors import get_item_media


def flag_photos(photos: Iterable[Media | None]) -> None:
    PhotoFlag.objects.bulk_create([PhotoFlag(media=photo) for photo in photos if photo], ignore_conflicts=True)


class FlaggingAdmin(ReadOnlyAdmin):
    search_fields = ["=user__handle", "=id"]
    list_filter = ["status"]
    list_select_related = ["user"]

    def has_flag_permission(self, request: HttpRequest) -> bool:
        return request.user.has_perm("tryon.add_photoflag")


@admin.register(Avatar)
class AvatarAdmin(FlaggingAdmin):
    list_display = fields = ("id", "user", "status", "rejection_reason", "created_at")
    actions = ["flag_avatar_photos"]

    @admin.action(description="Block the avatar's photo from try-on", permissions=["flag"])
    def flag_avatar_photos(self, request: HttpRequest, avatars: QuerySet[Avatar]) -> None:
        flag_photos(avatar.photo for avatar in avatars)


@admin.register(TryOnJob)
class TryOnJobAdmin(FlaggingAdmin):
    list_display = fields = ("id", "user", "status", "error", "created_at")
    actions = ["flag_garment_photos"]

    @admin.action(description="Block the job's garment photos from try-on", permissions=["flag"])
    def flag_garment_photos(self, request: HttpRequest, jobs: QuerySet[TryOnJob]) -> None:
        flag_photos(get_item_media(item) for item in TryOnItem.objects.filter(job__in=jobs))


@admin.register(PhotoFlag)
class PhotoFlagAdmin(admin.ModelAdmin):
    raw_id_fields = ["media"]
