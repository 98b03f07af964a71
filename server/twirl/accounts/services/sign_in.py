import secrets
from datetime import timedelta

from django.core.mail import send_mail
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from rest_framework.exceptions import Throttled

from twirl.accounts.errors import AttemptLimitError, CodeExpiredError, MailUnavailableError, WrongCodeError
from twirl.accounts.models import SignInCode
from twirl.accounts.services.sessions import Session, create_session
from twirl.core.locks import acquire_transaction_lock

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS = 5
RATE_LIMIT_WINDOW = timedelta(hours=1)
MAX_CODES_PER_WINDOW = 5


@transaction.atomic
def send_sign_in_code(*, email: str) -> None:
    """Mail a new code, which supersedes earlier ones. The mail is sent inline so that no queue holds the code."""
    acquire_transaction_lock(f"sign-in:{email}")
    recent_codes = SignInCode.objects.filter(email=email, created_at__gt=timezone.now() - RATE_LIMIT_WINDOW)
    if recent_codes.count() >= MAX_CODES_PER_WINDOW:
        raise Throttled

    code = f"{secrets.randbelow(1_000_000):06d}"
    SignInCode.objects.create(email=email, code_hash=_hash_code(email, code))
    body = (
        f"Your Twirl sign-in code is {code}.\n\n"
        "It works once and expires in 10 minutes. If you didn't ask for it, you can ignore this email."
    )
    try:
        send_mail(f"{code} is your Twirl code", body, None, [email])
    except (OSError, ValueError):
        # An SMTP error quotes the recipient's address, which must not reach the log.
        raise MailUnavailableError from None


def verify_sign_in_code(*, email: str, code: str) -> Session:
    """Exchange the latest code for a session.

    The caller provides the transaction and must commit it on SignInError too, so that the attempt is counted.
    """
    sign_in_code = SignInCode.objects.select_for_update().filter(email=email).order_by("created_at").last()
    if sign_in_code is None or sign_in_code.is_used or sign_in_code.created_at + CODE_LIFETIME < timezone.now():
        raise CodeExpiredError
    if sign_in_code.attempt_count >= MAX_ATTEMPTS:
        raise AttemptLimitError

    is_correct = constant_time_compare(sign_in_code.code_hash, _hash_code(email, code))
    sign_in_code.attempt_count += 1
    sign_in_code.is_used = is_correct
    sign_in_code.save()
    if not is_correct:
        remaining_attempts = MAX_ATTEMPTS - sign_in_code.attempt_count
        raise WrongCodeError(remaining_attempts) if remaining_attempts else AttemptLimitError
    return create_session(email=email)


def _hash_code(email: str, code: str) -> str:
    # Keyed with SECRET_KEY, because an unkeyed hash of six digits is reversed by enumeration.
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()
