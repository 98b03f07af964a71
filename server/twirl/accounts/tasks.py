from datetime import timedelta

from django.utils import timezone

from twirl.accounts.models import SignInCode
from twirl.accounts.services.sign_in import RATE_LIMIT_WINDOW
from twirl.core.task_queue import periodic_task


@periodic_task(timedelta(minutes=10))
def delete_expired_sign_in_codes() -> None:
    # An expired code still counts towards its address's rate limit until the window has passed.
    SignInCode.objects.filter(created_at__lt=timezone.now() - RATE_LIMIT_WINDOW).delete()
