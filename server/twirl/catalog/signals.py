from django.dispatch import Signal

# Arguments: product.
product_cutout_changed = Signal()
# Sent after a bulk write of a store's products and variants, which sends no post_save.
# Arguments: store_id, changed_product_ids (the products whose own row was written).
products_imported = Signal()
