"""Scripts that produce the files in vision/weights and vision/scene/backdrops."""
