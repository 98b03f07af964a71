"""Training of the mannequin model."""
