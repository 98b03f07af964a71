"""The optimisation loop that the garment and fold networks share."""

from collections.abc import Callable, Iterable
from itertools import islice

import torch
from torch import Tensor, nn
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

WARMUP_RATIO = 0.08
MAX_GRADIENT_NORM = 2.0
AVERAGE_DECAY = 0.99
CHECKPOINT_PERIOD_STEPS = 100


def minimize_losses(
    network: nn.Module,
    optimizer: torch.optim.Optimizer,
    batch_losses: Iterable[Tensor],
    step_count: int,
    save_checkpoint: Callable[[nn.Module], None],
) -> None:
    """Take one step per item of `batch_losses`, a lazy sequence, and save the moving average of the weights."""
    peak_rates = [group["lr"] for group in optimizer.param_groups]
    scheduler = torch.optim.lr_scheduler.OneCycleLR(optimizer, peak_rates, step_count, pct_start=WARMUP_RATIO)
    average = AveragedModel(network, multi_avg_fn=get_ema_multi_avg_fn(AVERAGE_DECAY), use_buffers=True)
    recent_losses = []
    for step, losses in enumerate(islice(batch_losses, step_count), start=1):
        optimizer.zero_grad()
        losses.sum().backward()
        nn.utils.clip_grad_norm_(network.parameters(), MAX_GRADIENT_NORM)
        optimizer.step()
        scheduler.step()
        average.update_parameters(network)
        recent_losses.append(losses.detach())
        if step % CHECKPOINT_PERIOD_STEPS == 0 or step == step_count:
            print(f"step {step}: losses {torch.stack(recent_losses).mean(dim=0).numpy().round(3)!s}", flush=True)
            recent_losses.clear()
            save_checkpoint(average.module)
