from rest_framework.exceptions import APIException

MAX_ROW_COUNT = 100_000


class FeedTooLargeError(APIException):
    status_code = 413
    default_code = "feed_too_large"
    default_detail = f"A feed has at most {MAX_ROW_COUNT:,} rows. Send it in several parts."
