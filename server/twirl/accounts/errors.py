from rest_framework.exceptions import APIException


class SignInError(APIException):
    status_code = 400


class WrongCodeError(SignInError):
    default_code = "wrong_code"

    def __init__(self, remaining_attempts: int) -> None:
        noun = "try" if remaining_attempts == 1 else "tries"
        super().__init__(f"That code isn't right. You have {remaining_attempts} {noun} left.")


class CodeExpiredError(SignInError):
    default_code = "code_expired"
    default_detail = "That code has expired. Ask for a new one."


class AttemptLimitError(SignInError):
    default_code = "too_many_attempts"
    default_detail = "Too many wrong codes. Ask for a new one."


class AccountInactiveError(SignInError):
    status_code = 403
    default_code = "account_inactive"
    default_detail = "This account has been closed or suspended."


class MailUnavailableError(APIException):
    status_code = 503
    default_code = "mail_unavailable"
    default_detail = "We couldn't send your code. Check the address and try again."


class SelfReferenceError(APIException):
    status_code = 409
    default_code = "own_account"
    default_detail = "That's your own account."
