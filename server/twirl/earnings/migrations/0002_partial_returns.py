import django.db.models.deletion
from django.db import migrations, models

COPY_QUANTITIES = """
UPDATE earnings_commission SET qty = line.qty, refund_item_id = item.id
FROM orders_orderline line LEFT JOIN orders_refunditem item ON item.line_id = line.id
WHERE line.id = earnings_commission.line_id
"""


class Migration(migrations.Migration):
    dependencies = [("earnings", "0001_initial"), ("orders", "0002_partial_returns")]

    operations = [
        migrations.AlterField(
            model_name="commission",
            name="line",
            field=models.ForeignKey(
                on_delete=django.db.models.deletion.PROTECT, related_name="commissions", to="orders.orderline"
            ),
        ),
        migrations.AddField(model_name="commission", name="qty", field=models.PositiveSmallIntegerField(default=1)),
        migrations.AddField(
            model_name="commission",
            name="refund_item",
            field=models.OneToOneField(
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="commission",
                to="orders.refunditem",
            ),
        ),
        migrations.AddConstraint(
            model_name="commission",
            constraint=models.UniqueConstraint(
                condition=~models.Q(status="reversed"), fields=("line",), name="commission_one_per_line"
            ),
        ),
        migrations.RunSQL(COPY_QUANTITIES),
    ]
