from django.db.models import QuerySet
from django.shortcuts import get_object_or_404
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import generics
from rest_framework.response import Response
from rest_framework.views import APIView

from twirl.accounts.authentication import UserRequest
from twirl.accounts.models import User
from twirl.accounts.profiles import get_profile, list_followees, list_followers
from twirl.accounts.selectors import get_reachable_user
from twirl.accounts.serializers import ProfileSerializer, UserListItemSerializer
from twirl.accounts.services.follows import approve_follow, follow_user


class ProfileView(APIView):
    @extend_schema(operation_id="getProfile", responses=ProfileSerializer)
    def get(self, request: UserRequest, handle: str) -> Response:
        return Response(ProfileSerializer(get_profile(request.user, handle)).data)


class FollowView(APIView):
    @extend_schema(operation_id="followUser", request=None, responses=ProfileSerializer)
    def put(self, request: UserRequest, handle: str) -> Response:
        follow_user(follower=request.user, followee=get_reachable_user(request.user, handle))
        return Response(ProfileSerializer(get_profile(request.user, handle)).data)

    @extend_schema(operation_id="unfollowUser", responses={200: ProfileSerializer})
    def delete(self, request: UserRequest, handle: str) -> Response:
        request.user.outgoing_follows.filter(followee=get_reachable_user(request.user, handle)).delete()
        return Response(ProfileSerializer(get_profile(request.user, handle)).data)


class UserListView(generics.ListAPIView):
    request: UserRequest
    queryset = User.objects.none()
    serializer_class = UserListItemSerializer


@extend_schema_view(get=extend_schema(operation_id="listFollowers"))
class FollowerListView(UserListView):
    def get_queryset(self) -> QuerySet[User]:
        viewer = self.request.user
        return list_followers(viewer, get_profile(viewer, self.kwargs["handle"], require_access=True))


@extend_schema_view(get=extend_schema(operation_id="listFollowing"))
class FolloweeListView(UserListView):
    def get_queryset(self) -> QuerySet[User]:
        viewer = self.request.user
        return list_followees(viewer, get_profile(viewer, self.kwargs["handle"], require_access=True))


@extend_schema_view(get=extend_schema(operation_id="listFollowRequests"))
class FollowRequestListView(UserListView):
    def get_queryset(self) -> QuerySet[User]:
        return list_followers(self.request.user, self.request.user, is_approved=False)


class FollowerView(APIView):
    @extend_schema(operation_id="approveFollower", request=None, responses={204: None})
    def put(self, request: UserRequest, handle: str) -> Response:
        approve_follow(follow=get_object_or_404(request.user.incoming_follows, follower__handle=handle))
        return Response(status=204)

    @extend_schema(operation_id="removeFollower", responses={204: None})
    def delete(self, request: UserRequest, handle: str) -> Response:
        """Remove a follower, or decline a follow request."""
        request.user.incoming_follows.filter(follower__handle=handle).delete()
        return Response(status=204)
