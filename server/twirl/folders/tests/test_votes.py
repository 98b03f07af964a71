from twirl.core.tests.clients import create_client, run_concurrently
from twirl.folders.tests.factories import FolderItemFactory


def send_vote(client, item, value):
    return client.put(f"/folder-items/{item.id}/vote", {"value": value}).json()


def test_repeated_upvote_leaves_two_members_at_two_votes(api_client, member_client, item):
    send_vote(api_client, item, 1)
    send_vote(member_client, item, 1)

    assert send_vote(member_client, item, 1)["upVotes"] == 2


def test_downvote_replaces_an_upvote(api_client, item):
    send_vote(api_client, item, 1)

    body = send_vote(api_client, item, -1)

    assert (body["upVotes"], body["downVotes"], body["myVote"]) == (0, 1, -1)


def test_zero_withdraws_the_vote(api_client, item):
    send_vote(api_client, item, 1)

    assert send_vote(api_client, item, 0)["upVotes"] == 0


def test_vote_above_one_is_rejected(api_client, item):
    assert send_vote(api_client, item, 2)["code"] == "invalid"


def test_concurrent_upvotes_of_one_member_count_once(transactional_db, user, item):
    clients = [create_client(user) for _ in range(3)]

    bodies = run_concurrently([lambda client=client: send_vote(client, item, 1) for client in clients])

    assert [body["upVotes"] for body in bodies] == [1, 1, 1]


def test_vote_counts_reach_the_other_members(api_client, member, member_client, item, fake_emitter):
    send_vote(api_client, item, 1)

    expected = {"id": str(item.id), "folderId": str(item.folder_id), "upVotes": 1, "downVotes": 0}
    assert fake_emitter.list_payloads("folder:vote", member) == [expected]


def test_top_voted_sort_pages_by_upvotes_minus_downvotes(api_client, folder):
    upvoted, unvoted, downvoted = FolderItemFactory.create_batch(3, folder=folder)
    send_vote(api_client, upvoted, 1)
    send_vote(api_client, downvoted, -1)
    path = f"/folders/{folder.id}/items"

    first_page = api_client.get(path, {"sort": "top_voted", "limit": 2}).json()
    second_page = api_client.get(path, {"sort": "top_voted", "cursor": first_page["nextCursor"]}).json()

    actual = [result["id"] for result in first_page["results"] + second_page["results"]]
    assert actual == [str(upvoted.id), str(unvoted.id), str(downvoted.id)]
