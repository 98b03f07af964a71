from django.db import models
from django.dispatch import Signal


class InteractionKind(models.TextChoices):
    LIKE = "like"
    SAVE = "save"
    TRY_ON = "try_on"
    PURCHASE = "purchase"
    NOT_INTERESTED = "not_interested"


# Arguments: look, user, kind (an InteractionKind).
interaction_recorded = Signal()
