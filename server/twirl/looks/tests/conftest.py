import pytest


@pytest.fixture(autouse=True)
def set_explicit_scores(monkeypatch):
    """Replace the content classifier. It returns the given scores in order, then 0."""
    scores = []
    monkeypatch.setattr("vision.content_check.compute_explicit_score", lambda image: scores.pop(0) if scores else 0)
    return scores.extend
