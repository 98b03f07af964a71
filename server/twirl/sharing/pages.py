"""The pages that a link shows where the app is not installed. They show public content only."""

from dataclasses import dataclass
from uuid import UUID

from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.text import Truncator
from django.views.decorators.http import require_safe

from twirl.accounts.models import User, Visibility
from twirl.catalog.selectors import list_available_products
from twirl.core.money import format_price
from twirl.looks.models import Look
from twirl.looks.selectors import filter_public_looks
from twirl.media.responses import build_media_url

MAX_DESCRIPTION_LENGTH = 200
CONTENT_SECURITY_POLICY = "default-src 'none'; img-src 'self'; style-src 'unsafe-inline'"


@dataclass(frozen=True)
class Preview:
    title: str
    description: str
    image_path: str | None = None
    is_cutout: bool = False


UNAVAILABLE_PREVIEW = Preview(
    "Open this in Twirl", "It's private or has been removed. If it was shared with you, you'll find it in the app."
)
INVITE_PREVIEW = Preview(
    "You're invited to a folder", "Join in Twirl to add looks and pieces, vote and comment together."
)


@require_safe
def show_look(request: HttpRequest, pk: UUID) -> HttpResponse:
    look = filter_public_looks(Look.objects.filter(id=pk)).select_related("author").first()
    if look is None:
        return _render_page(request, UNAVAILABLE_PREVIEW, status=404)
    description = Truncator(look.caption).chars(MAX_DESCRIPTION_LENGTH) or "Try this look on your own photo."
    return _render_page(request, Preview(f"Look by {look.author.handle}", description, _get_cover_path(look)))


@require_safe
def show_product(request: HttpRequest, pk: UUID) -> HttpResponse:
    product = list_available_products().filter(id=pk).first()
    if product is None:
        return _render_page(request, UNAVAILABLE_PREVIEW, status=404)
    description = f"{product.brand} · {format_price(product.price_minor)}"
    image_path = build_media_url(f"/products/{pk}/cutout", product.cutout_id) if product.cutout_id else None
    return _render_page(request, Preview(product.title, description, image_path, is_cutout=True))


@require_safe
def show_profile(request: HttpRequest, handle: str) -> HttpResponse:
    user = User.objects.filter(handle=handle, is_active=True, profile_visibility=Visibility.PUBLIC).first()
    if user is None:
        return _render_page(request, UNAVAILABLE_PREVIEW, status=404)
    title = f"{user.display_name} (@{handle})" if user.display_name else f"@{handle}"
    latest_look = filter_public_looks(user.looks.order_by("-created_at")).first()
    image_path = _get_cover_path(latest_look) if latest_look else None
    return _render_page(request, Preview(title, user.bio or "See their looks on Twirl.", image_path))


@require_safe
def show_invite(request: HttpRequest, code: str) -> HttpResponse:
    """A folder is not public, so the page is the same for every `code`."""
    return _render_page(request, INVITE_PREVIEW)


def _get_cover_path(look: Look) -> str:
    return f"/looks/{look.id}/preview?size=list"


def _render_page(request: HttpRequest, preview: Preview, status: int = 200) -> HttpResponse:
    context = {
        "preview": preview,
        "page_url": request.build_absolute_uri(request.path),
        "image_url": preview.image_path and request.build_absolute_uri(preview.image_path),
        "app_url": f"twirl://{request.path.removeprefix('/share/')}",
    }
    response = render(request, "sharing/preview.html", context, status=status)
    response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    # A change of visibility must take effect at once.
    response["Cache-Control"] = "no-store"
    return response
