"""An account with at least one row for every rule in DATA_RULES."""

import io
from datetime import date, timedelta
from types import SimpleNamespace

from django.contrib.admin.models import CHANGE, LogEntry
from django.utils import timezone

from twirl.accounts.models import SignInCode, SocketConnection
from twirl.accounts.services.sessions import issue_token
from twirl.accounts.tests.factories import BlockFactory, FollowFactory, UserFactory
from twirl.catalog.models import ProductImage
from twirl.catalog.tests.factories import VariantFactory
from twirl.earnings.bank_accounts import BankAccount
from twirl.earnings.tests.factories import IBAN, CommissionFactory, WithdrawalFactory
from twirl.folders.tests.factories import FolderCommentFactory, FolderFactory, FolderItemFactory, FolderMemberFactory
from twirl.looks.services.comments import comment_on_look
from twirl.looks.services.likes import like_look
from twirl.looks.tests.factories import LookCommentFactory, LookFactory, TagFactory
from twirl.media.services import store_data
from twirl.media.tests.factories import MediaFactory, UploadFactory
from twirl.moderation.services import create_report
from twirl.notifications.models import PushToken
from twirl.orders.models import PendingMail
from twirl.orders.tests.factories import ADDRESS, CartLineFactory, OrderFactory, OrderLineFactory
from twirl.privacy.models import DataExport
from twirl.tryon.models import PhotoFlag, StoredAnalysis
from twirl.tryon.tests.factories import AvatarFactory, TryOnJobFactory
from twirl.wardrobe.tests.factories import GarmentFactory, GarmentPhotoFactory, OutfitItemFactory, PlanFactory

BARCODE = "00036000291452"


def create_full_account(name):
    """Return the account's objects by name. `name` is the handle, and is part of every text that the user wrote."""
    user = UserFactory(
        email=f"{name}@example.com", handle=name, display_name=name, bio=name, photo_consent_at=timezone.now()
    )
    account = SimpleNamespace(user=user, friend=UserFactory(), upload=UploadFactory(owner=user))
    account.variant = VariantFactory(product__barcode=BARCODE)
    account.product = account.variant.product
    account.product_image = ProductImage.objects.create(product=account.product, index=0, media=MediaFactory())
    for add_records in [_add_profile, _add_wardrobe, _add_tryon, _add_looks, _add_folders, _add_shop, _add_earnings]:
        add_records(account, user, name)
    return account


def _add_profile(account, user, name):
    user.profile_photo = MediaFactory(owner=user)
    user.save()
    issue_token(user=user)
    device_token = user.device_tokens.get()
    SocketConnection.objects.create(socket_id=f"{name}-socket", device_token=device_token)
    PushToken.objects.create(device_token=device_token, token=f"{name}-push-token")
    SignInCode.objects.create(email=user.email, code_hash="hash")
    FollowFactory(follower=user, followee=account.friend)
    account.requester = FollowFactory(followee=user, is_approved=False).follower
    BlockFactory(blocker=user)
    account.blocker = BlockFactory(blocked=user).blocker
    create_report(reporter=user, target_type="user", target_id=account.blocker.id, reason="spam", details=name)
    create_report(reporter=account.blocker, target_type="user", target_id=user.id, reason="spam")
    LogEntry.objects.log_actions(user.id, [account.friend], CHANGE)
    LogEntry.objects.log_actions(account.friend.id, [user], CHANGE)
    archive = store_data(io.BytesIO(b"archive"), owner_id=user.id, content_type="application/zip")
    now = timezone.now()
    account.export = DataExport.objects.create(
        user=user, status="ready", archive=archive, created_at=now - timedelta(1), expires_at=now + timedelta(6)
    )


def _add_wardrobe(account, user, name):
    account.garment = GarmentFactory(user=user, name=name)
    account.garment_photo = GarmentPhotoFactory(user=user)
    account.plan = PlanFactory(user=user, title=name)
    account.outfit = user.outfits.create(name=name, plan=account.plan)
    OutfitItemFactory(outfit=account.outfit, garment=account.garment)
    account.garment.wears.create(outfit=account.outfit, date=date(2026, 5, 13))


def _add_tryon(account, user, name):
    account.avatar = AvatarFactory(user=user, name=name)
    account.job = TryOnJobFactory(user=user, avatar=account.avatar)
    photo = user.tryon_photos.create(media=MediaFactory(owner=user))
    account.job.items.create(source="photo", category="top", photo=photo)
    user.tryon_usage.create(date=timezone.now().date(), job_count=1)
    analysis = store_data(io.BytesIO(b"analysis"), owner_id=user.id)
    StoredAnalysis.objects.create(source=account.avatar.photo, key="avatar", data=analysis)
    PhotoFlag.objects.create(media=photo.media)


def _add_looks(account, user, name):
    account.look = LookFactory(author=user, caption=name, hashtags=[name])
    account.look_media = account.look.media_items.get()
    account.look_comment = LookCommentFactory(look=account.look, author=user, body=name)
    TagFactory(look=account.look, product=account.product, garment=account.garment)
    like_look(look=account.look, user=account.friend)
    account.friend_look = LookFactory(author=account.friend)
    like_look(look=account.friend_look, user=user)
    comment_on_look(look=account.friend_look, author=user, body=name)


def _add_folders(account, user, name):
    account.folder = FolderFactory(owner=user, invite_code=account.friend.id.hex)
    FolderMemberFactory(folder=account.folder, user=account.friend)
    FolderItemFactory(folder=account.folder, product=account.product)
    account.folder_item = account.folder.items.create(
        added_by=user,
        ref_type="garment",
        ref_id=GarmentFactory(user=user, product=account.product).id,
        garment_title=name,
        garment_image=MediaFactory(owner=user),
    )
    account.folder_item.votes.create(user=user, value=1)
    account.folder_comment = FolderCommentFactory(item=account.folder_item, body=name)


def _add_shop(account, user, name):
    def create_order(**fields):
        order = OrderFactory(user=user, store=account.product.store, address=ADDRESS | {"name": name}, **fields)
        OrderLineFactory(order=order, variant=account.variant)
        return order

    now = timezone.now()
    CartLineFactory(user=user, variant=account.variant)
    user.attributions.create(product=account.product, look=account.friend_look, opened_at=now)
    user.alerts.create(kind="price_drop", product=account.product, active=True, enabled_at=now)
    PendingMail.objects.create(user=user, subject="Your order", body=name)
    account.paid_order = create_order()
    account.delivered_order = create_order(status="delivered", delivered_at=now, tracking_number=name)
    account.delivered_order.tracking_events.create(status="delivered", at=now, note=f"Signed by {name}")
    account.returning_order = create_order(status="return_requested", delivered_at=now)
    order_return = account.returning_order.returns.create(reason="damaged")
    order_return.items.create(line=account.returning_order.lines.get(), qty=1)
    refund = create_order(status="cancelled").refunds.create(amount_minor=5000, status="succeeded")
    refund.items.create(line=refund.order.lines.get(), qty=1)


def _add_earnings(account, user, name):
    CommissionFactory(creator=user, look=account.look, amount_minor=9000)
    account.withdrawal = WithdrawalFactory(creator=user, bank_account=BankAccount(name, IBAN))
