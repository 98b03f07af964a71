"""Trains vision/weights/limbs.npz, the shading of synthesised skin, and feet.npz, the mean feet."""
