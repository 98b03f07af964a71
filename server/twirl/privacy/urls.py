from django.urls import path

from twirl.privacy import views

urlpatterns = [
    path("me/deletion", views.AccountDeletionView.as_view()),
    path("me/export", views.DataExportView.as_view()),
    path("me/export/<uuid:pk>/archive", views.DataExportArchiveView.as_view()),
    path("exports/<str:signed_id>", views.download_mailed_archive),
]
