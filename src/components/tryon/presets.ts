import type { TryOnPresets } from '@/stores/tryOnStore';
import beach from '@assets/presets/background-beach.webp';
import gallery from '@assets/presets/background-gallery.webp';
import loft from '@assets/presets/background-loft.webp';
import studio from '@assets/presets/background-studio.webp';
import terrace from '@assets/presets/background-terrace.webp';
import daylight from '@assets/presets/lighting-daylight.webp';
import dramatic from '@assets/presets/lighting-dramatic.webp';
import golden from '@assets/presets/lighting-golden.webp';
import soft from '@assets/presets/lighting-soft.webp';
import armsOpen from '@assets/presets/pose-arms_open.webp';
import handOnHip from '@assets/presets/pose-hand_on_hip.webp';
import relaxed from '@assets/presets/pose-relaxed.webp';
import standing from '@assets/presets/pose-standing.webp';

export type PresetKind = keyof TryOnPresets;

export const PRESET_KIND_LABELS: Record<PresetKind, string> = {
  pose: 'Pose',
  background: 'Background',
  lighting: 'Lighting',
};

export const PRESETS: { [Kind in PresetKind]: Record<TryOnPresets[Kind], { label: string; thumbnail: number }> } = {
  pose: {
    standing: { label: 'Standing', thumbnail: standing },
    relaxed: { label: 'Relaxed', thumbnail: relaxed },
    hand_on_hip: { label: 'Hand on hip', thumbnail: handOnHip },
    arms_open: { label: 'Arms open', thumbnail: armsOpen },
  },
  background: {
    studio: { label: 'Studio', thumbnail: studio },
    gallery: { label: 'Gallery', thumbnail: gallery },
    loft: { label: 'Loft', thumbnail: loft },
    terrace: { label: 'Terrace', thumbnail: terrace },
    beach: { label: 'Beach', thumbnail: beach },
  },
  lighting: {
    soft: { label: 'Soft', thumbnail: soft },
    daylight: { label: 'Daylight', thumbnail: daylight },
    golden: { label: 'Golden', thumbnail: golden },
    dramatic: { label: 'Dramatic', thumbnail: dramatic },
  },
};
