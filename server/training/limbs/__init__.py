"""Trains vision/weights/limbs.npz, the shading of synthesised skin."""
