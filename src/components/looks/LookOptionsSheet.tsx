import type { LookCard } from '@/api/generated/api.schemas';
import { OptionSheet, type SheetOption, type SheetProps } from '@/components/common';
import { SaveToFolderSheet } from '@/components/folders/SaveToFolderSheet';
import { ReportSheet } from '@/components/trust/ReportSheet';
import { createBlockOption, createReportOption, type ReportTarget } from '@/components/trust/safetyOptions';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useSheet } from '@/hooks/common/useSheet';
import { confirmAndDeleteLook, markNotInterested } from '@/hooks/looks/lookActions';
import { useShareLink } from '@/hooks/social/useShareLink';
import { useAuthStore } from '@/stores/authStore';

type Props = Pick<SheetProps, 'isOpen' | 'onClose'> & {
  look: LookCard;
  /** Called when the user has deleted or dismissed the look, or blocked its author. */
  onRemoved?: () => void;
};

export function LookOptionsSheet({ look: { id, author }, onRemoved, ...sheetProps }: Props) {
  const navigation = useAppNavigation();
  const isOwnLook = useAuthStore((state) => state.userId === author.id);
  const saveSheet = useSheet();
  const reportSheet = useSheet();
  const reportTarget: ReportTarget = { type: 'look', id, authorHandle: author.handle };
  const { copyLink } = useShareLink(`/looks/${id}`);

  const commonOptions: SheetOption[] = [
    { icon: 'bookmark-outline', title: 'Save look', description: 'Add it to a folder', onPress: saveSheet.open },
    { icon: 'link-variant', title: 'Copy link', description: 'Send it to a friend', onPress: copyLink },
  ];
  const authorOptions: SheetOption[] = [
    {
      icon: 'pencil-outline',
      title: 'Edit look',
      description: 'Caption, tags and who can see it',
      onPress: () => navigation.navigate('PostComposer', { lookId: id }),
    },
    {
      icon: 'trash-can-outline',
      title: 'Delete look',
      description: 'Remove it for everyone',
      isDestructive: true,
      onPress: async () => {
        if (await confirmAndDeleteLook(id)) onRemoved?.();
      },
    },
  ];
  const viewerOptions: SheetOption[] = [
    {
      icon: 'account-outline',
      title: 'View profile',
      description: `More looks by ${author.handle}`,
      onPress: () => navigation.push('UserProfile', { handle: author.handle }),
    },
    {
      icon: 'eye-off-outline',
      title: 'Not interested',
      description: 'See fewer looks like this',
      onPress: () => {
        void markNotInterested(id);
        onRemoved?.();
      },
    },
    createReportOption(reportTarget, reportSheet.open),
    createBlockOption(reportTarget, onRemoved),
  ];

  return (
    <>
      <OptionSheet
        {...sheetProps}
        title={isOwnLook ? 'Your look' : 'This look'}
        options={[...commonOptions, ...(isOwnLook ? authorOptions : viewerOptions)]}
      />
      <SaveToFolderSheet {...saveSheet.props} target={{ refType: 'look', refId: id }} />
      <ReportSheet {...reportSheet.props} target={reportTarget} onBlocked={onRemoved} />
    </>
  );
}
