from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("accounts", "0003_search_indexes")]

    operations = [
        migrations.AddIndex(
            model_name="follow",
            index=models.Index(
                condition=models.Q(("is_approved", True)), fields=["follower", "followee"], name="follow_approved"
            ),
        ),
    ]
