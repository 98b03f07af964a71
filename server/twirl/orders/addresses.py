from twirl.orders.choices import DeliveryCountry


def format_address(address: dict[str, str] | None, *, separator: str) -> str:
    if address is None:
        return ""
    parts = [
        address["name"],
        address["street"],
        address["unit"],
        f"{address['postcode']} {address['city']}",
        DeliveryCountry(address["country"]).label,
    ]
    return separator.join(part for part in parts if part)
