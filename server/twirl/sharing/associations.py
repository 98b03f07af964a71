"""The files from which iOS and Android learn that links under /share/ belong to the app."""

from django.conf import settings
from django.http import HttpRequest, JsonResponse
from django.views.decorators.http import require_safe

ANDROID_PACKAGE_NAME = "app.twirl.mobile"


@require_safe
def get_apple_association(request: HttpRequest) -> JsonResponse:
    details = [{"appIDs": settings.IOS_APP_IDS, "components": [{"/": "/share/*"}]}]
    return JsonResponse({"applinks": {"details": details}})


@require_safe
def get_android_association(request: HttpRequest) -> JsonResponse:
    target = {
        "namespace": "android_app",
        "package_name": ANDROID_PACKAGE_NAME,
        "sha256_cert_fingerprints": settings.ANDROID_CERTIFICATE_FINGERPRINTS,
    }
    return JsonResponse([{"relation": ["delegate_permission/common.handle_all_urls"], "target": target}], safe=False)
