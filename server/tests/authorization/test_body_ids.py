"""A request that is valid for its sender is refused when one id in its body belongs to another user."""

from types import SimpleNamespace

import pytest

from tests.operations import OPERATIONS, build_body, build_path_parameters, roll_back_changes
from twirl.core.tests.clients import create_client
from twirl.privacy.tests.full_account import create_full_account

# The operation, and the account's object whose id its body holds.
BODY_REFERENCES = [
    ("addFolderItem", "garment"),
    ("createAvatar", "upload"),
    ("createGarment", "garment_photo"),
    ("createGarmentPhoto", "upload"),
    ("createLook", "garment"),
    ("createLook", "upload"),
    ("createOutfit", "garment"),
    ("createOutfit", "plan"),
    ("createTryOnJob", "avatar"),
    ("createTryOnJob", "garment"),
    ("createTryOnJob", "upload"),
    ("recordAttribution", "look"),
    ("updateGarment", "garment_photo"),
    ("updateLook", "garment"),
    ("updateMe", "upload"),
    ("updateOutfit", "garment"),
    ("updateOutfit", "plan"),
]
# Operations that take a client-generated id, and the account's object that already has one.
CLIENT_GENERATED_IDS = [
    ("createFolderComment", "folder_comment"),
    ("createGarment", "garment"),
    ("createGarmentPhoto", "garment_photo"),
    ("createLook", "look"),
    ("createLookComment", "look_comment"),
    ("createOutfit", "outfit"),
    ("createPlan", "plan"),
]


@pytest.fixture
def other_account(db, isolate_api):
    """Its wardrobe is public, so only ownership protects its garments. Its look is private."""
    other_account = create_full_account("vance")
    other_account.user.wardrobe_visibility = "public"
    other_account.user.save()
    other_account.look.visibility = "private"
    other_account.look.save()
    return other_account


def send_body(account, operation_id, body):
    operation = OPERATIONS[operation_id]
    path = operation.path.format(**build_path_parameters(operation_id, account))
    with roll_back_changes():
        return getattr(create_client(account.user), operation.method)(path, body)


def test_reference_to_another_users_object_is_not_found(account, other_account):
    statuses = {}
    for operation_id, name in BODY_REFERENCES:
        mixed_account = SimpleNamespace(**vars(account) | {name: getattr(other_account, name)})
        response = send_body(account, operation_id, build_body(operation_id, mixed_account))
        statuses[operation_id, name] = response.status_code

    assert statuses == dict.fromkeys(BODY_REFERENCES, 404)


def test_another_users_id_cannot_be_reused_for_a_new_object(account, other_account):
    statuses = {}
    for operation_id, name in CLIENT_GENERATED_IDS:
        body = build_body(operation_id, account) | {"id": getattr(other_account, name).id}
        statuses[operation_id, name] = send_body(account, operation_id, body).status_code

    assert statuses == dict.fromkeys(CLIENT_GENERATED_IDS, 404)


def test_private_look_cannot_be_saved_to_a_folder(account, other_account):
    assert send_body(account, "addFolderItem", {"refType": "look", "refId": other_account.look.id}).status_code == 404


def test_private_look_is_not_recorded_as_a_try_ons_source(account, other_account):
    selection = {"garmentIds": [], "productIds": [other_account.product.id], "lookId": other_account.look.id}

    response = send_body(account, "createTryOnJob", build_body("createTryOnJob", account) | selection)

    assert response.json()["lookId"] is None
