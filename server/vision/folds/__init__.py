"""The generative model of fabric folds."""
