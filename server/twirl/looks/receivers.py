from typing import Any
from uuid import UUID

from django.db.models.signals import post_delete, post_save, pre_delete
from django.dispatch import receiver

from twirl.accounts.models import User
from twirl.catalog.models import Product, Store
from twirl.catalog.signals import products_imported
from twirl.core.task_queue import enqueue_on_commit
from twirl.looks.models import ENGAGEMENT_FIELDS, Look, LookComment, LookMedia, Tag
from twirl.looks.services import feed_entries
from twirl.looks.services.comments import delete_comment_notifications
from twirl.looks.services.likes import remove_user_likes
from twirl.looks.tasks import check_look_media
from twirl.media.models import Media
from twirl.media.signals import video_processed


@receiver(post_save, sender=Look)
def update_entries_of_look(instance: Look, update_fields: frozenset[str] | None, **kwargs: Any) -> None:
    if update_fields == ENGAGEMENT_FIELDS:
        feed_entries.update_entry_engagement(look=instance)
    else:
        feed_entries.rebuild_feed_entries(look=instance)


@receiver(pre_delete, sender=Look)
def delete_entries_of_look(instance: Look, **kwargs: Any) -> None:
    feed_entries.delete_feed_entries(look=instance)


@receiver(post_save, sender=Tag)
def update_entries_of_tag(instance: Tag, **kwargs: Any) -> None:
    feed_entries.update_entry_products(product_ids=[instance.product_id])


@receiver(post_save, sender=Product)
def update_entries_of_product(instance: Product, created: bool, **kwargs: Any) -> None:
    if not created:
        feed_entries.update_entry_products(product_ids=[instance.id])


@receiver(post_save, sender=Store)
def update_entries_of_store(instance: Store, created: bool, **kwargs: Any) -> None:
    if not created:
        feed_entries.update_entry_products(product_ids=instance.products.values_list("id", flat=True))


@receiver(products_imported)
def update_entries_of_import(changed_product_ids: list[UUID], **kwargs: Any) -> None:
    feed_entries.update_entry_products(product_ids=changed_product_ids)


@receiver(post_save, sender=User)
def update_entries_of_author(instance: User, created: bool, **kwargs: Any) -> None:
    if not created:
        feed_entries.update_entry_visibility(author=instance)


@receiver(pre_delete, sender=User)
def remove_likes_of_user(instance: User, **kwargs: Any) -> None:
    remove_user_likes(user=instance)


@receiver(video_processed)
def check_transcoded_look(media: Media, **kwargs: Any) -> None:
    if item := LookMedia.objects.filter(media=media).first():
        enqueue_on_commit(check_look_media, str(item.look_id))


@receiver(post_delete, sender=LookComment)
def delete_quotes_of_comment(instance: LookComment, **kwargs: Any) -> None:
    delete_comment_notifications(instance)
