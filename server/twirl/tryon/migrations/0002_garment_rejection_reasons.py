from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("tryon", "0001_initial")]

    operations = [
        migrations.AlterField(
            model_name="avatar",
            name="rejection_reason",
            field=models.CharField(
                choices=[
                    ("too_small", "Too small"),
                    ("no_person", "No person"),
                    ("multiple_people", "Multiple people"),
                    ("not_full_body", "Not full body"),
                    ("not_facing_camera", "Not facing camera"),
                    ("no_garment", "No garment"),
                    ("garment_not_flat", "Garment not flat"),
                    ("garment_cropped", "Garment cropped"),
                    ("shoe_not_clear", "Shoe not clear"),
                    ("flagged_content", "Flagged content"),
                ],
                null=True,
            ),
        ),
    ]
