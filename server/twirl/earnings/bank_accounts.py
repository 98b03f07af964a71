import json
from dataclasses import asdict, dataclass

from twirl.core.encryption import decrypt_bytes, encrypt_bytes
from twirl.earnings.models import Withdrawal


# Without a generated repr, a traceback or log record cannot quote the fields.
@dataclass(frozen=True, repr=False)
class BankAccount:
    holder_name: str
    iban: str


def attach_bank_account(withdrawal: Withdrawal, account: BankAccount) -> None:
    plaintext = json.dumps(asdict(account)).encode()
    withdrawal.encrypted_bank_account = encrypt_bytes(plaintext, context=withdrawal.encryption_context)
    withdrawal.iban_masked = f"{account.iban[:2]}•• •••• {account.iban[-4:]}"


def read_bank_account(withdrawal: Withdrawal) -> BankAccount | None:
    if withdrawal.encrypted_bank_account is None:
        return None
    plaintext = decrypt_bytes(bytes(withdrawal.encrypted_bank_account), context=withdrawal.encryption_context)
    return BankAccount(**json.loads(plaintext))
