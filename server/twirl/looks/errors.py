from rest_framework.exceptions import APIException


class ProductUnavailableError(APIException):
    status_code = 404
    default_code = "product_unavailable"
    default_detail = "A tagged item is no longer in the shop. Remove its tag and try again."
