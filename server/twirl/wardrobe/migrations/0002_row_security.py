from django.db import migrations

IS_OWNER = "user_id = current_user_id()"
IS_OWN_GARMENT = "EXISTS (SELECT FROM wardrobe_garment WHERE id = garment_id AND user_id = current_user_id())"
IS_OWN_OUTFIT = "EXISTS (SELECT FROM wardrobe_outfit WHERE id = outfit_id AND user_id = current_user_id())"

IS_SHARED_WARDROBE = """
EXISTS (
    SELECT FROM accounts_user AS owner
    WHERE owner.id = user_id
        AND owner.is_active
        AND NOT EXISTS (
            SELECT FROM accounts_block
            WHERE (blocker_id, blocked_id) IN ((owner.id, current_user_id()), (current_user_id(), owner.id))
        )
        AND (
            owner.wardrobe_visibility = 'public'
            OR owner.wardrobe_visibility = 'followers' AND EXISTS (
                SELECT FROM accounts_follow
                WHERE follower_id = current_user_id() AND followee_id = owner.id AND is_approved
            )
        )
)
"""
# The subquery is itself filtered by the garment policies.
IS_PHOTO_OF_VISIBLE_GARMENT = "EXISTS (SELECT FROM wardrobe_garment WHERE photo_id = wardrobe_garmentphoto.id)"


def restrict_to_owner(table: str, condition: str) -> migrations.RunSQL:
    return migrations.RunSQL(
        [
            f"ALTER TABLE {table} ENABLE ROW LEVEL SECURITY",
            f"CREATE POLICY owner_access ON {table} USING ({condition})",
        ],
        [f"DROP POLICY owner_access ON {table}", f"ALTER TABLE {table} DISABLE ROW LEVEL SECURITY"],
    )


def allow_reading(table: str, condition: str) -> migrations.RunSQL:
    return migrations.RunSQL(
        [f"CREATE POLICY viewer_access ON {table} FOR SELECT USING ({condition})"],
        [f"DROP POLICY viewer_access ON {table}"],
    )


class Migration(migrations.Migration):
    dependencies = [("accounts", "0002_initial"), ("core", "0001_restricted_role"), ("wardrobe", "0001_initial")]

    operations = [
        restrict_to_owner("wardrobe_garment", IS_OWNER),
        restrict_to_owner("wardrobe_garmentphoto", IS_OWNER),
        restrict_to_owner("wardrobe_garmentwear", IS_OWN_GARMENT),
        restrict_to_owner("wardrobe_outfit", IS_OWNER),
        restrict_to_owner("wardrobe_outfititem", IS_OWN_OUTFIT),
        restrict_to_owner("wardrobe_plan", IS_OWNER),
        allow_reading("wardrobe_garment", IS_SHARED_WARDROBE),
        allow_reading("wardrobe_garmentphoto", IS_PHOTO_OF_VISIBLE_GARMENT),
    ]
