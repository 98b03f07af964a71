"""Layering, shading and checking of a try-on image."""
