import factory

from twirl.accounts.tests.factories import UserFactory
from twirl.media.tests.factories import MediaFactory
from twirl.tryon.models import Avatar, TryOnJob

PRESETS = {"pose": "standing", "background": "studio", "lighting": "soft"}


class AvatarFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Avatar

    user = factory.SubFactory(UserFactory)
    name = "Me"
    photo = factory.SubFactory(MediaFactory, owner=factory.SelfAttribute("..user"))
    framed_photo = factory.SubFactory(MediaFactory, owner=factory.SelfAttribute("..user"))
    is_self = True
    status = "ready"


class TryOnJobFactory(factory.django.DjangoModelFactory):
    """A finished job."""

    class Meta:
        model = TryOnJob

    user = factory.SubFactory(UserFactory)
    avatar = factory.SubFactory(AvatarFactory, user=factory.SelfAttribute("..user"))
    pose = "standing"
    background = "studio"
    lighting = "soft"
    seed = 0
    status = "done"
    stage = "done"
    result = factory.SubFactory(MediaFactory, owner=factory.SelfAttribute("..user"), is_ai_generated=True)
