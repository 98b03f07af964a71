from django.urls import path

from twirl.folders.views import comments, folders, items

urlpatterns = [
    path("folders", folders.FolderListView.as_view()),
    path("folders/<uuid:pk>", folders.FolderDetailView.as_view()),
    path("folders/<uuid:pk>/invite", folders.FolderInviteView.as_view()),
    path("folders/<uuid:pk>/members/<uuid:user_id>", folders.FolderMemberView.as_view()),
    path("folders/<uuid:pk>/items", items.FolderItemListView.as_view()),
    path("folder-items", items.SavedItemListView.as_view()),
    path("folder-items/<uuid:pk>", items.FolderItemDetailView.as_view()),
    path("folder-items/<uuid:pk>/image", items.FolderItemImageView.as_view()),
    path("folder-items/<uuid:pk>/vote", items.VoteView.as_view()),
    path("folder-items/<uuid:pk>/comments", comments.FolderCommentListView.as_view()),
    path("folder-items/<uuid:pk>/comments/<uuid:comment_id>", comments.FolderCommentDetailView.as_view()),
    path("invites/<slug:code>", folders.InviteView.as_view()),
]
