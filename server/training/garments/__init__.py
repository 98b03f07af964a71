"""Training of the garment segmenter and the garment classifier."""
