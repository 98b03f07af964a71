"""Training of the shoe network."""
