"""Training of the person parser."""
