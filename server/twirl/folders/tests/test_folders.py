import pytest

from twirl.core.tests.clients import count_queries
from twirl.folders.models import Folder
from twirl.folders.tests.factories import FolderFactory, FolderItemFactory, FolderMemberFactory
from twirl.looks.tests.factories import LookFactory


def test_new_folder_is_unshared_and_has_its_owner_as_only_member(api_client):
    folder = api_client.post("/folders", {"name": "Coats"}).json()

    assert (folder["shared"], [member["role"] for member in folder["members"]]) == (False, ["owner"])


def test_blank_folder_name_is_rejected(api_client):
    response = api_client.post("/folders", {"name": "  "})

    assert response.json()["fields"] == {"name": "Give the folder a name."}


def test_folder_past_the_limit_is_rejected(api_client, folder, monkeypatch):
    monkeypatch.setattr("twirl.folders.services.folders.MAX_FOLDERS_PER_USER", 1)

    response = api_client.post("/folders", {"name": "Coats"})

    assert (response.json()["code"], Folder.objects.count()) == ("folder_limit", 1)


def test_list_has_only_the_members_folders(member_client, folder):
    FolderFactory()

    results = member_client.get("/folders").json()["results"]

    assert [result["id"] for result in results] == [str(folder.id)]


def test_previews_are_the_three_newest_items(api_client, folder):
    items = FolderItemFactory.create_batch(4, folder=folder)

    previews = api_client.get(f"/folders/{folder.id}").json()["previews"]

    assert [preview["id"] for preview in previews] == [str(item.id) for item in reversed(items[1:])]


def test_owner_renames_folder(api_client, folder):
    assert api_client.put(f"/folders/{folder.id}", {"name": "June"}).json()["name"] == "June"


def test_owner_deletes_folder(api_client, item):
    api_client.delete(f"/folders/{item.folder_id}")

    assert not Folder.objects.exists()


@pytest.mark.parametrize(("method", "suffix"), [("put", ""), ("delete", ""), ("put", "/invite"), ("delete", "/invite")])
def test_member_cannot_manage_folder(member_client, folder, method, suffix):
    response = getattr(member_client, method)(f"/folders/{folder.id}{suffix}", {"name": "Mine"})

    assert (response.status_code, response.json()["code"]) == (403, "owner_required")


@pytest.mark.parametrize("path", ["/folders", "/folders/{id}", "/folders/{id}/items"])
def test_query_count_is_independent_of_row_count(api_client, user, folder, path):
    FolderItemFactory(folder=folder, look=LookFactory())
    expected = count_queries(lambda: api_client.get(path.format(id=folder.id)))
    for other_folder in [folder, *FolderFactory.create_batch(2, owner=user)]:
        FolderItemFactory(folder=other_folder, added_by=FolderMemberFactory(folder=other_folder).user)
        FolderItemFactory(folder=other_folder, look=LookFactory())

    assert count_queries(lambda: api_client.get(path.format(id=folder.id))) == expected
