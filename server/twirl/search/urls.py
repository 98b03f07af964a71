from django.urls import path

from twirl.search import views

urlpatterns = [
    path("search", views.SearchView.as_view()),
    path("brands", views.BrandListView.as_view()),
]
