import factory

from twirl.accounts.tests.factories import UserFactory
from twirl.catalog.tests.factories import ProductFactory
from twirl.looks.models import Look, LookComment, LookMedia, Tag
from twirl.media.tests.factories import MediaFactory


class LookMediaFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = LookMedia

    index = 0
    media = factory.LazyAttribute(lambda item: MediaFactory(owner=item.look.author))


class LookFactory(factory.django.DjangoModelFactory):
    """A published public look with one photo."""

    class Meta:
        model = Look
        skip_postgeneration_save = True

    author = factory.SubFactory(UserFactory)
    caption = factory.Sequence(lambda index: f"Look {index}")
    style = "classic"
    status = "published"
    cover = factory.RelatedFactory(LookMediaFactory, "look")


class TagFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Tag

    look = factory.SubFactory(LookFactory)
    product = factory.SubFactory(ProductFactory)
    x = 0.5
    y = 0.5


class LookCommentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = LookComment

    look = factory.SubFactory(LookFactory)
    author = factory.SubFactory(UserFactory)
    body = factory.Sequence(lambda index: f"Comment {index}")
