import pytest

from twirl.accounts.tests.factories import UserFactory
from twirl.catalog.tests.factories import ProductFactory
from twirl.folders.tests.factories import FolderFactory
from twirl.looks.tests.factories import LookFactory

MARKUP = '"><script>x</script>'


def test_public_look_page_has_a_preview_image(anonymous_client):
    look = LookFactory()

    page = anonymous_client.get(f"/share/looks/{look.id}").text

    assert f'<meta property="og:image" content="http://testserver/looks/{look.id}/preview?size=list" />' in page


def test_page_links_to_the_same_screen_in_the_app(anonymous_client):
    UserFactory(handle="noor")

    assert 'href="twirl://users/noor"' in anonymous_client.get("/share/users/noor").text


def test_product_page_has_brand_and_price(anonymous_client):
    product = ProductFactory(brand="Norda", price_minor=18_900)

    page = anonymous_client.get(f"/share/products/{product.id}").text

    assert '<meta property="og:description" content="Norda · €189.00" />' in page


@pytest.mark.parametrize(
    "fields",
    [
        {"visibility": "followers"},
        {"status": "hidden"},
        {"author__profile_visibility": "private"},
        {"author__is_active": False},
    ],
)
def test_page_of_a_non_public_look_reveals_nothing(anonymous_client, fields):
    look = LookFactory(caption="Secret", **fields)

    response = anonymous_client.get(f"/share/looks/{look.id}")

    assert (response.status_code, "Secret" in response.text) == (404, False)


@pytest.mark.parametrize("fields", [{"profile_visibility": "followers"}, {"is_active": False}])
def test_page_of_a_non_public_profile_reveals_nothing(anonymous_client, fields):
    UserFactory(handle="noor", display_name="Secret", **fields)

    response = anonymous_client.get("/share/users/noor")

    assert (response.status_code, "Secret" in response.text) == (404, False)


def test_profile_page_does_not_preview_a_private_look(anonymous_client):
    LookFactory(author__handle="noor", visibility="private")

    assert "og:image" not in anonymous_client.get("/share/users/noor").text


def test_product_of_an_unverified_store_has_no_page(anonymous_client):
    product = ProductFactory(store__verified=False)

    assert anonymous_client.get(f"/share/products/{product.id}").status_code == 404


def test_invite_page_does_not_name_the_folder(anonymous_client):
    FolderFactory(name="Secret", invite_code="abc123")

    response = anonymous_client.get("/share/invites/abc123")

    assert (response.status_code, "Secret" in response.text) == (200, False)


@pytest.mark.parametrize(
    "create_path",
    [
        lambda: f"looks/{LookFactory(caption=MARKUP).id}",
        lambda: f"products/{ProductFactory(title=MARKUP, brand=MARKUP).id}",
        lambda: f"users/{UserFactory(display_name=MARKUP, bio=MARKUP).handle}",
    ],
    ids=["look", "product", "profile"],
)
def test_markup_in_user_text_is_escaped(anonymous_client, create_path):
    page = anonymous_client.get(f"/share/{create_path()}").text

    assert "&quot;&gt;&lt;script&gt;" in page
    assert "<script>" not in page
