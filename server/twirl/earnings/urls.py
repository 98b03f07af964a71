from django.urls import path

from twirl.earnings import views

urlpatterns = [
    path("earnings", views.BalanceView.as_view()),
    path("earnings/commissions", views.CommissionListView.as_view()),
    path("earnings/withdrawals", views.WithdrawalListView.as_view()),
]
