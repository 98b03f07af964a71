from twirl.catalog.tests.factories import ProductFactory


def test_brands_on_sale_are_listed_by_product_count(api_client):
    ProductFactory(brand="Arco")
    ProductFactory.create_batch(2, brand="Norda")
    ProductFactory(brand="Closed", is_active=False)

    assert api_client.get("/brands").json() == {"brands": ["Norda", "Arco"]}


def test_brand_filter_ignores_case_and_accents(api_client):
    ProductFactory(brand="Maison Élan")
    ProductFactory(brand="Norda")

    assert api_client.get("/brands", {"query": "ELA"}).json() == {"brands": ["Maison Élan"]}
