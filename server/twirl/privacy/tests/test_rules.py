from django.apps import apps

from twirl.accounts.models import User
from twirl.privacy.rules import DATA_RULES, NON_PERSONAL_MODELS


def test_every_model_has_a_rule_or_holds_no_personal_data():
    declared_labels = {rule.model_label for rule in DATA_RULES} | set(NON_PERSONAL_MODELS)

    assert {model._meta.label for model in apps.get_models()} == declared_labels


def test_every_reference_to_a_user_has_a_rule():
    references = {
        (model._meta.label, field.name)
        for model in apps.get_models()
        for field in [*model._meta.fields, *model._meta.many_to_many]
        if field.related_model is User
    }

    assert references - {(rule.model_label, rule.user_lookup) for rule in DATA_RULES} == set()


def test_full_account_has_a_row_for_every_rule(user):
    assert [rule for rule in DATA_RULES if not rule.select_rows(user).exists()] == []
