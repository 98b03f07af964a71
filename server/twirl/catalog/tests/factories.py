import factory

from twirl.catalog.models import Product, Store, Variant
from twirl.media.tests.factories import MediaFactory


class StoreFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Store

    name = factory.Sequence(lambda index: f"Store {index}")
    verified = True
    return_address = "Rua do Almada 1, 4050-036 Porto, Portugal"


class ProductFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Product

    store = factory.SubFactory(StoreFactory)
    sku = factory.Sequence(lambda index: f"SKU-{index}")
    title = factory.Sequence(lambda index: f"Product {index}")
    brand = "Norda"
    category = "top"
    gender = "unisex"
    season = "all"
    price_minor = 5000
    cutout = factory.SubFactory(MediaFactory)


class VariantFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Variant

    product = factory.SubFactory(ProductFactory)
    size = "M"
    stock = 5
