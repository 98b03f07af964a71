from twirl.core.socket_events import register_socket_event
from twirl.tryon.serializers.jobs import TryOnJobSerializer

TRYON_UPDATE = register_socket_event("tryon:update", TryOnJobSerializer)
