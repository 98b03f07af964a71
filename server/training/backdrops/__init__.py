"""Path tracing of the images in vision/scene/backdrops."""
