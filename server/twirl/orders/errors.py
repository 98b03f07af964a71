from rest_framework.exceptions import APIException


class ConflictError(APIException):
    status_code = 409


class CartFullError(ConflictError):
    default_code = "cart_full"
    default_detail = "Your cart is full. Check out or remove something first."


class CartEmptyError(ConflictError):
    default_code = "cart_empty"
    default_detail = "Your cart is empty."


class ProductUnavailableError(ConflictError):
    default_code = "product_unavailable"
    default_detail = "That item is no longer available."


class SizeSoldOutError(ConflictError):
    default_code = "size_sold_out"
    default_detail = "Size sold out"


class InsufficientStockError(ConflictError):
    default_code = "insufficient_stock"


class DropNotStartedError(ConflictError):
    default_code = "drop_not_started"


class DropLimitError(ConflictError):
    default_code = "drop_limit"


class PriceChangedError(ConflictError):
    default_code = "price_changed"


class TotalOutOfRangeError(ConflictError):
    default_code = "total_out_of_range"


class CheckoutInProgressError(ConflictError):
    default_code = "checkout_in_progress"
    default_detail = "You've just started another payment for this cart."


class InvalidTransitionError(ConflictError):
    default_code = "invalid_order_status"
    default_detail = "That's not possible at this stage of the order."


class ReturnWindowClosedError(ConflictError):
    default_code = "return_window_closed"
    default_detail = "The return window for this order has closed."


class NothingToReturnError(ConflictError):
    default_code = "nothing_to_return"
    default_detail = "You don't have that many left to return."


class PaymentServiceError(APIException):
    status_code = 503
    default_code = "payment_unavailable"
    default_detail = "We couldn't reach the payment service. Please try again in a moment."


class InvalidWebhookError(APIException):
    status_code = 400
    default_code = "invalid_signature"
    default_detail = "The Stripe-Signature header does not match the request body."
