from datetime import timedelta

from twirl.catalog import prices
from twirl.core.task_queue import periodic_task


@periodic_task(timedelta(hours=1))
def expire_price_history() -> None:
    prices.expire_price_history()
