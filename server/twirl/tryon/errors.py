from rest_framework.exceptions import APIException

from twirl.tryon.limits import MAX_AVATAR_COUNT, MAX_GARMENT_COUNT, MAX_JOBS_PER_DAY
from vision.errors import RejectionReason

ANALYSIS_FAILED_MESSAGE = "We couldn't check this photo. Please try again."
GARMENT_DELETED_MESSAGE = "This garment is no longer in your wardrobe."
RENDER_FAILED_MESSAGE = "We couldn't finish this try-on. It hasn't used any of today's try-ons."
TIMEOUT_MESSAGE = "This try-on took too long. It hasn't used any of today's try-ons."

REJECTION_MESSAGES: dict[str, str] = {
    RejectionReason.TOO_SMALL: "This photo is too small. Choose one that is at least 512 pixels tall.",
    RejectionReason.NO_PERSON: "We couldn't find anyone in this photo. Use a well-lit photo of one person standing.",
    RejectionReason.MULTIPLE_PEOPLE: "There's more than one person in this photo. Use a photo of just one.",
    RejectionReason.NOT_FULL_BODY: "We need the whole body. Step back so that head and feet are both in the photo.",
    RejectionReason.NOT_FACING_CAMERA: "Stand upright and face the camera, arms slightly away from your body.",
    RejectionReason.FACE_COVERED: "A phone or hand is in front of the face. Use your camera timer, or ask a friend.",
    RejectionReason.SEATED: "Sorry, try-on can't use seated photos yet. It only works with a standing photo.",
    RejectionReason.NO_GARMENT: "We couldn't find a garment. Lay it flat on a plain surface and retake the photo.",
    RejectionReason.GARMENT_NOT_FLAT: "Spread the garment out flat, front side up, and retake the photo from above.",
    RejectionReason.GARMENT_CROPPED: "Part of the garment is cut off. Retake the photo with all of it in view.",
    RejectionReason.SHOE_NOT_CLEAR: "We couldn't make out the shoe. Photograph one from the side, on a plain floor.",
    RejectionReason.FLAGGED_CONTENT: "This image can't be used for try-on.",
}


class AvatarLimitError(APIException):
    status_code = 409
    default_code = "avatar_limit"
    default_detail = f"You can keep up to {MAX_AVATAR_COUNT} avatars. Delete one to add another."


class PhotoConsentRequiredError(APIException):
    status_code = 409
    default_code = "photo_consent_required"
    default_detail = "Please agree to Twirl processing your photo before adding an avatar."


class AvatarNotReadyError(APIException):
    status_code = 409
    default_code = "avatar_not_ready"
    default_detail = "This avatar isn't ready for try-on. Choose another, or add a new photo."


class GarmentLimitError(APIException):
    status_code = 400
    default_code = "garment_limit"
    default_detail = f"You can try on up to {MAX_GARMENT_COUNT} garments at once."


class InvalidSelectionError(APIException):
    status_code = 400
    default_code = "invalid_selection"


class QuotaExceededError(APIException):
    status_code = 429
    default_code = "tryon_quota_exceeded"
    default_detail = f"You've used all {MAX_JOBS_PER_DAY} of today's try-ons. Come back tomorrow for more."
