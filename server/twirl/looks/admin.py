from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from twirl.core.admin import ReadOnlyAdmin
from twirl.looks.models import Look, LookComment
from twirl.looks.services.comments import hide_comment
from twirl.looks.services.looks import hide_look, restore_look


class UserContentAdmin(ReadOnlyAdmin):
    """Staff hide and restore content through actions. Only its author writes or deletes it."""

    list_select_related = ["author"]
    search_fields = ["=author__handle"]
    show_full_result_count = False

    def has_moderate_permission(self, request: HttpRequest) -> bool:
        return request.user.has_perm(f"looks.change_{self.opts.model_name}")


@admin.register(Look)
class LookAdmin(UserContentAdmin):
    list_display = ["id", "author", "caption", "status", "visibility", "created_at"]
    list_filter = ["status"]
    actions = ["hide_looks", "restore_looks"]

    @admin.action(description="Hide the selected looks", permissions=["moderate"])
    def hide_looks(self, request: HttpRequest, looks: QuerySet[Look]) -> None:
        for look in looks:
            hide_look(look=look)

    @admin.action(description="Restore the selected looks", permissions=["moderate"])
    def restore_looks(self, request: HttpRequest, looks: QuerySet[Look]) -> None:
        for look in looks:
            restore_look(look=look)


@admin.register(LookComment)
class LookCommentAdmin(UserContentAdmin):
    list_display = ["id", "author", "body", "is_hidden", "created_at"]
    list_filter = ["is_hidden"]
    actions = ["hide_comments", "restore_comments"]

    @admin.action(description="Hide the selected comments", permissions=["moderate"])
    def hide_comments(self, request: HttpRequest, comments: QuerySet[LookComment]) -> None:
        for comment in comments:
            hide_comment(comment=comment)

    @admin.action(description="Restore the selected comments", permissions=["moderate"])
    def restore_comments(self, request: HttpRequest, comments: QuerySet[LookComment]) -> None:
        comments.update(is_hidden=False)
