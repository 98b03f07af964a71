from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import ValidationError

from twirl.accounts.models import User
from twirl.wardrobe.errors import OutfitItemNotFoundError
from twirl.wardrobe.models import OutfitItem, Plan
from twirl.wardrobe.services.idempotency import create_once, lock_wardrobe

MAX_PLAN_DAY_COUNT = 90


@transaction.atomic
def create_plan(*, user: User, id: UUID, **fields: Any) -> Plan:
    plan = Plan(id=id, user=user, **fields)
    _validate_date_range(plan)
    lock_wardrobe(user.id)
    return create_once(user.plans.all(), id, lambda: plan.save(force_insert=True))


@transaction.atomic
def update_plan(*, user: User, plan_id: UUID, **changes: Any) -> Plan:
    plan = _lock_plan(user, plan_id)
    for field_name, value in changes.items():
        setattr(plan, field_name, value)
    _validate_date_range(plan)
    plan.save()
    return plan


@transaction.atomic
def delete_plan(*, user: User, plan_id: UUID) -> None:
    """Delete the plan. Its outfits keep their dates."""
    _lock_plan(user, plan_id).delete()


@transaction.atomic
def set_item_packed(*, user: User, plan_id: UUID, item_id: UUID, is_packed: bool) -> Plan:
    """Tick or untick `item_id`, a garment or product in one of the plan's outfits."""
    plan = _lock_plan(user, plan_id)
    plan.packed_item_ids = [packed_id for packed_id in plan.packed_item_ids if packed_id != item_id]
    if is_packed:
        if not OutfitItem.objects.filter(Q(garment_id=item_id) | Q(product_id=item_id), outfit__plan=plan).exists():
            raise OutfitItemNotFoundError("That piece is no longer in this plan.")
        plan.packed_item_ids.append(item_id)
    plan.save(update_fields=["packed_item_ids"])
    return plan


def _lock_plan(user: User, plan_id: UUID) -> Plan:
    lock_wardrobe(user.id)
    return get_object_or_404(user.plans, id=plan_id)


def _validate_date_range(plan: Plan) -> None:
    day_count = (plan.end_date - plan.start_date).days + 1
    if day_count < 1:
        raise ValidationError({"end_date": "The last day can't be before the first."})
    if day_count > MAX_PLAN_DAY_COUNT:
        raise ValidationError({"end_date": f"A plan can last up to {MAX_PLAN_DAY_COUNT} days."})
