from django.urls import path

from config.urls import handler404, handler500
from config.urls import urlpatterns as production_urlpatterns
from dev.logins import DevLoginView

__all__ = ["handler404", "handler500", "urlpatterns"]

urlpatterns = [path("dev/login", DevLoginView.as_view()), *production_urlpatterns]
