from django.dispatch import Signal

# Arguments: order. Sent once, in the transaction that marks it paid. `order.user` is None for a deleted account.
order_paid = Signal()
# Arguments: refund. Sent once, in the transaction of the cancellation or the confirmed return that makes it due.
refund_created = Signal()
