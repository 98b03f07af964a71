from django.dispatch import Signal

# Arguments: media. Sent when its status has become ready or failed.
video_processed = Signal()
