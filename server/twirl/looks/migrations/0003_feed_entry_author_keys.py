from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("looks", "0002_search_indexes")]

    operations = [
        migrations.RemoveIndex(model_name="feedentry", name="feed_entry_by_author"),
        migrations.AddIndex(
            model_name="feedentry",
            index=models.Index(
                fields=[
                    "author",
                    "hashtag",
                    "log_engagement",
                    "created_at",
                    "try_on_count",
                    "style",
                    "occasion",
                    "has_price_under_50",
                    "has_price_from_50_to_100",
                    "has_price_from_100_to_200",
                    "has_price_over_200",
                ],
                name="feed_entry_by_author",
            ),
        ),
    ]
