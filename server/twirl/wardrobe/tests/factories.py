from datetime import date

import factory

from twirl.accounts.tests.factories import UserFactory
from twirl.media.tests.factories import MediaFactory
from twirl.wardrobe.models import Garment, GarmentPhoto, Outfit, OutfitItem, Plan


class GarmentPhotoFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = GarmentPhoto

    user = factory.SubFactory(UserFactory)
    original = factory.SubFactory(MediaFactory, owner=factory.SelfAttribute("..user"))
    cutout = factory.SubFactory(MediaFactory, owner=factory.SelfAttribute("..user"))
    status = "ready"


class GarmentFactory(factory.django.DjangoModelFactory):
    """A photographed garment, or a scanned one without a photo when `product` is given."""

    class Meta:
        model = Garment

    user = factory.SubFactory(UserFactory)
    product = None
    photo = factory.Maybe(
        "product", None, factory.SubFactory(GarmentPhotoFactory, user=factory.SelfAttribute("..user"))
    )
    source = factory.Maybe("product", "barcode", "photo")
    category = "top"
    colour = "white"
    season = "all"


class PlanFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Plan

    user = factory.SubFactory(UserFactory)
    kind = "trip"
    title = "Lisbon weekend"
    start_date = date(2027, 5, 13)
    end_date = date(2027, 5, 15)


class OutfitFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Outfit

    user = factory.SubFactory(UserFactory)
    name = "Gallery day"


class OutfitItemFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = OutfitItem

    outfit = factory.SubFactory(OutfitFactory)
    product = None
    garment = factory.Maybe(
        "product", None, factory.SubFactory(GarmentFactory, user=factory.SelfAttribute("..outfit.user"))
    )
    index = 0
    x = 0.5
    y = 0.5
    size = 0.5
