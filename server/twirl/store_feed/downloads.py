"""Download of image URLs that stores supply. No connection is ever made to a non-public address."""

import socket
from contextlib import suppress
from ipaddress import ip_address
from urllib.parse import urljoin, urlsplit

import urllib3

from twirl.media.images import MAX_IMAGE_BYTES

MAX_REDIRECT_COUNT = 3
TIMEOUT_SECONDS = 10


class DownloadError(Exception):
    pass


def is_public_address(address: str) -> bool:
    parsed_address = ip_address(address)
    # The reserved IPv6 ranges include those that embed an IPv4 address, such as NAT64's.
    return parsed_address.is_global and not parsed_address.is_multicast and not parsed_address.is_reserved


def check_image_url(url: str) -> None:
    """Reject a literal private address while the feed is validated. Host names are checked when they are resolved."""
    host = urlsplit(url).hostname or ""
    with suppress(ValueError):
        if host == "localhost" or not is_public_address(host):
            raise DownloadError(f"{host} is not a public address.")


def download_image(url: str) -> bytes:
    """Return at most MAX_IMAGE_BYTES + 1 bytes of `url`'s body, which lets the decoder refuse a larger one."""
    try:
        for _ in range(MAX_REDIRECT_COUNT + 1):
            with _open_url(url) as response:
                if location := response.get_redirect_location():
                    url = urljoin(url, location)
                elif response.status == 200:
                    return response.read(MAX_IMAGE_BYTES + 1)
                else:
                    raise DownloadError(f"The server answered with status {response.status}.")
    except (OSError, ValueError, urllib3.exceptions.HTTPError) as error:
        raise DownloadError(f"The download failed: {error}") from error
    raise DownloadError(f"The URL redirects more than {MAX_REDIRECT_COUNT} times.")


def resolve_host(host: str) -> list[str]:
    return [str(entry[4][0]) for entry in socket.getaddrinfo(host, None, flags=socket.AI_ADDRCONFIG)]


def _open_url(url: str) -> urllib3.BaseHTTPResponse:
    parts = urllib3.util.parse_url(url)
    host = urlsplit(url).hostname or ""
    addresses = resolve_host(host)
    if not all(map(is_public_address, addresses)):
        raise DownloadError(f"{host} is not a public address.")
    # The connection goes to the checked address, because a second lookup could give a different one.
    manager = urllib3.PoolManager(timeout=TIMEOUT_SECONDS, retries=False, server_hostname=host)
    pool = manager.connection_from_host(addresses[0], parts.port, parts.scheme)
    return pool.urlopen(
        "GET", parts.request_uri, headers={"Host": parts.netloc or host}, redirect=False, preload_content=False
    )
