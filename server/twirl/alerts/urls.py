from django.urls import path

from twirl.alerts import views

urlpatterns = [path("alerts", views.AlertListView.as_view())]
