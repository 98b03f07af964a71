"""Post-processing hooks for drf-spectacular."""

from enum import StrEnum
from typing import Any

from django.db.models import TextChoices
from django.utils.module_loading import autodiscover_modules
from drf_spectacular.generators import SchemaGenerator
from drf_spectacular.openapi import AutoSchema
from drf_spectacular.plumbing import ResolvedComponent
from drf_spectacular.settings import spectacular_settings
from rest_framework.views import APIView

from twirl.core.models import build_choices
from twirl.core.socket_events import SOCKET_EVENTS

Schema = dict[str, Any]

VISION_ENUM_MODULES = {"vision.errors", "vision.labels", "vision.presets"}

ERROR_BODY_SCHEMA = {
    "type": "object",
    "properties": {
        "code": {"type": "string", "description": "Stable identifier for programs."},
        "message": {"type": "string", "description": "Text for the user."},
        "fields": {
            "type": "object",
            "additionalProperties": {"type": "string"},
            "description": "Message per invalid field, by dotted path.",
        },
    },
    "required": ["code", "message"],
}


def add_socket_events(result: Schema, generator: SchemaGenerator, **kwargs: Any) -> Schema:
    """Add the `SocketEvents` component, which maps each event name to its payload."""
    autodiscover_modules("events")
    inspector = AutoSchema()
    inspector.registry = generator.registry
    inspector.method = "GET"
    inspector.view = APIView(request=None)
    properties = {
        event.name: inspector.resolve_serializer(event.serializer_class(), "response").ref
        for event in sorted(SOCKET_EVENTS, key=lambda event: event.name)
    }
    schema = {"type": "object", "properties": properties}
    generator.registry.register(ResolvedComponent("SocketEvents", ResolvedComponent.SCHEMA, schema, "SocketEvents"))
    result["components"] = generator.registry.build({})
    return result


def name_enums_by_class(result: Schema, **kwargs: Any) -> Schema:
    """Name each enum component after its Python class. The default is the field name, which many models share."""
    overrides = spectacular_settings.ENUM_NAME_OVERRIDES
    for choices_class in TextChoices.__subclasses__():
        if choices_class.__module__.startswith("twirl."):
            overrides[choices_class.__name__] = choices_class.choices
    for enum_class in StrEnum.__subclasses__():
        if enum_class.__module__ in VISION_ENUM_MODULES:
            overrides[enum_class.__name__] = build_choices(enum_class)
    return result


def require_response_fields(result: Schema, **kwargs: Any) -> Schema:
    """Mark every response property as required: DRF also outputs the fields that are optional on input."""
    for name, component in result["components"]["schemas"].items():
        if component.get("properties") and not name.endswith("Request"):
            component["required"] = sorted(component["properties"])
    return result


def add_error_responses(result: Schema, **kwargs: Any) -> Schema:
    result["components"]["schemas"]["ErrorBody"] = ERROR_BODY_SCHEMA
    content = {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorBody"}}}
    result["components"]["responses"] = {"Error": {"description": "The request failed.", "content": content}}
    for path_item in result["paths"].values():
        for operation in path_item.values():
            operation["responses"]["default"] = {"$ref": "#/components/responses/Error"}
    return result
