from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("catalog", "0003_price_history_and_downloads")]

    operations = [
        migrations.AddIndex(model_name="product", index=models.Index(fields=["brand"], name="product_by_brand")),
    ]
