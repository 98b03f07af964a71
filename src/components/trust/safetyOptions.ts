import type { ReportTargetType } from '@/api/generated/api.schemas';
import type { SheetOption } from '@/components/common';
import { confirmAndBlockUser } from '@/hooks/trust/useBlocks';

export type ReportTarget = { type: ReportTargetType; id: string; authorHandle: string };

export const REPORT_TITLES: Record<ReportTargetType, string> = {
  look: 'Report look',
  look_comment: 'Report comment',
  folder_comment: 'Report comment',
  user: 'Report profile',
};

export function createReportOption({ type }: ReportTarget, openReportSheet: () => void): SheetOption {
  return {
    icon: 'flag-outline',
    title: REPORT_TITLES[type],
    description: 'Ask a moderator to review it',
    isDestructive: true,
    onPress: openReportSheet,
  };
}

export function createBlockOption({ authorHandle }: ReportTarget, onBlocked?: () => void): SheetOption {
  return {
    icon: 'account-cancel-outline',
    title: `Block ${authorHandle}`,
    description: "You won't see each other on Twirl",
    isDestructive: true,
    onPress: async () => {
      if (await confirmAndBlockUser(authorHandle)) onBlocked?.();
    },
  };
}
