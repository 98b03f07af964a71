import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import type { ReportReason, ReportRequest } from '@/api/generated/api.schemas';
import { createReport } from '@/api/generated/reports';
import {
  Button,
  Column,
  FieldError,
  IconCircle,
  type IconName,
  ListRow,
  Sheet,
  type SheetProps,
  Text,
  TextField,
} from '@/components/common';
import { spacing } from '@/styles/tokens';
import { toOptions } from '@/utils/labels';

import { createBlockOption, REPORT_TITLES, type ReportTarget } from './safetyOptions';

const MAX_DETAILS_LENGTH = 500;

const REASON_LABELS: Record<ReportReason, string> = {
  nudity: 'Nudity or sexual content',
  harassment: 'Bullying or hate',
  no_consent: "Someone's image, without consent",
  spam: 'Spam or a scam',
  illegal: 'Counterfeit or illegal',
  other: 'Something else',
};

const REASON_ICONS: Record<ReportReason, IconName> = {
  nudity: 'eye-off-outline',
  harassment: 'emoticon-angry-outline',
  no_consent: 'camera-off-outline',
  spam: 'email-alert-outline',
  illegal: 'gavel',
  other: 'dots-horizontal',
};

type Props = Pick<SheetProps, 'isOpen' | 'onClose'> & { target: ReportTarget; onBlocked?: () => void };

/** Asks for a reason and details, sends the report, then offers to block the author. */
export function ReportSheet({ isOpen, ...formProps }: Props) {
  return (
    <Sheet isOpen={isOpen} onClose={formProps.onClose} title={REPORT_TITLES[formProps.target.type]}>
      <ReportForm {...formProps} />
    </Sheet>
  );
}

function ReportForm(props: Omit<Props, 'isOpen'>) {
  const { target } = props;
  const [reason, setReason] = useState<ReportReason>();
  const [details, setDetails] = useState('');
  const submission = useMutation({ mutationFn: (report: ReportRequest) => createReport(report) });

  if (submission.isSuccess) return <ReportConfirmation {...props} />;
  if (!reason) return <ReasonList authorHandle={target.authorHandle} onSelect={setReason} />;
  return (
    <>
      <ListRow
        title={REASON_LABELS[reason]}
        description="Change reason"
        leading={<IconCircle icon={REASON_ICONS[reason]} fill="accentSubtle" />}
        hasDivider={false}
        onPress={() => setReason(undefined)}
      />
      <TextField
        label="Anything else we should know?"
        placeholder="Optional"
        multiline
        maxLength={MAX_DETAILS_LENGTH}
        value={details}
        onChangeText={setDetails}
      />
      {submission.isError && <FieldError message={getErrorMessage(submission.error)} />}
      <Button
        label="Send report"
        isLoading={submission.isPending}
        onPress={() => submission.mutate({ targetType: target.type, targetId: target.id, reason, details })}
      />
    </>
  );
}

function ReasonList({ authorHandle, onSelect }: { authorHandle: string; onSelect: (reason: ReportReason) => void }) {
  return (
    <>
      <Text variant="secondary" color="textSecondary">
        {`What's wrong with it? We won't tell ${authorHandle} who reported it.`}
      </Text>
      <View>
        {toOptions(REASON_LABELS).map(({ value, label }) => (
          <ListRow
            key={value}
            title={label}
            leading={<IconCircle icon={REASON_ICONS[value]} size={40} />}
            hasDivider={false}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </>
  );
}

function ReportConfirmation({ target, onClose, onBlocked }: Omit<Props, 'isOpen'>) {
  const blockOption = createBlockOption(target, onBlocked);
  return (
    <>
      <Column align="center" gap="sm" aria-live="polite" style={styles.confirmation}>
        <IconCircle icon="shield-check-outline" size={72} fill="accentSubtle" />
        <Text variant="subheading">Thanks for telling us</Text>
        <Text variant="secondary" color="textSecondary" align="center">
          {"A moderator will review it, and you'll find their decision in Alerts."}
        </Text>
      </Column>
      <Button label="Done" onPress={onClose} />
      <Button
        label={blockOption.title}
        icon={blockOption.icon}
        variant="secondary"
        onPress={() => {
          onClose();
          blockOption.onPress();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  confirmation: { paddingBottom: spacing.md },
});
