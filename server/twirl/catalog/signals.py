from django.dispatch import Signal

# Arguments: product_id. Sent when a product's cut-out, category or try-on overrides have changed.
product_tryon_input_changed = Signal()
# Sent after a bulk write of a store's products and variants, which sends no post_save.
# Arguments: store_id, changed_product_ids (the products whose own row was written).
products_imported = Signal()
