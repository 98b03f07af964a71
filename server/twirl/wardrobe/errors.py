from rest_framework.exceptions import APIException


class OutfitItemNotFoundError(APIException):
    status_code = 404
    default_code = "outfit_item_not_found"
    default_detail = "A piece in this outfit is no longer available."


class PlanNotFoundError(APIException):
    status_code = 404
    default_code = "plan_not_found"
    default_detail = "That plan has been deleted."
