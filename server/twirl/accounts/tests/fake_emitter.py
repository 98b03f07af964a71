from twirl.accounts.realtime import get_device_room


class FakeEmitter:
    """Records Socket.IO emissions instead of publishing them to Redis."""

    def __init__(self):
        self.emissions = []
        self.disconnected_socket_ids = []

    def emit(self, event_name, payload, to):
        self.emissions.append((event_name, payload, to))

    def disconnect(self, socket_id):
        self.disconnected_socket_ids.append(socket_id)

    def list_payloads(self, event_name, user):
        """Return the payloads of `event_name` that reached any of `user`'s signed-in devices."""
        user_rooms = {get_device_room(token.id) for token in user.device_tokens.all()}
        return [payload for name, payload, rooms in self.emissions if name == event_name and user_rooms & set(rooms)]
