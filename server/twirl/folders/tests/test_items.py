import pytest

from twirl.accounts.tests.factories import BlockFactory, FollowFactory
from twirl.catalog.tests.factories import ProductFactory
from twirl.folders.models import FolderItem
from twirl.folders.tests.factories import FolderItemFactory, FolderMemberFactory
from twirl.looks.tests.factories import LookFactory
from twirl.media.models import Media
from twirl.wardrobe.tests.factories import GarmentFactory


def save_item(client, folder, target):
    return client.post(f"/folders/{folder.id}/items", {"refType": type(target).__name__.lower(), "refId": target.id})


@pytest.fixture
def followers_look(user):
    """A look that `user` can see and `member` cannot."""
    return LookFactory(author=FollowFactory(follower=user).followee, visibility="followers")


def test_two_members_saving_one_product_add_one_item(api_client, member_client, folder):
    product = ProductFactory()

    save_item(api_client, folder, product)
    save_item(member_client, folder, product)

    assert folder.items.count() == 1


def test_other_members_are_notified_of_a_new_item(member_client, folder, user):
    save_item(member_client, folder, LookFactory())

    assert user.notifications.get().payload["title"] == "noor added a look to Summer wedding"


def test_item_past_the_limit_is_rejected(api_client, item, monkeypatch):
    monkeypatch.setattr("twirl.folders.services.items.MAX_ITEMS_PER_FOLDER", 1)

    assert save_item(api_client, item.folder, ProductFactory()).json()["code"] == "item_limit"


@pytest.mark.parametrize(
    "create_target",
    [
        lambda: LookFactory(visibility="private"),
        lambda: ProductFactory(store__verified=False),
        lambda: GarmentFactory(user__wardrobe_visibility="public"),
    ],
    ids=["private look", "unverified product", "another user's garment"],
)
def test_inaccessible_target_cannot_be_saved(api_client, folder, create_target):
    assert save_item(api_client, folder, create_target()).status_code == 404


def test_member_sees_a_garment_from_a_private_wardrobe(api_client, member_client, folder, user):
    save_item(api_client, folder, GarmentFactory(user=user, name="Linen shirt"))

    [item] = member_client.get(f"/folders/{folder.id}/items").json()["results"]

    assert (item["title"], member_client.get(item["thumbnailUrl"]).status_code) == ("Linen shirt", 200)


def test_garment_with_a_flagged_photo_cannot_be_saved(api_client, folder, user):
    garment = GarmentFactory(user=user, photo__status="rejected", photo__reason="flagged_content")

    assert save_item(api_client, folder, garment).json()["code"] == "garment_not_shareable"


def test_removing_a_garment_item_deletes_its_image(api_client, folder, user):
    save_item(api_client, folder, GarmentFactory(user=user))
    item = folder.items.get()

    api_client.delete(f"/folder-items/{item.id}")

    assert not Media.objects.filter(id=item.garment_image_id).exists()


def test_garment_copy_is_deleted_with_its_owners_account(member_client, folder, member):
    save_item(member_client, folder, GarmentFactory(user=member))

    member.delete()

    assert not FolderItem.objects.exists()


def test_item_list_omits_a_look_that_the_member_cannot_see(member_client, folder, followers_look):
    FolderItemFactory(folder=folder, look=followers_look)

    assert member_client.get(f"/folders/{folder.id}/items").json()["results"] == []


def test_count_and_previews_omit_a_look_that_the_member_cannot_see(member_client, folder, followers_look):
    FolderItemFactory(folder=folder, look=followers_look)

    body = member_client.get(f"/folders/{folder.id}").json()

    assert (body["itemCount"], body["previews"]) == (0, [])


def test_member_is_not_notified_of_a_look_that_they_cannot_see(api_client, folder, member, followers_look):
    assert save_item(api_client, folder, followers_look).status_code == 201

    assert not member.notifications.exists()


def test_blocked_members_item_is_hidden(member_client, folder, member):
    item = FolderItemFactory(folder=folder, added_by=FolderMemberFactory(folder=folder).user)
    BlockFactory(blocker=member, blocked=item.added_by)

    assert member_client.get(f"/folder-items/{item.id}").status_code == 404


def test_member_cannot_remove_another_members_item(member_client, item):
    assert member_client.delete(f"/folder-items/{item.id}").status_code == 403


def test_saved_items_come_only_from_the_users_folders(api_client, item):
    FolderItemFactory(product=item.product)

    response = api_client.get("/folder-items", {"refId": item.ref_id})

    assert response.json() == [{"id": str(item.id), "folderId": str(item.folder_id)}]
