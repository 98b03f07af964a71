"""Payloads hold only ids and counts. Each member refetches the content, through their own visibility filter."""

from rest_framework import serializers

from twirl.core.socket_events import register_socket_event
from twirl.folders.serializers import SavedItemSerializer, VoteCountSerializer


class FolderUpdateSerializer(serializers.Serializer):
    id = serializers.UUIDField()


FOLDER_VOTE = register_socket_event("folder:vote", VoteCountSerializer)
FOLDER_COMMENT = register_socket_event("folder:comment", SavedItemSerializer)
# The name, the invite link, the members or the set of items changed.
FOLDER_UPDATE = register_socket_event("folder:update", FolderUpdateSerializer)
