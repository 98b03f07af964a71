"""Training of the garment landmark model."""
