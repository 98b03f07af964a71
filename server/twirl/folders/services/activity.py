"""Socket events and notifications for a folder's current members."""

from typing import Any

from twirl.accounts.models import NotificationKind, User
from twirl.accounts.realtime import emit_to_users
from twirl.core.socket_events import SocketEvent
from twirl.folders.events import FOLDER_UPDATE
from twirl.folders.models import Folder, FolderItem
from twirl.folders.selectors import list_items
from twirl.notifications.services import send_notification


def emit_to_members(folder: Folder, event: SocketEvent, instance: Any) -> None:
    emit_to_users(event, instance, folder.members.values_list("user_id", flat=True))


def emit_folder_update(folder: Folder) -> None:
    emit_to_members(folder, FOLDER_UPDATE, folder)


def notify_member(
    *, member: User, folder: Folder, actor: User, action: str, idempotency_key: str, body: str = ""
) -> None:
    """`action` joins the actor's handle to the folder's name in the title, such as "joined"."""
    send_notification(
        user=member,
        actor=actor,
        kind=NotificationKind.FOLDER,
        idempotency_key=idempotency_key,
        title=f"{actor.handle} {action} {folder.name}",
        body=body,
        link=folder.link,
    )


def notify_item_viewers(*, item: FolderItem, actor: User, action: str, idempotency_key: str, body: str = "") -> None:
    """Notify the other members who can see `item`."""
    for member in User.objects.filter(folder_memberships__folder=item.folder).exclude(id=actor.id):
        if list_items(member).contains(item):
            notify_member(
                member=member,
                folder=item.folder,
                actor=actor,
                action=action,
                idempotency_key=idempotency_key,
                body=body,
            )
