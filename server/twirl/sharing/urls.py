from django.urls import path

from twirl.sharing import associations, pages

urlpatterns = [
    path("share/looks/<uuid:pk>", pages.show_look),
    path("share/products/<uuid:pk>", pages.show_product),
    path("share/users/<handle:handle>", pages.show_profile),
    path("share/invites/<slug:code>", pages.show_invite),
    path(".well-known/apple-app-site-association", associations.get_apple_association),
    path(".well-known/assetlinks.json", associations.get_android_association),
]
