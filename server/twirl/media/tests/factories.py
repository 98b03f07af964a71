import factory
from PIL import Image

from twirl.media.services import store_image


class MediaFactory(factory.Factory):
    """A stored photo."""

    class Meta:
        model = store_image

    class Params:
        owner = None

    image = factory.LazyFunction(lambda: Image.new("RGB", (24, 32), "teal"))
    owner_id = factory.LazyAttribute(lambda media: media.owner and media.owner.id)


class UploadFactory(MediaFactory):
    """A photo as POST /media leaves it, which no object has claimed."""

    is_attached = False
