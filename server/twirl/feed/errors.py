from rest_framework.exceptions import APIException


class FeedCursorExpiredError(APIException):
    status_code = 410
    default_code = "feed_cursor_expired"
    default_detail = "Your feed has moved on. Pull down to refresh it."
