"""Image analysis and try-on rendering: arrays in, arrays out, no Django import."""
