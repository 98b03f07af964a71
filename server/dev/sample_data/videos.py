"""A short video made from a still image."""

import io
import math

import av
from PIL import Image

VIDEO_WIDTH_PX = 540
FRAME_RATE = 24
FRAME_COUNT = 4 * FRAME_RATE
# The fraction of each side that is cropped at the closest point. It is small so that tag pins stay on their garments.
MAX_INSET_RATIO = 0.04


def encode_zoom_video(image: Image.Image) -> io.BytesIO:
    """Return an MP4 that zooms into `image` and out again, so that it loops without a cut."""
    # H.264 requires even dimensions.
    width, height = VIDEO_WIDTH_PX, round(VIDEO_WIDTH_PX * image.height / image.width / 2) * 2
    source = image.convert("RGB").resize((width, height))
    output = io.BytesIO()
    with av.open(output, "w", "mp4") as container:
        stream = container.add_stream("h264", FRAME_RATE, {"preset": "ultrafast", "crf": "18"})
        stream.width, stream.height = source.size
        for frame_index in range(FRAME_COUNT):
            inset = MAX_INSET_RATIO * math.sin(math.pi * frame_index / FRAME_COUNT) ** 2
            box = (width * inset, height * inset, width * (1 - inset), height * (1 - inset))
            frame = source.resize(source.size, Image.Resampling.BICUBIC, box)
            container.mux(stream.encode(av.VideoFrame.from_image(frame)))
        container.mux(stream.encode())
    return output
