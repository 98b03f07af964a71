import uuid
from functools import partial

import pytest

from twirl.core.tests.clients import create_client, run_concurrently
from twirl.earnings.bank_accounts import read_bank_account
from twirl.earnings.errors import WithdrawalSettledError
from twirl.earnings.models import Withdrawal
from twirl.earnings.services.withdrawals import pay_withdrawal, reject_withdrawal
from twirl.earnings.tests.factories import IBAN, CommissionFactory, WithdrawalFactory


@pytest.fixture
def commission(user):
    """Gives `user` an available balance of €50.00."""
    return CommissionFactory(creator=user, amount_minor=5000)


def post_withdrawal(client, **body):
    return client.post("/earnings/withdrawals", {"amountMinor": 2000, "holderName": "Inês Costa", "iban": IBAN} | body)


def test_balance_sums_commission_and_withdrawals_by_status(api_client, user, commission):
    CommissionFactory(creator=user, amount_minor=700, status="pending")
    CommissionFactory(creator=user, amount_minor=900, status="reversed")
    WithdrawalFactory(creator=user, amount_minor=2100)

    assert api_client.get("/earnings").json() == {
        "pendingMinor": 700,
        "availableMinor": 2900,
        "withdrawnMinor": 2100,
        "minWithdrawalMinor": 2000,
    }


@pytest.mark.parametrize("amount_minor", [1500, 2000])
def test_balance_below_the_minimum_is_refused(api_client, user, amount_minor):
    CommissionFactory(creator=user, amount_minor=1500)

    response = post_withdrawal(api_client, amountMinor=amount_minor)

    assert response.json() == {"code": "below_minimum", "message": "The minimum withdrawal is €20.00."}


@pytest.mark.parametrize(("amount_minor", "expected_status"), [(1999, 409), (2000, 201), (5000, 201), (5001, 409)])
def test_amount_must_lie_between_the_minimum_and_the_balance(api_client, commission, amount_minor, expected_status):
    assert post_withdrawal(api_client, amountMinor=amount_minor).status_code == expected_status


@pytest.mark.parametrize("iban", ["de89 3704 0044 0532 0130 00", " DE89\u00a03704-0044\t0532 013000 "])
def test_iban_is_accepted_in_any_case_and_spacing(api_client, commission, iban):
    post_withdrawal(api_client, iban=iban)

    assert read_bank_account(Withdrawal.objects.get()).iban == "DE89370400440532013000"


@pytest.mark.parametrize("iban", ["DE89370400440532013001", "DE89", "not an iban", "DE\uff18\uff19370400440532013000"])
def test_invalid_iban_is_refused(api_client, commission, iban):
    assert list(post_withdrawal(api_client, iban=iban).json()["fields"]) == ["iban"]


def test_iban_is_shown_masked(api_client, commission):
    assert post_withdrawal(api_client).json()["ibanMasked"] == "DE•• •••• 3000"


def test_bank_account_is_stored_encrypted(api_client, commission):
    post_withdrawal(api_client)

    row = repr(Withdrawal.objects.values().get())

    assert IBAN not in row
    assert "Costa" not in row


def test_repeated_request_withdraws_once(api_client, commission):
    key = uuid.uuid4()

    responses = [post_withdrawal(api_client, idempotencyKey=key) for _ in range(2)]

    assert {response.json()["id"] for response in responses} == {str(Withdrawal.objects.get().id)}


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_cannot_overdraw(user, commission):
    responses = run_concurrently([partial(post_withdrawal, create_client(user)) for _ in range(6)])

    assert sorted(response.status_code for response in responses) == [201, 201, 409, 409, 409, 409]


def test_rejection_returns_the_amount_to_the_balance(api_client, user, commission):
    reject_withdrawal(withdrawal=WithdrawalFactory(creator=user))

    assert api_client.get("/earnings").json()["availableMinor"] == 5000


def test_paid_withdrawal_cannot_be_rejected(db):
    withdrawal = WithdrawalFactory()
    pay_withdrawal(withdrawal=withdrawal)

    with pytest.raises(WithdrawalSettledError):
        reject_withdrawal(withdrawal=withdrawal)


def test_history_omits_other_creators_withdrawals(api_client):
    WithdrawalFactory()

    assert api_client.get("/earnings/withdrawals").json()["results"] == []


def test_paid_withdrawal_survives_its_creator_without_bank_details(user):
    pay_withdrawal(withdrawal=WithdrawalFactory(creator=user))

    user.delete()

    actual = Withdrawal.objects.values_list("creator", "iban_masked", "encrypted_bank_account", "amount_minor").get()
    assert actual == (None, "", None, 2000)


def test_deleted_creators_open_withdrawal_keeps_its_bank_account(user):
    WithdrawalFactory(creator=user)

    user.delete()

    assert read_bank_account(Withdrawal.objects.get()).iban == IBAN


def test_payment_erases_a_deleted_creators_bank_details(user):
    withdrawal = WithdrawalFactory(creator=user)
    user.delete()

    pay_withdrawal(withdrawal=withdrawal)

    assert Withdrawal.objects.values_list("iban_masked", "encrypted_bank_account").get() == ("", None)
