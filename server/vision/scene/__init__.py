"""Backdrops, lighting and shadows around the dressed figure."""
