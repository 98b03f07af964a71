from typing import Any

from rest_framework import serializers

from twirl.accounts.serializers import UserSummarySerializer
from twirl.catalog.serializers import ProductSummarySerializer, build_product_thumbnail_url
from twirl.folders.models import Folder, FolderItem, FolderItemSort, FolderMember, FolderRefType, FolderRole
from twirl.looks.serializers.cards import build_look_thumbnail_url
from twirl.media.responses import build_media_url


class FolderPreviewSerializer(serializers.ModelSerializer):
    thumbnail_url = serializers.SerializerMethodField()

    class Meta:
        model = FolderItem
        fields = ["id", "ref_type", "thumbnail_url"]

    def get_thumbnail_url(self, item: FolderItem) -> str | None:
        if item.look:
            return build_look_thumbnail_url(item.look.media_items.all()[0])
        if item.product:
            return build_product_thumbnail_url(item.product)
        if item.garment_image_id:
            return build_media_url(f"/folder-items/{item.id}/image", item.garment_image_id, thumbnail=True)
        return None


class SavedItemSerializer(serializers.ModelSerializer):
    class Meta:
        model = FolderItem
        fields = ["id", "folder_id"]


class VoteCountSerializer(SavedItemSerializer):
    up_votes = serializers.IntegerField()
    down_votes = serializers.IntegerField()

    class Meta:
        model = FolderItem
        fields = [*SavedItemSerializer.Meta.fields, "up_votes", "down_votes"]


class FolderItemSerializer(FolderPreviewSerializer, VoteCountSerializer):
    # Requires a queryset from list_item_cards.
    added_by = UserSummarySerializer(allow_null=True)
    product = ProductSummarySerializer(allow_null=True)
    my_vote = serializers.IntegerField(help_text="1, -1, or 0 without a vote.")
    comment_count = serializers.IntegerField()

    class Meta:
        model = FolderItem
        fields = [
            *VoteCountSerializer.Meta.fields,
            "ref_type",
            "ref_id",
            "title",
            "thumbnail_url",
            "product",
            "added_by",
            "my_vote",
            "comment_count",
            "created_at",
        ]


class FolderMemberSerializer(serializers.ModelSerializer):
    user = UserSummarySerializer()
    role = serializers.ChoiceField(FolderRole.choices)

    class Meta:
        model = FolderMember
        fields = ["user", "role"]


class FolderSerializer(serializers.ModelSerializer):
    # Requires prefetch_folder_cards.
    shared = serializers.SerializerMethodField()
    item_count = serializers.IntegerField(read_only=True)
    previews = FolderPreviewSerializer(many=True, read_only=True)
    members = FolderMemberSerializer(source="member_list", many=True, read_only=True)

    class Meta:
        model = Folder
        fields = ["id", "owner_id", "name", "shared", "invite_code", "item_count", "previews", "members"]
        read_only_fields = ["invite_code"]
        extra_kwargs = {"name": {"error_messages": {"blank": "Give the folder a name."}}}

    def get_shared(self, folder: Any) -> bool:
        return folder.invite_code is not None or len(folder.member_list) > 1


class FolderInviteSerializer(serializers.ModelSerializer):
    owner = UserSummarySerializer()
    member_count = serializers.IntegerField()
    is_member = serializers.BooleanField()

    class Meta:
        model = Folder
        fields = ["id", "name", "owner", "member_count", "is_member"]


class SavedItemQuerySerializer(serializers.Serializer):
    ref_id = serializers.UUIDField()


class FolderItemCreateSerializer(SavedItemQuerySerializer):
    ref_type = serializers.ChoiceField(FolderRefType.choices)


class FolderItemQuerySerializer(serializers.Serializer):
    sort = serializers.ChoiceField(FolderItemSort.choices, default=FolderItemSort.NEWEST.value)


class VoteSerializer(serializers.Serializer):
    value = serializers.IntegerField(min_value=-1, max_value=1, help_text="0 withdraws the vote.")
