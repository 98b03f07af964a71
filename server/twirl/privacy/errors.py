from rest_framework.exceptions import APIException


class ExportTooRecentError(APIException):
    status_code = 429
    default_code = "export_too_recent"
    default_detail = "Your copy is less than an hour old. You can ask for a new one later."
