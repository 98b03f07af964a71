from django.urls import path

from twirl.catalog import views

urlpatterns = [
    path("products", views.ProductListView.as_view()),
    path("products/<uuid:pk>", views.ProductDetailView.as_view()),
    path("products/<uuid:pk>/cutout", views.ProductCutoutView.as_view()),
    path("product-images/<uuid:pk>", views.ProductImageView.as_view()),
    path("drops", views.DropListView.as_view()),
    path("barcode/<str:code>", views.BarcodeView.as_view()),
]
