from django.dispatch import Signal

# Arguments: product.
product_cutout_changed = Signal()
