from uuid import UUID

from django.utils import timezone

from twirl.accounts.models import User
from twirl.looks.models import Look


def record_attribution(*, user: User, look: Look, product_id: UUID) -> None:
    """Record that `user` opened a product from `look`. One's own look and an untagged product earn nothing."""
    if look.author_id == user.id or not look.tags.filter(product_id=product_id).exists():
        return
    user.attributions.update_or_create(product_id=product_id, defaults={"look": look, "opened_at": timezone.now()})
