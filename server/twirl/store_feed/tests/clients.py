from twirl.core.tests.clients import create_client
from twirl.store_feed.keys import issue_key
from twirl.store_feed.models import StoreKey

PRODUCT = {
    "sku": "COAT-1",
    "title": "Wool coat",
    "brand": "Norda",
    "category": "outerwear",
    "gender": "women",
    "season": "winter",
    "priceMinor": 18900,
    "variants": [{"size": "S", "stock": 4}, {"size": "M", "stock": 0}],
}


def create_store_client(store):
    client = create_client()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {issue_key(StoreKey(store=store))}")
    return client


def post_products(client, *products):
    return client.post("/store/products", {"products": products})
