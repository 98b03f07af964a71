from django.db import migrations


class Migration(migrations.Migration):
    dependencies = [("accounts", "0007_photo_check_flag"), ("moderation", "0002_pending_photo_check")]

    operations = [
        migrations.RunSQL(
            """
            UPDATE accounts_user SET is_photo_check_pending = true
            WHERE profile_photo_id IN (SELECT media_id FROM moderation_pendingphotocheck)
            """,
            reverse_sql="""
            INSERT INTO moderation_pendingphotocheck (id, created_at, media_id)
            SELECT gen_random_uuid(), now(), profile_photo_id FROM accounts_user
            WHERE is_photo_check_pending AND profile_photo_id IS NOT NULL
            """,
        ),
        migrations.DeleteModel(name="PendingPhotoCheck"),
    ]
