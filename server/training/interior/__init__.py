"""Training of the interior model."""
