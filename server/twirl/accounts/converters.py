from django.urls.converters import StringConverter


class HandleConverter(StringConverter):
    regex = r"[A-Za-z0-9_.]+"

    def to_python(self, value: str) -> str:
        return value.lower()
