from rest_framework.exceptions import APIException

from twirl.folders.models import MAX_FOLDERS_PER_USER, MAX_ITEMS_PER_FOLDER, MAX_MEMBERS_PER_FOLDER


class OwnerRequiredError(APIException):
    status_code = 403
    default_code = "owner_required"
    default_detail = "Only the folder's owner can do that."


class FolderConflictError(APIException):
    status_code = 409


class FolderLimitError(FolderConflictError):
    default_code = "folder_limit"
    default_detail = f"You can have up to {MAX_FOLDERS_PER_USER} folders. Delete or leave one first."


class MemberLimitError(FolderConflictError):
    default_code = "member_limit"
    default_detail = f"This folder is full. It can have up to {MAX_MEMBERS_PER_FOLDER} members."


class ItemLimitError(FolderConflictError):
    default_code = "item_limit"
    default_detail = f"A folder holds up to {MAX_ITEMS_PER_FOLDER} items. Remove one or start a new folder."


class GarmentNotShareableError(FolderConflictError):
    default_code = "garment_not_shareable"
    default_detail = "This piece's photo can't be shared yet. Try again in a moment, or retake it."
