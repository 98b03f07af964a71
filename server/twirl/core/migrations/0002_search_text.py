from django.db import migrations

# An index needs an IMMUTABLE function. unaccent() is only STABLE, because its dictionary could be edited.
# The body is parsed at creation, so it does not depend on search_path during a restore.
CREATE_FUNCTION = """
CREATE FUNCTION normalize_search_text(value text, keywords text[] DEFAULT '{}') RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(lower(unaccent('unaccent', array_to_string(value || keywords, ' '))), '[[:punct:]]', ' ', 'g')
"""


class Migration(migrations.Migration):
    dependencies = [("core", "0001_restricted_role")]

    operations = [migrations.RunSQL([CREATE_FUNCTION], reverse_sql="DROP FUNCTION normalize_search_text")]
