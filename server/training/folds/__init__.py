"""Training of the fold model."""
