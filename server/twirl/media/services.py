import io
from typing import IO
from uuid import UUID

from PIL import Image

from twirl.media.errors import UploadUnavailableError
from twirl.media.files import copy_file, read_file, save_file
from twirl.media.images import AI_COMPOSITE_XMP, decode_image, encode_full_size, encode_list_size
from twirl.media.models import Media, MediaKind


def store_image(
    image: Image.Image, *, owner_id: UUID | None, is_ai_generated: bool = False, is_attached: bool = True
) -> Media:
    """Store an RGB or RGBA `image` in full and list sizes."""
    xmp = AI_COMPOSITE_XMP if is_ai_generated else b""
    data, content_type = encode_full_size(image, xmp)
    return Media.objects.create(
        owner_id=owner_id,
        kind=MediaKind.PHOTO,
        content_type=content_type,
        file_name=save_file(io.BytesIO(data), owner_id=owner_id),
        thumbnail_name=save_file(io.BytesIO(encode_list_size(image, xmp)), owner_id=owner_id),
        byte_count=len(data),
        width=image.width,
        height=image.height,
        is_ai_generated=is_ai_generated,
        is_attached=is_attached,
    )


def store_data(content: IO[bytes], *, owner_id: UUID | None, content_type: str = "application/octet-stream") -> Media:
    byte_count = content.seek(0, io.SEEK_END)
    content.seek(0)
    return Media.objects.create(
        owner_id=owner_id,
        kind=MediaKind.DATA,
        content_type=content_type,
        file_name=save_file(content, owner_id=owner_id),
        byte_count=byte_count,
    )


def upload_photo(file: IO[bytes], *, owner_id: UUID) -> Media:
    return store_image(decode_image(file), owner_id=owner_id, is_attached=False)


def claim_upload(media_id: UUID, *, owner_id: UUID, kind: str = MediaKind.PHOTO) -> Media:
    """Return the user's upload for one object to keep. A second claim fails, so no two objects share a file."""
    uploads = Media.objects.filter(id=media_id, owner_id=owner_id, kind=kind)
    if not uploads.filter(is_attached=False).update(is_attached=True):
        raise UploadUnavailableError
    return uploads.get()


def copy_media(media: Media, *, owner_id: UUID | None, is_attached: bool = True) -> Media:
    return Media.objects.create(
        owner_id=owner_id,
        kind=media.kind,
        content_type=media.content_type,
        file_name=copy_file(media.file_name, owner_id=owner_id),
        thumbnail_name=media.thumbnail_name and copy_file(media.thumbnail_name, owner_id=owner_id),
        byte_count=media.byte_count,
        width=media.width,
        height=media.height,
        is_ai_generated=media.is_ai_generated,
        is_attached=is_attached,
    )


def load_image(media: Media) -> Image.Image:
    """Return a photo at full size, or a video's poster."""
    file_name = media.thumbnail_name if media.kind == MediaKind.VIDEO else media.file_name
    return Image.open(io.BytesIO(read_file(file_name)))
