from django.dispatch import Signal

# Arguments: follow. Sent for a new follow and for a new follow request.
follow_created = Signal()
# Arguments: follow. Sent when the followee approves a request.
follow_approved = Signal()
# Arguments: user, previous_handle.
handle_changed = Signal()
# Arguments: user, previous_styles.
styles_changed = Signal()
# Arguments: user. Sent when a profile photo has been added or replaced.
profile_photo_changed = Signal()
