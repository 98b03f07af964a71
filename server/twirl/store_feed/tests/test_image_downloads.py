"""Name resolution is stubbed, and the only server is the test's own on loopback."""

import threading
from http.server import BaseHTTPRequestHandler, HTTPServer

import pytest

from dev.sample_files import SAMPLES_DIRECTORY, read_sample_bytes
from twirl.catalog.models import Product
from twirl.store_feed.downloads import DownloadError, check_image_url, download_image, is_public_address
from twirl.store_feed.tests.clients import PRODUCT, post_products

ADDRESS_BY_HOST = {"images.test": "127.0.0.1", "internal.test": "127.0.0.2"}


class ImageHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.requested_paths.append(self.path)
        if self.path.startswith("/redirect/"):
            self.send_response(302)
            self.send_header("Location", f"http://{self.path.split('/')[2]}:{self.server.server_port}/jacket.png")
        else:
            self.send_response(200 if self.path == "/jacket.png" else 404)
        self.end_headers()
        if self.path == "/jacket.png":
            self.wfile.write(read_sample_bytes(SAMPLES_DIRECTORY / "products" / "jacket_red.svg"))


@pytest.fixture
def image_server(monkeypatch):
    monkeypatch.setattr("twirl.store_feed.downloads.resolve_host", lambda host: [ADDRESS_BY_HOST[host]])
    with HTTPServer(("127.0.0.1", 0), ImageHandler) as server:
        server.requested_paths = []
        server.url = f"http://images.test:{server.server_port}"
        threading.Thread(target=server.serve_forever, args=[0.01]).start()
        yield server
        server.shutdown()


@pytest.fixture
def public_server(image_server, monkeypatch):
    """The image server, with its address treated as the only public one."""
    monkeypatch.setattr("twirl.store_feed.downloads.is_public_address", lambda address: address != "127.0.0.2")
    return image_server


def test_first_image_becomes_the_products_cutout(store_client, public_server):
    post_products(store_client, PRODUCT | {"imageUrls": [f"{public_server.url}/redirect/images.test"]})

    assert Product.objects.get().cutout.content_type == "image/webp"


def test_unchanged_url_is_not_downloaded_again(store_client, public_server):
    for _ in range(2):
        post_products(store_client, PRODUCT | {"imageUrls": [f"{public_server.url}/jacket.png"]})

    assert public_server.requested_paths == ["/jacket.png"]


def test_failed_download_is_reported_to_the_store(store_client, public_server):
    post_products(store_client, PRODUCT | {"imageUrls": [f"{public_server.url}/missing.png"]})

    image = store_client.get("/store/products").json()["results"][0]["images"][0]
    assert image["downloadError"] == "The server answered with status 404."


def test_host_that_resolves_to_a_private_address_gets_no_request(image_server):
    with pytest.raises(DownloadError, match="not a public address"):
        download_image(f"{image_server.url}/jacket.png")

    assert image_server.requested_paths == []


def test_redirect_to_a_private_address_is_refused(public_server):
    with pytest.raises(DownloadError, match=r"internal\.test is not a public address"):
        download_image(f"{public_server.url}/redirect/internal.test")


def test_literal_private_address_fails_validation():
    with pytest.raises(DownloadError, match="not a public address"):
        check_image_url("http://127.0.0.1/jacket.png")


@pytest.mark.parametrize(
    "address", ["10.0.0.1", "169.254.0.1", "100.64.0.1", "::1", "::ffff:10.0.0.1", "64:ff9b::a00:1"]
)
def test_address_is_classified_as_private(address):
    assert not is_public_address(address)
