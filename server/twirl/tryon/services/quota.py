from dataclasses import dataclass
from datetime import UTC, datetime, time, timedelta

from django.db.models import F
from django.utils import timezone

from twirl.accounts.models import User
from twirl.tryon.errors import QuotaExceededError
from twirl.tryon.limits import MAX_JOBS_PER_DAY
from twirl.tryon.models import DailyUsage, TryOnJob


@dataclass(frozen=True)
class Quota:
    limit: int
    remaining: int
    resets_at: datetime


def get_quota(user: User) -> Quota:
    today = timezone.now().date()
    usage = user.tryon_usage.filter(date=today).first()
    return Quota(
        limit=MAX_JOBS_PER_DAY,
        remaining=MAX_JOBS_PER_DAY - (usage.job_count if usage else 0),
        resets_at=datetime.combine(today + timedelta(days=1), time.min, UTC),
    )


def charge_quota(job: TryOnJob) -> None:
    usage, _ = DailyUsage.objects.select_for_update().get_or_create(user_id=job.user_id, date=job.created_at.date())
    if usage.job_count >= MAX_JOBS_PER_DAY:
        raise QuotaExceededError
    usage.job_count += 1
    usage.save()


def refund_quota(job: TryOnJob) -> None:
    DailyUsage.objects.filter(user_id=job.user_id, date=job.created_at.date()).update(job_count=F("job_count") - 1)
