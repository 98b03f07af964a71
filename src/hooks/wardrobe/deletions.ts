import type { Garment, Outfit, Plan } from '@/api/generated/api.schemas';
import { confirmAction } from '@/stores/dialogStore';
import { showToast } from '@/stores/toastStore';
import { formatPlural } from '@/utils/format';
import { getOutfitTitle } from '@/utils/wardrobe/outfits';

import { enqueueGarmentDeletion } from './garmentMutations';
import { enqueueOutfitDeletion } from './outfitMutations';
import { enqueuePlanDeletion } from './planMutations';

type Target = { id: string; title: string };

type Deletion = {
  noun: string;
  consequence: string;
  targets: Target[];
  enqueueDeletion: (target: Target) => Promise<boolean>;
  /** Runs before the targets disappear, so that a screen that shows one can close first. */
  onConfirm: () => void;
};

async function confirmDeletion({ noun, consequence, targets, enqueueDeletion, onConfirm }: Deletion) {
  const subject = formatPlural(targets.length, noun);
  const title = targets.length === 1 ? `Delete this ${noun}?` : `Delete ${subject}?`;
  if (!(await confirmAction({ title, message: consequence, confirmLabel: 'Delete', isDestructive: true }))) return;
  onConfirm();
  const results = await Promise.all(targets.map(({ id, title }) => enqueueDeletion({ id, title })));
  if (results.every(Boolean)) showToast(`Deleted ${subject}`);
}

export function confirmGarmentDeletion(garments: Garment[], onConfirm: () => void) {
  const consequence = `${garments.length === 1 ? 'It' : 'They'} will also be taken out of your outfits. This can't be undone.`;
  return confirmDeletion({
    noun: 'piece',
    consequence,
    targets: garments,
    enqueueDeletion: enqueueGarmentDeletion,
    onConfirm,
  });
}

export function confirmOutfitDeletion(outfits: Outfit[], onConfirm: () => void) {
  const targets = outfits.map((outfit) => ({ id: outfit.id, title: getOutfitTitle(outfit) }));
  const consequence = 'The pieces stay in your wardrobe and keep their wear counts.';
  return confirmDeletion({ noun: 'outfit', consequence, targets, enqueueDeletion: enqueueOutfitDeletion, onConfirm });
}

export function confirmPlanDeletion(plan: Plan, onConfirm: () => void) {
  const consequence = 'Its outfits stay in your calendar.';
  return confirmDeletion({
    noun: 'plan',
    consequence,
    targets: [plan],
    enqueueDeletion: enqueuePlanDeletion,
    onConfirm,
  });
}
