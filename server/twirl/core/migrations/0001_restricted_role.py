from django.contrib.postgres.operations import TrigramExtension, UnaccentExtension
from django.db import migrations

# A role belongs to the cluster, so another database may have created it, possibly concurrently.
CREATE_ROLE = """
DO $$ BEGIN
    IF NOT EXISTS (SELECT FROM pg_roles WHERE rolname = 'twirl_shopper') THEN
        CREATE ROLE twirl_shopper NOLOGIN;
        GRANT twirl_shopper TO CURRENT_USER;
    ELSIF NOT pg_has_role('twirl_shopper', 'MEMBER') THEN
        GRANT twirl_shopper TO CURRENT_USER;
    END IF;
EXCEPTION WHEN duplicate_object OR unique_violation THEN NULL;
END $$
"""

# A setting that has been reset reads as '', not NULL.
CREATE_USER_ID_FUNCTION = """
CREATE FUNCTION current_user_id() RETURNS uuid LANGUAGE sql STABLE PARALLEL SAFE
AS $$ SELECT NULLIF(current_setting('twirl.user_id', true), '')::uuid $$
"""


class Migration(migrations.Migration):
    operations = [
        TrigramExtension(),
        UnaccentExtension(),
        migrations.RunSQL(
            [
                CREATE_ROLE,
                "GRANT SELECT, INSERT, UPDATE, DELETE ON ALL TABLES IN SCHEMA public TO twirl_shopper",
                "ALTER DEFAULT PRIVILEGES IN SCHEMA public GRANT SELECT, INSERT, UPDATE, DELETE ON TABLES TO twirl_shopper",
            ],
            reverse_sql=migrations.RunSQL.noop,
        ),
        migrations.RunSQL([CREATE_USER_ID_FUNCTION], reverse_sql="DROP FUNCTION current_user_id()"),
    ]
