import random
from pathlib import Path

from PIL import Image, ImageOps
from stdnum import ean

from dev.sample_data.manifests import ManifestRow, load_sample_image, read_manifest
from twirl.catalog.barcodes import GTIN_LENGTH
from twirl.catalog.images import store_product_image
from twirl.catalog.models import Gender, Product, ProductImage, Store, Variant
from vision.labels import Category, Colour, Season

RETURN_ADDRESS_BY_STORE = {
    "Maison Vale": "Maison Vale Returns\nRua do Almada 210\n4050-032 Porto\nPortugal",
    "Norda": "Norda Returns\nHornsgatan 54\n118 21 Stockholm\nSweden",
    "Solenne": "Solenne Retours\n18 rue Mercière\n69002 Lyon\nFrance",
    "Courtside": "Courtside Returns\nWeserstraße 40\n12045 Berlin\nGermany",
}
FEATURED_GENDERS = {Gender.WOMEN, Gender.UNISEX}
FEATURED_CATEGORIES = {Category.DRESS, Category.OUTERWEAR, Category.TOP}
CLOTHING_SIZES = ["XS", "S", "M", "L", "XL"]
SIZES_BY_CATEGORY: dict[str, list[str]] = {
    Category.SHOES: ["37", "38", "39", "40", "41", "42", "43"],
    Category.BAG: ["One size"],
    Category.ACCESSORY: ["One size"],
}
COLOUR_BY_SHADE = {
    **{colour.value: colour for colour in Colour},
    "burgundy": Colour.RED,
    "camel": Colour.BROWN,
    "cream": Colour.BEIGE,
    "gold": Colour.YELLOW,
    "olive": Colour.GREEN,
    "tan": Colour.BROWN,
}
CLOSE_UP_SIZE = (640, 640)
CLOSE_UP_BLEED_RATIO = 0.1
CLOSE_UP_BACKDROP_COLOUR = "#E4DCCB"


def load_catalog(directory: Path) -> None:
    stores = [
        Store.objects.create(name=name, verified=True, return_address=address)
        for name, address in RETURN_ADDRESS_BY_STORE.items()
    ]
    store_by_name = {store.name: store for store in stores}
    rows = read_manifest(directory / "products" / "manifest.csv")
    # A manifest is grouped by category, and the shop lists the newest product first.
    random.Random(0).shuffle(rows)
    rows.sort(key=is_featured)
    for index, row in enumerate(rows):
        store = store_by_name.get(row.get("brand", ""), stores[index % len(stores)])
        product = create_product(row, store, index)
        add_product_images(product, load_sample_image(directory / "products" / row["file"]))


def add_product_images(product: Product, image: Image.Image) -> None:
    product_image = ProductImage(product=product, index=0)
    store_product_image(product_image=product_image, image=image)
    if image.mode == "RGBA":
        # Transparent artwork equals its cut-out, so a close-up replaces it. Only index 0 updates the cut-out.
        product_image.index = 1
        store_product_image(product_image=product_image, image=crop_close_up(image))


def crop_close_up(artwork: Image.Image) -> Image.Image:
    close_up = ImageOps.fit(artwork, CLOSE_UP_SIZE, bleed=CLOSE_UP_BLEED_RATIO, centering=(0.5, 0))
    backdrop = Image.new("RGBA", CLOSE_UP_SIZE, CLOSE_UP_BACKDROP_COLOUR)
    return Image.alpha_composite(backdrop, close_up).convert("RGB")


def is_featured(row: ManifestRow) -> bool:
    """Whether the product belongs on the shop's first pages."""
    return row["gender"] in FEATURED_GENDERS and row["category"] in FEATURED_CATEGORIES


def create_product(row: ManifestRow, store: Store, index: int) -> Product:
    """Create a product whose SKU is its file's stem. Values that the manifest lacks are drawn from a fixed seed."""
    generator = random.Random(row["file"])
    price_euros = float(row.get("price") or generator.randrange(29, 220, 10))
    # GS1 reserves the prefix 200 for in-store codes, so these match no real product.
    barcode = f"200{index:09d}"
    product = Product.objects.create(
        store=store,
        sku=Path(row["file"]).stem,
        title=row["title"],
        description=row.get("description", ""),
        brand=row.get("brand") or store.name,
        category=row["category"],
        gender=row["gender"],
        season=row.get("season") or generator.choice(list(Season)),
        colour=COLOUR_BY_SHADE.get(row["colour"]),
        price_minor=round(price_euros * 100),
        barcode=(barcode + ean.calc_check_digit(barcode)).zfill(GTIN_LENGTH),
    )
    sizes = SIZES_BY_CATEGORY.get(product.category, CLOTHING_SIZES)
    Variant.objects.bulk_create(
        Variant(product=product, size=size, index=size_index, stock=generator.randint(2, 24))
        for size_index, size in enumerate(sizes)
    )
    return product
