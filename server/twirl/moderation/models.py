from django.db import models
from django.db.models import Q

from twirl.accounts.models import User
from twirl.core.models import BaseModel


class ReportTargetType(models.TextChoices):
    LOOK = "look"
    LOOK_COMMENT = "look_comment", "Comment"
    FOLDER_COMMENT = "folder_comment", "Folder comment"
    USER = "user", "Profile"


class ReportReason(models.TextChoices):
    NUDITY = "nudity", "Nudity or sexual content"
    HARASSMENT = "harassment", "Bullying or hate"
    NO_CONSENT = "no_consent", "Using someone's image without consent"
    SPAM = "spam", "Spam or scams"
    ILLEGAL = "illegal", "Counterfeit or illegal content"
    OTHER = "other", "Inappropriate content"


class ReportStatus(models.TextChoices):
    OPEN = "open"
    DISMISSED = "dismissed"
    CONTENT_REMOVED = "content_removed"
    ACCOUNT_SUSPENDED = "account_suspended"


class Report(BaseModel):
    reporter = models.ForeignKey(User, models.CASCADE, related_name="+")
    reported_user = models.ForeignKey(User, models.CASCADE, related_name="+")
    target_type = models.CharField(choices=ReportTargetType)
    # Not a foreign key, and the text is a copy, so that an edit or a deletion does not undo the report.
    target_id = models.UUIDField(db_index=True)
    reported_text = models.TextField(blank=True)
    reason = models.CharField(choices=ReportReason)
    details = models.CharField(max_length=500, blank=True)
    status = models.CharField(choices=ReportStatus, default=ReportStatus.OPEN)
    resolved_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["reporter", "target_type", "target_id"], condition=Q(status="open"), name="report_one_open"
            )
        ]

    def __str__(self) -> str:
        return f"report {self.id}"
