"""A valid request for each OpenAPI operation, on the objects of an account from `create_full_account`."""

import io
import re
import uuid
from contextlib import contextmanager
from dataclasses import dataclass

import yaml
from django.conf import settings
from django.core.files.uploadedfile import SimpleUploadedFile
from django.db import connection, transaction
from django.utils import timezone
from PIL import Image

from twirl.earnings.tests.factories import IBAN
from twirl.orders.tests.factories import ADDRESS
from twirl.privacy.tests.full_account import BARCODE
from twirl.store_feed.tests.clients import PRODUCT
from twirl.tryon.tests.factories import PRESETS


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    tag: str


OPENAPI_DOCUMENT = yaml.load((settings.BASE_DIR / "openapi.yaml").read_text(), yaml.CSafeLoader)
OPERATIONS = {
    definition["operationId"]: Operation(method, path, definition["tags"][0])
    for path, definitions in OPENAPI_DOCUMENT["paths"].items()
    for method, definition in definitions.items()
}


@contextmanager
def roll_back_changes():
    """Undo the block's writes, after checking the deferred constraints as a commit would."""
    # A rollback restores the checks that were pending before it, so each block would repeat those of the test data.
    connection.check_constraints()
    with transaction.atomic():
        yield
        # When a non-atomic view raises, DRF marks the enclosing transaction for rollback.
        transaction.set_rollback(False)
        connection.check_constraints()
        transaction.set_rollback(True)


def send_request(client, operation_id, account):
    operation = OPERATIONS[operation_id]
    path = operation.path.format(**build_path_parameters(operation_id, account))
    if operation.method == "get":
        return client.get(path, build_query(operation_id, account))
    send = getattr(client, operation.method)
    if operation_id in UPLOAD_BUILDERS:
        return send(path, {"file": UPLOAD_BUILDERS[operation_id]()}, format="multipart")
    return send(path, build_body(operation_id, account), headers={"Host": "127.0.0.1"})


def build_path_parameters(operation_id, account):
    orders_by_operation = {
        "requestReturn": account.delivered_order,
        "confirmStoreReturn": account.returning_order,
        "rejectStoreReturn": account.returning_order,
    }
    values_by_preceding_segment = {
        "avatars": account.avatar.id,
        "barcode": BARCODE,
        "blocks": account.user.handle,
        "checkout": account.paid_order.checkout_id,
        "comments": (account.folder_comment if "Folder" in operation_id else account.look_comment).id,
        "export": account.export.id,
        "folder-items": account.folder_item.id,
        "folders": account.folder.id,
        "followers": account.requester.handle,
        "invites": account.folder.invite_code,
        "look-media": account.look_media.id,
        "looks": account.look.id,
        "media": account.upload.id,
        "members": account.friend.id,
        "orders": orders_by_operation.get(operation_id, account.paid_order).id,
        "outfits": account.outfit.id,
        "photos": account.garment_photo.id,
        "plans": account.plan.id,
        "product-images": account.product_image.id,
        "products": account.product.id,
        "profile-photos": account.user.id,
        "tryon": account.job.id,
        "users": account.user.handle,
        "wardrobe": account.garment.id,
    }
    parameters = re.findall(r"([\w-]+)/\{(\w+)\}", OPERATIONS[operation_id].path)
    return {name: str(values_by_preceding_segment[segment]) for segment, name in parameters}


def build_query(operation_id, account):
    return {
        "listSavedItems": {"refId": str(account.folder_item.ref_id)},
        "listSearchResults": {"type": "looks", "query": account.look.caption},
    }.get(operation_id, {})


def build_body(operation_id, account):
    new_id = str(uuid.UUID(int=1, version=4))
    upload_id, product_id, garment_id = str(account.upload.id), str(account.product.id), str(account.garment.id)
    look_id, photo_id = str(account.look.id), str(account.garment_photo.id)
    tags = [{"mediaIndex": 0, "x": 0.5, "y": 0.5, "productId": product_id, "garmentId": garment_id}]
    outfit_item = {"type": "garment", "id": garment_id, "x": 0.5, "y": 0.5, "size": 0.5, "rotation": 0}
    outfit = {"itemRefs": [outfit_item], "planId": str(account.plan.id)}
    selection = {"garmentIds": [garment_id], "photos": [{"mediaId": upload_id, "category": "bottom"}]}
    now = timezone.now()
    return {
        "addFolderItem": {"refType": "garment", "refId": garment_id},
        "addStoreTrackingEvent": {"status": "shipped", "at": now.isoformat()},
        "cancelStoreOrder": {"note": "Damaged in the warehouse"},
        "createAvatar": {"name": "Me", "mediaId": upload_id, "isSelf": True},
        "createFolder": {"name": "Ideas"},
        "createFolderComment": {"body": "This one"},
        "createGarment": {"id": new_id, "photoId": photo_id, "category": "top"},
        "createGarmentPhoto": {"id": new_id, "mediaId": upload_id},
        "createLook": {"mediaIds": [upload_id], "tags": tags},
        "createLookComment": {"body": "Lovely"},
        "createOutfit": {"id": new_id, **outfit},
        "createPlan": {
            "id": new_id,
            "kind": "trip",
            "title": "Rome",
            "startDate": "2027-05-01",
            "endDate": "2027-05-03",
        },
        "createReport": {"targetType": "look", "targetId": look_id, "reason": "spam"},
        "createTryOnJob": {"avatarId": str(account.avatar.id), **selection, **PRESETS},
        "deleteAccount": {"handle": account.user.handle},
        "importStoreProducts": {"products": [PRODUCT]},
        "markNotificationsRead": {"until": now.isoformat()},
        "recordAttribution": {"lookId": look_id, "productId": product_id},
        "registerPushToken": {"token": "push-token"},
        "rejectStoreReturn": {"note": "Worn"},
        "renameAvatar": {"name": "Summer"},
        "renameFolder": {"name": "Summer"},
        "requestReturn": {"reason": "damaged"},
        "requestSignInCode": {"email": "new@example.com"},
        "requestWithdrawal": {"amountMinor": 2000, "holderName": "Robin Test", "iban": IBAN},
        "setAlert": {"kind": "price_drop", "productId": product_id},
        "setCartLine": {"variantId": str(account.variant.id), "qty": 1},
        "setItemPacked": {"itemId": garment_id, "isPacked": True},
        "setOutfitWorn": {"date": now.date().isoformat(), "isWorn": True},
        "setVote": {"value": -1},
        "startCheckout": {"address": ADDRESS, "expectedTotalMinor": 5000},
        "updateFolderComment": {"body": "Edited"},
        "updateGarment": {"photoId": photo_id},
        "updateLook": {"tags": tags},
        "updateLookComment": {"body": "Edited"},
        "updateMe": {"avatarMediaId": upload_id},
        "updateOutfit": outfit,
        "updatePlan": {"title": "Rome"},
        "verifySignInCode": {"email": account.user.email, "code": "000000"},
    }.get(operation_id, {})


def build_photo():
    content = io.BytesIO()
    Image.new("RGB", (64, 64), "teal").save(content, "PNG")
    return SimpleUploadedFile("photo.png", content.getvalue())


def build_csv_feed():
    content = b"sku,title,brand,category,gender,season,price,size,stock\nT-1,Tee,Norda,top,men,all,19.00,M,3\n"
    return SimpleUploadedFile("feed.csv", content)


UPLOAD_BUILDERS = {"uploadMedia": build_photo, "importStoreProductsCsv": build_csv_feed}
