"""The body of an avatar: its geometry, pose presets and image layers."""
