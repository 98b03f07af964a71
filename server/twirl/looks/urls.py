from django.urls import path

from twirl.looks.views import comments, looks, media

urlpatterns = [
    path("looks", looks.LookCreateView.as_view()),
    path("looks/<uuid:pk>", looks.LookDetailView.as_view()),
    path("looks/<uuid:pk>/like", looks.LikeView.as_view()),
    path("looks/<uuid:pk>/preview", media.LookPreviewView.as_view()),
    path("looks/<uuid:pk>/comments", comments.LookCommentListView.as_view()),
    path("looks/<uuid:pk>/comments/<uuid:comment_id>", comments.LookCommentDetailView.as_view()),
    path("look-media/<uuid:pk>", media.LookMediaView.as_view()),
    path("users/<handle:handle>/looks", looks.UserLookListView.as_view()),
    path("users/<handle:handle>/look-count", looks.UserLookCountView.as_view()),
    path("hashtags", looks.HashtagListView.as_view()),
]
