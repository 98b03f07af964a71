from django.urls import path

from twirl.media import views

urlpatterns = [
    path("media", views.UploadView.as_view()),
    path("media/<uuid:pk>", views.UploadedFileView.as_view()),
]
