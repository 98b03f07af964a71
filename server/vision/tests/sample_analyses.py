"""Analyses of the sample artwork, computed once per test process."""

from functools import cache

from dev.sample_files import load_sample_array
from vision.avatar.analysis import analyze_avatar
from vision.garment.analysis import analyze_garment


@cache
def load_avatar(name):
    return analyze_avatar(load_sample_array(f"people/{name}.svg"))


@cache
def load_cutout(name):
    return load_sample_array(f"products/{name}.svg")


@cache
def load_garment(name, category):
    return analyze_garment(load_cutout(name), category)
