"""Training of the garment network, which classifies and segments."""
