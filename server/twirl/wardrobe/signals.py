from django.dispatch import Signal

# Arguments: garment_id. Sent for a garment that its owner has added, and when its image or category has changed.
garment_tryon_input_changed = Signal()
