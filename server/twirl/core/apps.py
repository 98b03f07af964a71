from django.apps import AppConfig
from django.utils.module_loading import autodiscover_modules


class CoreConfig(AppConfig):
    name = "twirl.core"

    def ready(self) -> None:
        # Connects the signal receivers in every app's receivers.py.
        autodiscover_modules("receivers")
