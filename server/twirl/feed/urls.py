from django.urls import path

from twirl.feed import views

urlpatterns = [
    path("feed", views.FeedView.as_view()),
    path("looks/<uuid:pk>/not-interested", views.DismissalView.as_view()),
]
