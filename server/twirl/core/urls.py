from django.urls import path

from twirl.core import views

urlpatterns = [
    path("health", views.check_health),
    path("ready", views.check_readiness),
]
