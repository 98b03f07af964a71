from typing import Any

from django.db.models.signals import post_delete
from django.dispatch import receiver

from twirl.core.task_queue import enqueue_on_commit
from twirl.media.models import Media, PendingFileDeletion
from twirl.media.tasks import delete_files


@receiver(post_delete, sender=Media)
def schedule_file_deletion(instance: Media, **kwargs: Any) -> None:
    file_names = filter(None, [instance.file_name, instance.thumbnail_name])
    deletions = PendingFileDeletion.objects.bulk_create(PendingFileDeletion(file_name=name) for name in file_names)
    enqueue_on_commit(delete_files, [deletion.id for deletion in deletions])
