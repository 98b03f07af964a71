"""Inspection, metadata removal and transcoding of uploaded videos."""

import io
from collections.abc import Iterator
from fractions import Fraction
from typing import IO

import av
from av.container import InputContainer
from PIL import Image

from twirl.media.errors import MediaTooLargeError, UnreadableMediaError

MAX_VIDEO_BYTES = 300 * 1024 * 1024
# A recording that a phone stops at 60 s is a few frames longer.
MAX_DURATION_SECONDS = 60.5
OUTPUT_SHORT_SIDE_PX = 720
OUTPUT_LONG_SIDE_PX = 1280
OUTPUT_FRAME_RATE = 30
# Playlist formats such as HLS would make FFmpeg open the files and URLs that the upload names.
ACCEPTED_FORMATS = "mov,mp4,m4a,3gp,3g2,mj2,matroska,webm"


def copy_without_metadata(file: IO[bytes], output: IO[bytes]) -> Image.Image:
    """Check the limits, copy the video and audio streams of `file` to `output`, and return the upright first frame."""
    if file.seek(0, io.SEEK_END) > MAX_VIDEO_BYTES:
        raise MediaTooLargeError("This video is over 300 MB. Choose a smaller one.")
    try:
        with _open_video(file) as source:
            _check_duration((source.duration or 0) / av.time_base)
            poster = _to_upright_image(next(source.decode(video=0)))
        with _open_video(file) as source:
            _copy_streams(source, output)
    except (av.FFmpegError, IndexError, StopIteration, ValueError) as error:
        raise UnreadableMediaError("We couldn't read this video. Choose an MP4 or MOV.") from error
    return poster


def transcode_to_h264(file: IO[bytes], output_path: str) -> None:
    """Write an upright 720p H.264 and AAC MP4. Moving its index to the front requires a path, not a stream."""
    with _open_video(file) as source, av.open(output_path, "w", "mp4", options={"movflags": "+faststart"}) as target:
        video = target.add_stream("h264", OUTPUT_FRAME_RATE, {"preset": "veryfast", "crf": "24"})
        video.codec_context.width, video.codec_context.height = _to_upright_image(next(source.decode(video=0))).size
        audio = target.add_stream("aac", 48_000) if source.streams.audio else None
        source.seek(0)

        last_frame_index = -1
        for frame in source.decode(*_select_streams(source)):
            if audio and isinstance(frame, av.AudioFrame):
                target.mux(audio.encode(frame))
            elif isinstance(frame, av.VideoFrame) and _get_output_frame_index(frame) > last_frame_index:
                last_frame_index = _get_output_frame_index(frame)
                upright_frame = av.VideoFrame.from_image(_to_upright_image(frame))
                upright_frame.pts = last_frame_index
                upright_frame.time_base = Fraction(1, OUTPUT_FRAME_RATE)
                target.mux(video.encode(upright_frame))

        target.mux(video.encode())
        if audio:
            target.mux(audio.encode())


def sample_frames(file: IO[bytes], interval_seconds: float) -> Iterator[Image.Image]:
    """Yield one upright frame per `interval_seconds`, starting with the first."""
    next_time = 0.0
    with _open_video(file) as source:
        for frame in source.decode(video=0):
            if (frame.time or 0) >= next_time:
                next_time += interval_seconds
                yield _to_upright_image(frame)


def _open_video(file: IO[bytes]) -> InputContainer:
    file.seek(0)
    return av.open(file, "r", container_options={"format_whitelist": ACCEPTED_FORMATS})


def _select_streams(source: InputContainer) -> tuple[av.stream.Stream, ...]:
    return (source.streams.video[0], *source.streams.audio[:1])


def _get_output_frame_index(frame: av.VideoFrame) -> int:
    return round((frame.time or 0) * OUTPUT_FRAME_RATE)


def _check_duration(duration_seconds: float) -> None:
    if duration_seconds > MAX_DURATION_SECONDS:
        raise MediaTooLargeError("This video is longer than 60 seconds. Trim it and try again.")


def _copy_streams(source: InputContainer, output: IO[bytes]) -> None:
    with av.open(output, "w", "matroska") as target:
        streams = _select_streams(source)
        copies = {stream.index: target.add_stream_from_template(stream, opaque=True) for stream in streams}
        for packet in source.demux(streams):
            if packet.pts is not None:
                # The header's duration can be absent or wrong.
                _check_duration(float(packet.pts * packet.time_base))
                packet.stream = copies[packet.stream_index]
                target.mux(packet)


def _to_upright_image(frame: av.VideoFrame) -> Image.Image:
    short_side, long_side = sorted([frame.width, frame.height])
    scale = min(1, OUTPUT_SHORT_SIDE_PX / short_side, OUTPUT_LONG_SIDE_PX / long_side)
    # H.264's 4:2:0 sampling requires even dimensions.
    width, height = (max(2, round(side * scale / 2) * 2) for side in [frame.width, frame.height])
    return frame.to_image(width=width, height=height).rotate(frame.rotation, expand=True)
