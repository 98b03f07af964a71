import re
from datetime import timedelta

import pytest
from django.core import mail
from django.utils import timezone

from twirl.accounts.models import DeviceToken, SignInCode
from twirl.accounts.tasks import delete_expired_sign_in_codes
from twirl.accounts.tests.factories import UserFactory
from twirl.core.tests.clients import create_client, run_concurrently

pytestmark = pytest.mark.django_db

EMAIL = "ana@example.com"


def request_code(email=EMAIL):
    create_client().post("/auth/code", {"email": email})
    return re.search(r"\b\d{6}\b", mail.outbox[-1].body).group()


def verify_code(code, email=EMAIL):
    return create_client().post("/auth/verify", {"email": email, "code": code})


def make_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06d}"


def test_mailed_code_gives_a_token_that_authenticates():
    token = verify_code(request_code()).json()["token"]

    response = create_client().get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["email"] == EMAIL


def test_email_case_and_surrounding_spaces_are_ignored():
    user = UserFactory(email=EMAIL)

    response = verify_code(request_code(" Ana@Example.com"), email="ANA@example.COM ")

    assert response.json()["user"]["id"] == str(user.id)


def test_invalid_email_gets_a_field_error(anonymous_client):
    response = anonymous_client.post("/auth/code", {"email": "ana@"})

    assert response.json()["fields"] == {"email": "Enter a valid email address."}


def test_code_is_stored_hashed():
    request_code()

    assert re.fullmatch("[0-9a-f]{64}", SignInCode.objects.get().code_hash)


def test_token_is_stored_hashed():
    token = verify_code(request_code()).json()["token"]

    assert token not in DeviceToken.objects.get().token_hash


def test_code_works_once():
    code = request_code()
    verify_code(code)

    assert verify_code(code).json()["code"] == "code_expired"


def test_code_expires_after_ten_minutes(time_machine):
    code = request_code()
    time_machine.move_to(timezone.now() + timedelta(minutes=10, seconds=1))

    assert verify_code(code).json()["code"] == "code_expired"


def test_wrong_code_reports_the_remaining_tries():
    response = verify_code(make_wrong_code(request_code()))

    assert response.json()["message"] == "That code isn't right. You have 4 tries left."


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_tries(wrong_attempt_count, expected_status):
    code = request_code()
    for _ in range(wrong_attempt_count):
        verify_code(make_wrong_code(code))

    assert verify_code(code).status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_concurrent_guesses_share_the_five_tries():
    wrong_code = make_wrong_code(request_code())

    responses = run_concurrently([lambda: verify_code(wrong_code)] * 8)

    assert sorted(response.json()["code"] for response in responses) == ["too_many_attempts"] * 4 + ["wrong_code"] * 4


@pytest.mark.django_db(transaction=True)
def test_concurrent_uses_of_one_code_give_one_session():
    code = request_code()

    responses = run_concurrently([lambda: verify_code(code)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


def test_sixth_code_for_an_address_in_an_hour_is_refused(anonymous_client):
    statuses = [anonymous_client.post("/auth/code", {"email": EMAIL}).status_code for _ in range(6)]

    assert statuses == [204] * 5 + [429]


def test_client_is_limited_across_addresses(anonymous_client):
    responses = [anonymous_client.post("/auth/code", {"email": f"a{index}@example.com"}) for index in range(31)]

    assert [response.status_code for response in responses] == [204] * 30 + [429]


def test_suspended_account_cannot_sign_in():
    UserFactory(email=EMAIL, is_active=False)

    assert verify_code(request_code()).json()["code"] == "account_inactive"


def test_sign_out_revokes_only_the_calling_device(user):
    phone, tablet = create_client(user), create_client(user)

    phone.post("/auth/sign-out")

    assert (phone.get("/me").status_code, tablet.get("/me").status_code) == (401, 200)


def test_codes_are_deleted_after_the_rate_limit_window(time_machine):
    request_code()
    time_machine.move_to(timezone.now() + timedelta(minutes=61))

    delete_expired_sign_in_codes()

    assert not SignInCode.objects.exists()
