from django.dispatch import Signal

# Arguments: product.
product_cutout_changed = Signal()
# Arguments: store_id. Sent after a bulk write of a store's products and variants, which sends no post_save.
products_imported = Signal()
