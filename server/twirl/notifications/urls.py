from django.urls import path

from twirl.notifications import views

urlpatterns = [
    path("notifications", views.NotificationListView.as_view()),
    path("notifications/unread-count", views.UnreadCountView.as_view()),
    path("notifications/read", views.MarkReadView.as_view()),
    path("notifications/push-token", views.PushTokenView.as_view()),
]
