"""Mail that survives a failure of the SMTP server or the broker."""

import logging

from celery import shared_task
from django.core.mail import send_mail
from django.db import transaction

from twirl.accounts.models import User
from twirl.core.task_queue import enqueue_on_commit
from twirl.orders.models import PendingMail

logger = logging.getLogger(__name__)


def queue_mail(*, user: User, subject: str, body: str) -> None:
    """Store the mail in the caller's transaction, and send it after the commit."""
    mail = PendingMail.objects.create(user=user, subject=subject, body=body)
    enqueue_on_commit(send_pending_mail, str(mail.id))


@shared_task
def send_pending_mail(mail_id: str) -> None:
    with transaction.atomic():
        mail = PendingMail.objects.select_for_update(skip_locked=True).filter(id=mail_id).first()
        if mail is None:
            return
        try:
            send_mail(mail.subject, mail.body, None, [mail.user.email])
        except (OSError, ValueError) as error:
            # Only the type is logged, because an SMTP error quotes the recipient's address.
            logger.warning("mail %s was not sent: %s", mail_id, type(error).__name__)
            return
        mail.delete()
