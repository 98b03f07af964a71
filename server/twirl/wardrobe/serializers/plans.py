from rest_framework import serializers

from twirl.wardrobe.models import Plan


class PlanUpdateSerializer(serializers.ModelSerializer):
    class Meta:
        model = Plan
        fields = ["kind", "title", "start_date", "end_date"]


class PlanCreateSerializer(serializers.ModelSerializer):
    id = serializers.UUIDField()

    class Meta:
        model = Plan
        fields = ["id", *PlanUpdateSerializer.Meta.fields]


class PlanSerializer(serializers.ModelSerializer):
    class Meta:
        model = Plan
        fields = [*PlanCreateSerializer.Meta.fields, "packed_item_ids"]


class PackedItemSerializer(serializers.Serializer):
    item_id = serializers.UUIDField(help_text="A garment or product in one of the plan's outfits.")
    is_packed = serializers.BooleanField()
