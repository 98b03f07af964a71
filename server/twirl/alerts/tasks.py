from datetime import timedelta

from celery import shared_task

from twirl.alerts.firing import fire_due_alerts
from twirl.alerts.models import Alert, AlertKind
from twirl.core.task_queue import periodic_task


@shared_task
def fire_product_alerts(product_id: str) -> None:
    fire_due_alerts(Alert.objects.filter(product_id=product_id))


@shared_task
def fire_store_alerts(store_id: str) -> None:
    fire_due_alerts(Alert.objects.filter(product__store_id=store_id))


@periodic_task(timedelta(seconds=15))
def fire_drop_alerts() -> None:
    fire_due_alerts(Alert.objects.filter(kind=AlertKind.DROP))


@periodic_task(timedelta(minutes=5))
def fire_missed_alerts() -> None:
    fire_due_alerts(Alert.objects.all())
