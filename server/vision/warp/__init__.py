"""Warping of garment parts onto a posed body."""
