import type { Profile } from '@/api/generated/api.schemas';
import { IconButton, OptionSheet } from '@/components/common';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useSheet } from '@/hooks/common/useSheet';

import { ReportSheet } from './ReportSheet';
import { createBlockOption, createReportOption, type ReportTarget } from './safetyOptions';

export function ProfileOptionsButton({ profile: { id, handle } }: { profile: Profile }) {
  const { goBack } = useAppNavigation();
  const optionSheet = useSheet();
  const reportSheet = useSheet();
  const target: ReportTarget = { type: 'user', id, authorHandle: handle };
  return (
    <>
      <IconButton icon="dots-horizontal" accessibilityLabel="More options" onPress={optionSheet.open} />
      <OptionSheet
        {...optionSheet.props}
        title="This profile"
        options={[createReportOption(target, reportSheet.open), createBlockOption(target, goBack)]}
      />
      <ReportSheet {...reportSheet.props} target={target} onBlocked={goBack} />
    </>
  );
}
