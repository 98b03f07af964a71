import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("media", "0001_initial"), ("moderation", "0001_initial")]

    operations = [
        migrations.CreateModel(
            name="PendingPhotoCheck",
            fields=[
                ("id", models.UUIDField(default=uuid.uuid4, editable=False, primary_key=True, serialize=False)),
                ("created_at", models.DateTimeField(default=django.utils.timezone.now, editable=False)),
                (
                    "media",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE, related_name="+", to="media.media"
                    ),
                ),
            ],
            options={"abstract": False},
        ),
    ]
