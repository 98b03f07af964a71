from rest_framework.exceptions import APIException


class OwnContentError(APIException):
    status_code = 409
    default_code = "own_content"
    default_detail = "You can't report something of your own."
