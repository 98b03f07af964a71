import uuid

import factory

from twirl.accounts.tests.factories import UserFactory
from twirl.earnings.bank_accounts import BankAccount, attach_bank_account
from twirl.earnings.models import Commission, Withdrawal
from twirl.orders.tests.factories import OrderLineFactory

IBAN = "DE89370400440532013000"


class CommissionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Commission

    creator = factory.SubFactory(UserFactory)
    line = factory.SubFactory(OrderLineFactory)
    qty = factory.SelfAttribute("line.qty")
    amount_minor = 500
    status = "available"


class WithdrawalFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Withdrawal
        skip_postgeneration_save = True

    creator = factory.SubFactory(UserFactory)
    idempotency_key = factory.LazyFunction(uuid.uuid4)
    amount_minor = 2000

    @factory.post_generation
    def bank_account(self, create, account):
        attach_bank_account(self, account or BankAccount("Inês Costa", IBAN))
        self.save()
