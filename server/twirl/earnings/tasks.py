from datetime import timedelta

from twirl.core.task_queue import periodic_task
from twirl.earnings.services.commissions import release_commissions


@periodic_task(timedelta(minutes=5))
def release_due_commissions() -> None:
    release_commissions()
