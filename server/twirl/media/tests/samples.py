"""Generators of the files that the tests upload."""

import io

import av
import numpy as np
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def encode_image(image=None, image_format="JPEG", **options):
    output = io.BytesIO()
    (image or Image.new("RGB", (64, 48), "teal")).save(output, image_format, **options)
    return output.getvalue()


def encode_video(*, seconds=1, size=(64, 48), frame_rate=5, metadata=None, rotation=0, with_audio=False):
    """Return a MOV whose stored frames are red in the left half and blue in the right half."""
    image = Image.new("RGB", size, "blue")
    image.paste("red", (0, 0, size[0] // 2, size[1]))
    output = io.BytesIO()
    with av.open(output, "w", "mov") as container:
        container.metadata.update(metadata or {})
        video = container.add_stream("mpeg4", frame_rate)
        video.codec_context.width, video.codec_context.height = size
        video.set_display_rotation(rotation)
        if with_audio:
            audio = container.add_stream("aac", 44_100, layout="mono")
            silence = av.AudioFrame.from_ndarray(np.zeros((1, 44_100 * seconds), np.float32), "fltp", "mono")
            silence.sample_rate = 44_100
            silence.pts = 0
            container.mux([*audio.encode(silence), *audio.encode()])
        for _ in range(seconds * frame_rate):
            container.mux(video.encode(av.VideoFrame.from_image(image)))
        container.mux(video.encode())
    return output.getvalue()


def upload_file(client, content, *, name="photo.jpg", **fields):
    return client.post("/media", {"file": SimpleUploadedFile(name, content), **fields}, format="multipart")
