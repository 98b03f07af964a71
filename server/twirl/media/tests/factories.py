import factory
from PIL import Image

from twirl.media.models import Media
from twirl.media.services import store_image


class MediaFactory(factory.Factory):
    """A stored photo."""

    class Meta:
        model = Media

    owner = None
    image = factory.LazyFunction(lambda: Image.new("RGB", (24, 32), "teal"))

    @classmethod
    def _create(cls, model_class, *, image, owner, **options):
        return store_image(image, owner_id=owner and owner.id, **options)


class UploadFactory(MediaFactory):
    """A photo as POST /media leaves it, which no object has claimed."""

    is_attached = False
