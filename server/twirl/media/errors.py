from rest_framework.exceptions import APIException


class StorageUnavailableError(APIException):
    status_code = 503
    default_code = "storage_unavailable"
    default_detail = "We can't reach your photos right now. Please try again in a moment."


class MediaTooLargeError(APIException):
    status_code = 413
    default_code = "media_too_large"


class UnreadableMediaError(APIException):
    status_code = 400
    default_code = "unreadable_media"


class UploadUnavailableError(APIException):
    status_code = 404
    default_code = "upload_unavailable"
    default_detail = "That upload is no longer available. Please add it again."
