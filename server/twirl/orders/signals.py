from django.dispatch import Signal

# Arguments: order. Sent once, in the transaction that marks it paid. `order.user` is None for a deleted account.
order_paid = Signal()
# Arguments: order, lines. Sent once per line, when a cancellation or a confirmed return makes its refund due.
order_lines_refunded = Signal()
