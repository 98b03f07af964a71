from rest_framework.exceptions import APIException


class AlertNotApplicableError(APIException):
    status_code = 409
    default_code = "alert_not_applicable"
