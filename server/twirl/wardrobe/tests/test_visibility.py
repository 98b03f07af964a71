from contextlib import contextmanager

import pytest
from django.apps import apps
from django.db import ProgrammingError, connection, transaction

from twirl.accounts.tests.factories import BlockFactory, FollowFactory
from twirl.catalog.tests.factories import ProductFactory
from twirl.core.row_security import restrict_transaction_to_user
from twirl.core.tests.clients import count_queries
from twirl.wardrobe.models import Garment, GarmentPhoto, GarmentWear, Outfit, OutfitItem, Plan
from twirl.wardrobe.tests.factories import GarmentFactory, OutfitItemFactory, PlanFactory
from twirl.wardrobe.views.garments import GarmentListView


def deactivate_user(user):
    user.is_active = False
    user.save()


RELATIONSHIPS = {
    "stranger": lambda viewer, owner: None,
    "follower": lambda viewer, owner: FollowFactory(follower=viewer, followee=owner),
    "requester": lambda viewer, owner: FollowFactory(follower=viewer, followee=owner, is_approved=False),
    "followee": lambda viewer, owner: FollowFactory(follower=owner, followee=viewer),
    "blocked": lambda viewer, owner: BlockFactory(blocker=owner, blocked=viewer),
    "blocker": lambda viewer, owner: BlockFactory(blocker=viewer, blocked=owner),
    "inactive_owner": lambda viewer, owner: deactivate_user(owner),
}

parametrize_access = pytest.mark.parametrize(
    ("visibility", "relationship", "is_visible"),
    [
        ("public", "stranger", True),
        ("public", "blocked", False),
        ("public", "blocker", False),
        ("public", "inactive_owner", False),
        ("followers", "follower", True),
        ("followers", "stranger", False),
        ("followers", "requester", False),
        ("followers", "followee", False),
        ("private", "follower", False),
    ],
)


@pytest.fixture
def garment(user, visibility, relationship):
    garment = GarmentFactory(user__wardrobe_visibility=visibility)
    RELATIONSHIPS[relationship](user, garment.user)
    return garment


@contextmanager
def use_restricted_role(user):
    with transaction.atomic():
        restrict_transaction_to_user(user.id)
        yield
        transaction.set_rollback(True)


@parametrize_access
def test_policies_admit_only_permitted_viewers(user, garment, is_visible):
    with use_restricted_role(user):
        assert (Garment.objects.exists(), GarmentPhoto.objects.exists()) == (is_visible, is_visible)


@parametrize_access
def test_wardrobe_is_listed_only_for_permitted_viewers(api_client, garment, is_visible):
    assert api_client.get(f"/users/{garment.user.handle}/wardrobe").status_code == (200 if is_visible else 404)


@parametrize_access
def test_image_is_served_only_to_permitted_viewers(api_client, garment, is_visible):
    assert api_client.get(f"/wardrobe/{garment.id}/image").status_code == (200 if is_visible else 404)


def test_unfiltered_query_in_a_request_returns_no_private_garment(api_client, user, monkeypatch):
    own_garment = GarmentFactory(user=user)
    GarmentFactory(user__wardrobe_visibility="private")
    monkeypatch.setattr(GarmentListView, "get_queryset", lambda view: Garment.objects.all())

    response = api_client.get("/wardrobe")

    assert [garment["id"] for garment in response.json()["results"]] == [str(own_garment.id)]
    # DATABASE_URL's own role, a superuser or the table owner, bypasses the policies.
    assert Garment.objects.count() == 2


def test_every_wardrobe_table_has_row_level_security(db):
    tables = [model._meta.db_table for model in apps.get_app_config("wardrobe").get_models()]

    with connection.cursor() as cursor:
        cursor.execute("SELECT relname FROM pg_class WHERE relname = ANY(%s) AND NOT relrowsecurity", [tables])

        assert cursor.fetchall() == []


def test_policies_keep_outfits_plans_and_wears_of_a_public_wardrobe_private(user):
    item = OutfitItemFactory(outfit__user__wardrobe_visibility="public")
    PlanFactory(user=item.outfit.user)
    GarmentWear.objects.create(garment=item.garment, outfit=item.outfit, date="2027-01-01")

    with use_restricted_role(user):
        assert [model.objects.count() for model in [Outfit, OutfitItem, Plan, GarmentWear]] == [0, 0, 0, 0]


def test_policies_prevent_updates_to_a_public_wardrobe(user):
    GarmentFactory(user__wardrobe_visibility="public")

    with use_restricted_role(user):
        assert Garment.objects.update(brand="Changed") == 0


def test_policies_prevent_inserts_into_another_wardrobe(user):
    owner = GarmentFactory(user__wardrobe_visibility="public").user
    product = ProductFactory()

    with pytest.raises(ProgrammingError, match="row-level security"), use_restricted_role(user):
        GarmentFactory(user=owner, product=product)


def test_viewer_receives_no_private_field(api_client):
    garment = GarmentFactory(user__wardrobe_visibility="public")

    [actual] = api_client.get(f"/users/{garment.user.handle}/wardrobe").json()["results"]

    assert actual.keys().isdisjoint({"priceMinor", "tags", "source", "wearCount", "lastWornAt"})


@pytest.mark.parametrize(("status", "reason"), [("pending", None), ("rejected", "flagged_content")])
def test_viewer_sees_no_photo_that_has_not_passed_the_content_check(api_client, status, reason):
    garment = GarmentFactory(user__wardrobe_visibility="public", photo__status=status, photo__reason=reason)

    assert api_client.get(f"/users/{garment.user.handle}/wardrobe").json()["results"] == []


def test_viewer_does_not_cache_images(api_client):
    garment = GarmentFactory(user__wardrobe_visibility="public")

    assert api_client.get(f"/wardrobe/{garment.id}/image")["Cache-Control"] == "no-store"


def test_viewer_query_count_is_independent_of_garment_count(api_client):
    owner = GarmentFactory(user__wardrobe_visibility="public").user
    expected = count_queries(lambda: api_client.get(f"/users/{owner.handle}/wardrobe"))
    GarmentFactory.create_batch(3, user=owner)

    assert count_queries(lambda: api_client.get(f"/users/{owner.handle}/wardrobe")) == expected
