"""Analysis of a garment cut-out: its parts, landmarks and attributes."""
