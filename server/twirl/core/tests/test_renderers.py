from twirl.core.renderers import CamelCaseJSONRenderer


def test_nested_keys_are_converted_and_values_are_not():
    data = {"next_cursor": None, "results": [{"display_name": "ines_m", "tag_ids": ("a_b",)}]}

    actual = CamelCaseJSONRenderer().render(data)

    assert actual == b'{"nextCursor":null,"results":[{"displayName":"ines_m","tagIds":["a_b"]}]}'
