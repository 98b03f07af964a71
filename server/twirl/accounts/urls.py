from django.urls import path

from twirl.accounts.views import auth, me

urlpatterns = [
    path("auth/code", auth.SignInCodeView.as_view()),
    path("auth/verify", auth.VerifyCodeView.as_view()),
    path("auth/sign-out", auth.SignOutView.as_view()),
    path("me", me.MeView.as_view()),
    path("profile-photos/<uuid:pk>", me.ProfilePhotoView.as_view()),
]
