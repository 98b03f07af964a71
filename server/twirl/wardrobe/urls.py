from django.urls import path

from twirl.wardrobe.views import garments, outfits, plans

urlpatterns = [
    path("wardrobe", garments.GarmentListView.as_view()),
    path("wardrobe/<uuid:pk>", garments.GarmentDetailView.as_view()),
    path("wardrobe/<uuid:pk>/image", garments.GarmentImageView.as_view()),
    path("wardrobe/photos", garments.GarmentPhotoListView.as_view()),
    path("wardrobe/photos/<uuid:pk>", garments.GarmentPhotoDetailView.as_view()),
    path("wardrobe/photos/<uuid:pk>/cutout", garments.GarmentPhotoCutoutView.as_view()),
    path("users/<handle:handle>/wardrobe", garments.UserGarmentListView.as_view()),
    path("outfits", outfits.OutfitListView.as_view()),
    path("outfits/<uuid:pk>", outfits.OutfitDetailView.as_view()),
    path("outfits/<uuid:pk>/wear", outfits.OutfitWearView.as_view()),
    path("plans", plans.PlanListView.as_view()),
    path("plans/<uuid:pk>", plans.PlanDetailView.as_view()),
    path("plans/<uuid:pk>/packing", plans.PlanPackingView.as_view()),
]
