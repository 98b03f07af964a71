from django.conf import settings
from django.contrib import admin
from django.urls import include, path

admin.site.site_header = admin.site.site_title = "Twirl back office"

urlpatterns = [
    path("admin/", admin.site.urls),
    *(path("", include(f"{app}.urls")) for app in settings.TWIRL_APPS),
]

handler404 = "twirl.core.errors.handle_not_found"
handler500 = "twirl.core.errors.handle_server_error"
