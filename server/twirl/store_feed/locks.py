from uuid import UUID

from twirl.core.locks import acquire_transaction_lock


def lock_store_catalog(store_id: UUID) -> None:
    """Serialise a store's imports and image writes, which lock products and images in different orders."""
    acquire_transaction_lock(f"store-catalog:{store_id}")
