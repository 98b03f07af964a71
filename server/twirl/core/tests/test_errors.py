import base64

import pytest
from rest_framework.exceptions import ValidationError

from twirl.core.errors import build_error_body


def test_nested_field_errors_have_dotted_paths():
    error = ValidationError({"lines": [{}, {"qty": ["Too many.", "Not a number."]}]})

    assert build_error_body(error) == {
        "code": "invalid",
        "message": "Too many.",
        "fields": {"lines.1.qty": "Too many."},
    }


def test_non_field_error_is_only_the_message():
    error = ValidationError({"non_field_errors": ["Choose one."]})

    assert build_error_body(error) == {"code": "invalid", "message": "Choose one.", "fields": {}}


def test_request_without_a_token_answers_401(anonymous_client):
    response = anonymous_client.get("/me")

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


def test_unknown_path_has_the_error_body(anonymous_client):
    assert anonymous_client.get("/unknown").json()["code"] == "not_found"


def test_malformed_json_answers_400(api_client):
    response = api_client.patch("/me", "{", content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


@pytest.mark.parametrize("cursor", ["x", base64.b64encode(b"p=not-a-date").decode()])
def test_invalid_cursor_answers_404(api_client, cursor):
    assert api_client.get("/tryon", {"cursor": cursor}).status_code == 404
