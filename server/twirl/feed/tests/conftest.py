import pytest


@pytest.fixture(autouse=True)
def use_small_ranking_batches(monkeypatch):
    """Make a few looks enough to exercise candidate selection and the extension of a ranking."""
    monkeypatch.setattr("twirl.feed.pages.RANKING_BATCH_SIZE", 4)
