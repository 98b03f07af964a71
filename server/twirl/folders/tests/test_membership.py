import pytest

from twirl.accounts.tests.factories import BlockFactory, UserFactory
from twirl.core.tests.clients import create_client
from twirl.folders.models import Folder
from twirl.folders.tests.factories import FolderItemFactory, FolderMemberFactory


@pytest.fixture
def guest_client(db):
    return create_client(UserFactory(handle="mara"))


@pytest.fixture
def removed_client(api_client, folder, member, member_client):
    api_client.delete(f"/folders/{folder.id}/members/{member.id}")
    return member_client


def test_invite_names_the_folder_before_joining(guest_client, folder):
    invite = guest_client.get("/invites/abc123").json()

    assert (invite["name"], invite["memberCount"], invite["isMember"]) == ("Summer wedding", 1, False)


def test_accepting_twice_adds_one_member(guest_client, folder):
    guest_client.post("/invites/abc123")

    members = guest_client.post("/invites/abc123").json()["members"]

    assert [member["role"] for member in members] == ["owner", "member"]


def test_owner_is_notified_of_a_new_member(guest_client, folder, user):
    guest_client.post("/invites/abc123")

    assert user.notifications.get().payload["title"] == "mara joined Summer wedding"


def test_revoked_link_stays_invalid_after_a_new_one_is_created(api_client, guest_client, folder):
    api_client.delete(f"/folders/{folder.id}/invite")
    api_client.put(f"/folders/{folder.id}/invite")

    assert guest_client.post("/invites/abc123").status_code == 404


def test_full_folder_rejects_a_new_member(guest_client, folder, monkeypatch):
    monkeypatch.setattr("twirl.folders.services.folders.MAX_MEMBERS_PER_FOLDER", 1)

    assert guest_client.post("/invites/abc123").json()["code"] == "member_limit"


def test_block_ends_membership_of_the_owners_folder(user, folder, member, member_client):
    BlockFactory(blocker=user, blocked=member)

    assert member_client.get(f"/folders/{folder.id}").status_code == 404


def test_user_blocked_by_the_owner_cannot_use_the_link(user, member, member_client):
    BlockFactory(blocker=user, blocked=member)

    assert member_client.post("/invites/abc123").status_code == 404


def test_member_cannot_remove_another_member(member_client, folder):
    other_member = FolderMemberFactory(folder=folder).user

    assert member_client.delete(f"/folders/{folder.id}/members/{other_member.id}").status_code == 403


def test_removal_keeps_the_members_items(api_client, folder, member):
    FolderItemFactory(folder=folder, added_by=member)

    api_client.delete(f"/folders/{folder.id}/members/{member.id}")

    assert api_client.get(f"/folders/{folder.id}").json()["itemCount"] == 1


def test_leaving_withdraws_the_members_votes(member_client, member, item):
    item.votes.create(user=member, value=1)

    member_client.delete(f"/folders/{item.folder_id}/members/{member.id}")

    assert not item.votes.exists()


@pytest.mark.parametrize(
    ("method", "path"),
    [
        ("get", "/folders/{item.folder_id}"),
        ("get", "/folders/{item.folder_id}/items"),
        ("post", "/folders/{item.folder_id}/items"),
        ("get", "/folder-items/{item.id}"),
        ("delete", "/folder-items/{item.id}"),
        ("put", "/folder-items/{item.id}/vote"),
        ("get", "/folder-items/{item.id}/comments"),
        ("post", "/folder-items/{item.id}/comments"),
        ("post", "/invites/abc123"),
    ],
)
def test_removed_member_has_no_access(removed_client, item, method, path):
    body = {"value": 1, "body": "Hello", "refType": "product", "refId": item.ref_id}

    assert getattr(removed_client, method)(path.format(item=item), body).status_code == 404


def test_removed_member_gets_no_event_or_notification(removed_client, api_client, member, item, fake_emitter):
    api_client.post(f"/folder-items/{item.id}/comments", {"body": "Secret"})

    assert (fake_emitter.list_payloads("folder:comment", member), member.notifications.count()) == ([], 0)


def test_owner_who_leaves_passes_the_folder_on(api_client, user, folder, member):
    api_client.delete(f"/folders/{folder.id}/members/{user.id}")

    assert Folder.objects.get().owner == member


def test_deleted_owners_folder_passes_to_the_earliest_active_member(user, folder):
    FolderMemberFactory(folder=folder, user__is_active=False)
    expected, _ = FolderMemberFactory.create_batch(2, folder=folder)

    user.delete()

    assert Folder.objects.get().owner == expected.user


def test_deleted_owners_items_stay_without_a_name(user, item, member_client):
    user.delete()

    assert member_client.get(f"/folder-items/{item.id}").json()["addedBy"] is None


def test_deleted_owners_unshared_folder_is_deleted(user, item):
    user.delete()

    assert not Folder.objects.exists()
