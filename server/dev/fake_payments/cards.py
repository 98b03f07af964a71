from dataclasses import dataclass


@dataclass(frozen=True)
class Card:
    number: str
    label: str
    decline_message: str = ""


ACCEPTED_CARD = Card("4242 4242 4242 4242", "Succeeds")
DECLINED_CARD = Card("4000 0000 0000 0002", "Declined", "Your card was declined.")
TEST_CARDS = [
    ACCEPTED_CARD,
    DECLINED_CARD,
    Card("4000 0000 0000 9995", "No funds", "Your card has insufficient funds."),
]


def find_card(number: str) -> Card:
    unknown_card = Card(number, "Unknown", "Your card number is incorrect.")
    return next((card for card in TEST_CARDS if card.number.replace(" ", "") == number.replace(" ", "")), unknown_card)
