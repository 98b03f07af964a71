import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from twirl.catalog.models import Product, Variant
from twirl.store_feed.csv_values import parse_price

HEADER = "sku,title,brand,category,gender,season,price,size,stock"
FIRST_ROW = 'C-1,"Manteau, crème",Norda,outerwear,women,winter,1249.50,S,4'
CLEAN_CSV = f"{HEADER}\n{FIRST_ROW}\nC-1,,,,,,,M,0\n"
EUROPEAN_CSV = (
    "\ufeffWinter stock, 2027;;;;;;;;\r\n"
    ";;;;;;;;\r\n"
    "SKU;Title; Brand ;CATEGORY;Gender;Season;Price;Size;Stock;\r\n"
    "C-1;Manteau, crème;Norda;Outerwear;Women;Winter;1.249,50 €;S;4;\r\n"
    ";;;;;;;;\r\n"
    "C-1;Manteau, crème;Norda;Outerwear;Women;Winter;1249,5;M;0;\r\n\r\n"
)


def post_csv(client, text, encoding="utf-8"):
    file = SimpleUploadedFile("feed.csv", text.encode(encoding))
    return client.post("/store/products/csv", {"file": file}, format="multipart")


@pytest.mark.parametrize(
    "text", [CLEAN_CSV, EUROPEAN_CSV, EUROPEAN_CSV.replace(";", "\t")], ids=["clean", "european", "tabs"]
)
def test_spreadsheet_dialect_imports_the_same_values(store_client, text):
    post_csv(store_client, text)

    assert list(Variant.objects.values_list("product__title", "product__price_minor", "size", "stock")) == [
        ("Manteau, crème", 124950, "S", 4),
        ("Manteau, crème", 124950, "M", 0),
    ]


@pytest.mark.parametrize(
    ("text", "expected"),
    [("49", 4900), ("49,9", 4990), ("€49.90", 4990), ("1\u00a0249,00 EUR", 124900), ("1,249.00", 124900)],
)
def test_price_is_parsed_to_cents(text, expected):
    assert parse_price(text) == expected


@pytest.mark.parametrize("text", ["1.249", "1,249", "1.249.00", "1.249.000", "$49", "-5", "49.999"])
def test_ambiguous_or_foreign_price_is_refused(text):
    with pytest.raises(ValueError, match="not an unambiguous number"):
        parse_price(text)


@pytest.mark.parametrize("title", ["Manteau,\u00a0crème", "Manteau, cre\u0300me"], ids=["no-break space", "decomposed"])
def test_invisible_character_difference_is_normalized(store_client, title):
    post_csv(store_client, CLEAN_CSV.replace("Manteau, crème", title))

    assert Product.objects.get().title == "Manteau, crème"


def test_try_on_columns_become_overrides(store_client):
    post_csv(store_client, f"{HEADER},Sleeve length\n{FIRST_ROW},Three-quarter\n")

    assert Product.objects.get().tryon_overrides == {"sleeve_length": "three_quarter"}


@pytest.mark.parametrize(
    ("invalid_row", "expected_message"),
    [
        ("C-1,,,,,,,M,2.5", 'Row 4, column stock: "2.5" is not a whole number.'),
        ("C-1,,,,,,,M,", "Row 4, column stock: This field is required."),
        ("C-1,,,,,,,S,1", "Row 4, column size: Row 2 has the same sku and size."),
        ("C-1,,,,,,99,M,1", "Row 4, column price: Row 2 has the same sku and a different value."),
        ("C-2,Cap,Norda,hats,men,all,20,M,1", 'Row 4, column category: "hats" is not a valid choice.'),
        ("C-2,Cap,Norda,accessory,men,all,,M,1", "Row 4, column price: A new product needs this value."),
        (",Cap,Norda,accessory,men,all,20,M,1", "Row 4, column sku: This field is required."),
        (
            "C-2,Cap,Norda,accessory,men,all,19,90,M,1",
            'Row 4 has a value under no column. Quote values that contain ",".',
        ),
    ],
)
def test_invalid_row_is_named_and_changes_nothing(store_client, invalid_row, expected_message):
    response = post_csv(store_client, f"{HEADER}\n{FIRST_ROW}\n\n{invalid_row}\n")

    assert response.json()["message"] == expected_message
    assert not Product.objects.exists()


def test_misspelt_column_is_refused(store_client):
    message = post_csv(store_client, "sku,prise\nC-1,20\n").json()["message"]

    assert message.startswith("Row 2, column prise: The column is unknown.")


def test_other_encoding_gets_a_message_that_names_the_fix(store_client):
    message = post_csv(store_client, CLEAN_CSV, "cp1252").json()["message"]

    assert message == 'Row 2 is not UTF-8 text. Save the file as "CSV UTF-8".'


def test_file_above_100000_rows_is_refused(store_client):
    assert post_csv(store_client, "sku\n" + "A\n" * 100_001).json()["code"] == "feed_too_large"
