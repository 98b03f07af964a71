import factory

from twirl.accounts.tests.factories import UserFactory
from twirl.catalog.tests.factories import ProductFactory
from twirl.folders.models import Folder, FolderComment, FolderItem, FolderMember


class FolderMemberFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = FolderMember

    user = factory.SubFactory(UserFactory)


class FolderFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Folder
        skip_postgeneration_save = True

    owner = factory.SubFactory(UserFactory)
    name = "Summer wedding"
    membership = factory.RelatedFactory(FolderMemberFactory, "folder", user=factory.SelfAttribute("folder.owner"))


class FolderItemFactory(factory.django.DjangoModelFactory):
    """A saved product, or a saved look when `look` is given."""

    class Meta:
        model = FolderItem

    folder = factory.SubFactory(FolderFactory)
    added_by = factory.SelfAttribute("folder.owner")
    look = None
    product = factory.Maybe("look", None, factory.SubFactory(ProductFactory))
    ref_type = factory.Maybe("look", "look", "product")
    ref_id = factory.LazyAttribute(lambda item: (item.look or item.product).id)


class FolderCommentFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = FolderComment

    item = factory.SubFactory(FolderItemFactory)
    author = factory.SelfAttribute("item.folder.owner")
    body = "This one"
