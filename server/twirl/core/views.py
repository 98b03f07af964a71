from django.core.cache import cache
from django.db import OperationalError, connection, transaction
from django.http import HttpRequest, JsonResponse
from redis import RedisError
from rest_framework.views import APIView


class PublicAPIView(APIView):
    # An expired token in the request must not turn a public response into a 401.
    authentication_classes = []
    permission_classes = []


@transaction.non_atomic_requests
def check_health(request: HttpRequest) -> JsonResponse:
    """Liveness: the process answers, whatever the state of PostgreSQL and Redis."""
    return JsonResponse({"status": "ok"})


@transaction.non_atomic_requests
def check_readiness(request: HttpRequest) -> JsonResponse:
    """Readiness: PostgreSQL and Redis answer."""
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
        cache.get("readiness")
    except (OperationalError, RedisError):
        return JsonResponse({"status": "unavailable"}, status=503)
    return JsonResponse({"status": "ok"})
