from django.urls import path, register_converter

from twirl.accounts.converters import HandleConverter
from twirl.accounts.views import auth, blocks, me, profiles

register_converter(HandleConverter, "handle")

urlpatterns = [
    path("auth/code", auth.SignInCodeView.as_view()),
    path("auth/verify", auth.VerifyCodeView.as_view()),
    path("auth/sign-out", auth.SignOutView.as_view()),
    path("me", me.MeView.as_view()),
    path("me/blocks", blocks.BlockListView.as_view()),
    path("me/blocks/<handle:handle>", blocks.BlockView.as_view()),
    path("me/follow-requests", profiles.FollowRequestListView.as_view()),
    path("me/followers/<handle:handle>", profiles.FollowerView.as_view()),
    path("profile-photos/<uuid:pk>", me.ProfilePhotoView.as_view()),
    path("users/<handle:handle>", profiles.ProfileView.as_view()),
    path("users/<handle:handle>/follow", profiles.FollowView.as_view()),
    path("users/<handle:handle>/followers", profiles.FollowerListView.as_view()),
    path("users/<handle:handle>/following", profiles.FolloweeListView.as_view()),
]
