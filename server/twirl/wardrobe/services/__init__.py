"""Writes to the wardrobe. Each is idempotent, because the app replays a mutation whose response it lost."""
