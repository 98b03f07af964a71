import pytest

from twirl.accounts.admin_login import AdminLoginThrottle
from twirl.accounts.models import User

PASSWORD = "correct password"


@pytest.fixture
def post_login(db, client, monkeypatch):
    monkeypatch.setitem(AdminLoginThrottle.THROTTLE_RATES, "admin_login", "2/hour")
    User.objects.create_superuser("staff@example.com", PASSWORD)

    def post_login(password, address="192.0.2.1"):
        form = {"username": "staff@example.com", "password": password}
        return client.post("/admin/login/", form, REMOTE_ADDR=address)

    return post_login


def test_login_within_the_limit_succeeds(post_login):
    post_login("guess")

    assert post_login(PASSWORD).status_code == 302


def test_correct_password_over_the_limit_is_refused(post_login):
    post_login("first guess")
    post_login("second guess")

    response = post_login(PASSWORD)

    assert response.context["form"].non_field_errors() == ["Too many attempts. Please try again later."]


def test_limit_is_per_address(post_login):
    post_login("first guess")
    post_login("second guess")

    assert post_login(PASSWORD, address="192.0.2.2").status_code == 302
