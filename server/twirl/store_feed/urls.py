from django.urls import path

from twirl.store_feed.views import orders, products

urlpatterns = [
    path("store/products", products.ProductFeedView.as_view()),
    path("store/products/csv", products.CsvFeedView.as_view()),
    path("store/orders", orders.OrderListView.as_view()),
    path("store/orders/<uuid:pk>", orders.OrderDetailView.as_view()),
    path("store/orders/<uuid:pk>/tracking", orders.TrackingEventView.as_view()),
    path("store/orders/<uuid:pk>/cancel", orders.CancellationView.as_view()),
    path("store/orders/<uuid:pk>/return/confirm", orders.ReturnConfirmationView.as_view()),
    path("store/orders/<uuid:pk>/return/reject", orders.ReturnRejectionView.as_view()),
]
