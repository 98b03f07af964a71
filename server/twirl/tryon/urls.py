from django.urls import path

from twirl.tryon.views import avatars, jobs

urlpatterns = [
    path("me/photo-consent", avatars.PhotoConsentView.as_view()),
    path("avatars", avatars.AvatarListView.as_view()),
    path("avatars/<uuid:pk>", avatars.AvatarDetailView.as_view()),
    path("avatars/<uuid:pk>/photo", avatars.AvatarPhotoView.as_view()),
    path("avatars/<uuid:pk>/framed-photo", avatars.AvatarFramedPhotoView.as_view()),
    path("tryon", jobs.JobListView.as_view()),
    path("tryon/quota", jobs.QuotaView.as_view()),
    path("tryon/<uuid:pk>", jobs.JobDetailView.as_view()),
    path("tryon/<uuid:pk>/result", jobs.JobResultView.as_view()),
    path("tryon/<uuid:pk>/upload", jobs.JobUploadView.as_view()),
]
