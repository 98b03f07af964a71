from datetime import timedelta
from io import BytesIO

import pytest
from django.apps import apps
from django.core.management import call_command
from django.db import connection
from django.utils import timezone

from twirl.accounts.models import User
from twirl.accounts.services.sessions import create_session
from twirl.accounts.tests.factories import UserFactory
from twirl.core.tests.clients import create_client, run_commit_hooks
from twirl.earnings.bank_accounts import read_bank_account
from twirl.earnings.services.withdrawals import pay_withdrawal
from twirl.media.files import get_owner_directory, save_file
from twirl.orders.services.fulfilment import record_shipment_event
from twirl.privacy.rules import DATA_RULES, Erasure
from twirl.privacy.services.deletion import close_account, erase_account
from twirl.privacy.tasks import delete_pending_directories, erase_closed_accounts


def delete_account(client):
    assert client.post("/me/deletion", {"handle": "quist"}).status_code == 204


def find_tables_containing(*texts):
    """Search every column of every table, ignoring case."""
    table_names = []
    with connection.cursor() as cursor:
        for table_name in connection.introspection.table_names():
            query = f'SELECT 1 FROM "{table_name}" AS record WHERE record::text ILIKE ANY(%s)'
            cursor.execute(query, [[f"%{text}%" for text in texts]])
            if cursor.fetchone():
                table_names.append(table_name)
    return table_names


@pytest.fixture
def user_directory(user, settings):
    return settings.MEDIA_ROOT / get_owner_directory(user.id)


def test_summary_lists_open_orders(api_client, account):
    summary = api_client.get("/me/deletion").json()

    assert [order["status"] for order in summary["openOrders"]] == ["return_requested", "paid"]


def test_summary_has_the_unpaid_balance(api_client):
    summary = api_client.get("/me/deletion").json()

    assert (summary["availableMinor"], summary["pendingMinor"]) == (7000, 0)


def test_wrong_handle_deletes_nothing(api_client):
    response = api_client.post("/me/deletion", {"handle": "quis"})

    assert response.json()["fields"] == {"handle": "That isn't your username."}
    assert api_client.get("/me").status_code == 200


def test_closing_ends_every_session(api_client, user):
    close_account(user=user)

    assert (api_client.get("/me").status_code, user.device_tokens.count()) == (401, 0)


def test_closing_disconnects_sockets(user, fake_emitter):
    with run_commit_hooks():
        close_account(user=user)

    assert fake_emitter.disconnected_socket_ids == ["quist-socket"]


def test_closed_account_is_invisible_before_its_erasure(account):
    friend_client = create_client(account.friend)
    paths = [
        "/feed",
        "/folders",
        "/hashtags",
        "/notifications",
        "/search?type=users&query=quist",
        "/users/quist",
        f"/folders/{account.folder.id}/items",
        f"/looks/{account.friend_look.id}/comments",
        f"/share/looks/{account.look.id}",
        f"/users/{account.friend.handle}/followers",
    ]
    assert [path for path in paths if "quist" in friend_client.get(path).text] == paths

    close_account(user=account.user)

    assert [path for path in paths if "quist" in friend_client.get(path).text] == []


def test_shared_folder_passes_to_another_member(api_client, account):
    delete_account(api_client)

    account.folder.refresh_from_db()
    assert account.folder.owner == account.friend


def test_only_rows_of_retaining_rules_remain(api_client, user):
    row_ids = {rule: list(rule.select_rows(user).values_list("pk", flat=True)) for rule in DATA_RULES}

    delete_account(api_client)

    remaining_rules = [
        rule for rule, ids in row_ids.items() if apps.get_model(rule.model_label).objects.filter(pk__in=ids)
    ]
    assert remaining_rules == [rule for rule in DATA_RULES if rule.erasure != Erasure.DELETE]


def test_undelivered_order_keeps_the_only_copy_of_the_name(api_client, user):
    delete_account(api_client)

    assert find_tables_containing("quist") == ["orders_order"]


def test_requested_withdrawal_can_still_be_paid(api_client, account):
    delete_account(api_client)

    account.withdrawal.refresh_from_db()
    assert read_bank_account(account.withdrawal).holder_name == "quist"


def test_database_holds_no_personal_data_once_order_and_withdrawal_complete(api_client, account, time_machine):
    delete_account(api_client)

    record_shipment_event(order=account.paid_order, status="shipped", tracking_number="quist")
    record_shipment_event(order=account.paid_order, status="delivered", note="Signed by Quist")
    pay_withdrawal(withdrawal=account.withdrawal)
    time_machine.move_to(timezone.now() + timedelta(hours=2))
    delete_pending_directories()

    ciphertext = account.withdrawal.encrypted_bank_account.hex()
    assert find_tables_containing("quist", account.user.id, account.withdrawal.iban_masked, ciphertext) == []


def test_storage_holds_no_file_of_the_user(api_client, user_directory):
    assert any(user_directory.iterdir())

    delete_account(api_client)

    assert list(user_directory.iterdir()) == []


def test_file_that_a_task_wrote_after_the_erasure_is_deleted(api_client, user, user_directory, time_machine):
    delete_account(api_client)
    save_file(BytesIO(b"result"), owner_id=user.id)

    time_machine.move_to(timezone.now() + timedelta(hours=2))
    delete_pending_directories()

    assert list(user_directory.iterdir()) == []


def test_likes_are_subtracted(api_client, account):
    delete_account(api_client)

    account.friend_look.refresh_from_db()
    assert account.friend_look.like_count == 0


def test_erasure_whose_task_was_lost_is_repeated(user):
    close_account(user=user)

    erase_closed_accounts()

    assert not User.objects.filter(handle="quist").exists()


def test_open_account_is_never_erased(user):
    erase_account(user_id=user.id)

    assert User.objects.filter(handle="quist").exists()


def test_email_address_can_start_a_new_account(api_client):
    delete_account(api_client)

    assert create_session(email="quist@example.com").user.onboarding_step == "profile"


def test_operator_can_delete_a_suspended_account(db):
    user = UserFactory(is_active=False)

    call_command("delete_account", user.email)

    assert not User.objects.filter(id=user.id).exists()
