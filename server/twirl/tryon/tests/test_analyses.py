from PIL import Image

from dev.sample_files import load_sample_array
from twirl.catalog.tests.factories import ProductFactory
from twirl.tryon.models import StoredAnalysis
from twirl.tryon.services.analyses import load_garment_analysis


def test_new_analysis_version_replaces_the_stored_analysis(db, monkeypatch):
    product = ProductFactory(cutout__image=Image.fromarray(load_sample_array("products/jumper_green.svg")))
    load_garment_analysis(product.cutout, "top", {})
    monkeypatch.setattr("vision.garment.analysis.ANALYSIS_VERSION", 999)

    load_garment_analysis(product.cutout, "top", {})

    assert [analysis.key for analysis in StoredAnalysis.objects.all()] == ["garment:999:top:{}"]
