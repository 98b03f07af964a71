from django.db.transaction import non_atomic_requests
from django.urls import path

from twirl.orders.views import cart, checkout, orders

urlpatterns = [
    path("cart", cart.CartView.as_view()),
    path("attributions", cart.AttributionView.as_view()),
    path("checkout/address", checkout.RememberedAddressView.as_view()),
    # These three call the payment service, and must hold no row lock while they wait for it.
    path("checkout", non_atomic_requests(checkout.StartCheckoutView.as_view())),
    path("checkout/<uuid:pk>/close", non_atomic_requests(checkout.CloseCheckoutView.as_view())),
    path("checkout/<uuid:pk>/return", non_atomic_requests(checkout.show_return_page)),
    path("webhooks/stripe", checkout.PaymentWebhookView.as_view()),
    path("orders", orders.OrderListView.as_view()),
    path("orders/<uuid:pk>", orders.OrderView.as_view()),
    path("orders/<uuid:pk>/cancel", orders.CancelOrderView.as_view()),
    path("orders/<uuid:pk>/return", orders.ReturnView.as_view()),
]
