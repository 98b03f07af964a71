from django.db.models import QuerySet

from twirl.catalog.models import Product


def list_available_products() -> QuerySet[Product]:
    """Return the products that shoppers can see: the active ones of verified stores."""
    return Product.objects.filter(is_active=True, store__verified=True)
