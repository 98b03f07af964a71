from django.urls import path

from twirl.moderation import views

urlpatterns = [path("reports", views.ReportView.as_view())]
