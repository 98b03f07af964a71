"""Exceptions that vision raises to its callers."""

from enum import StrEnum, auto


class RejectionReason(StrEnum):
    TOO_SMALL = auto()
    NO_PERSON = auto()
    MULTIPLE_PEOPLE = auto()
    NOT_FULL_BODY = auto()
    NOT_FACING_CAMERA = auto()
    FACE_COVERED = auto()
    SEATED = auto()
    NO_GARMENT = auto()
    GARMENT_NOT_FLAT = auto()
    GARMENT_CROPPED = auto()
    SHOE_NOT_CLEAR = auto()
    FLAGGED_CONTENT = auto()


class UnusablePhotoError(ValueError):
    """The photo cannot be analysed. `reason` selects the message that the user sees."""

    def __init__(self, reason: RejectionReason, detail: str) -> None:
        super().__init__(detail)
        self.reason = reason


class RenderCheckError(RuntimeError):
    """A render failed its coverage, face or finite-value check."""
