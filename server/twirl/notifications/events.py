from twirl.core.socket_events import register_socket_event
from twirl.notifications.serializers import NotificationSerializer

NOTIFICATION_NEW = register_socket_event("notification:new", NotificationSerializer)
PUSH_MESSAGE = register_socket_event("push:message", NotificationSerializer)
