import { StyleSheet, View } from 'react-native';

import type { Order } from '@/api/generated/api.schemas';
import { Column, Icon, Row, Text } from '@/components/common';
import { useFontScale } from '@/hooks/common/useFontScale';
import { colors, radii, spacing, typography } from '@/styles/tokens';
import { formatDateTime } from '@/utils/dates';
import { listTimelineSteps, type TimelineStep, TRACKING_LABELS } from '@/utils/orderTimeline';

import { describeReturnWindow } from './orderStatuses';

type Props = { order: Order };

export function TrackingTimeline({ order }: Props) {
  const steps = listTimelineSteps(order);
  // Keeps each icon centred on the first line of its title as that line grows.
  const iconOffset = (typography.secondary.lineHeight * (useFontScale() - 1)) / 2;
  return (
    <View role="list" aria-label="Tracking">
      {steps.map((step, index) => {
        const nextStep = steps[index + 1];
        return (
          <Row key={index} accessible role="listitem" gap="md" align="stretch">
            <Column align="center" style={{ top: iconOffset }}>
              <StepIcon step={step} />
              {nextStep && <View style={[styles.connector, !!nextStep.at && styles.reachedConnector]} />}
            </Column>
            <Column flex={1} style={[styles.texts, nextStep && styles.spaced]}>
              <Text variant="secondary" weight="semibold" color={step.at ? 'text' : 'textMuted'}>
                {TRACKING_LABELS[step.status]}
              </Text>
              <Text variant="caption" color={step.at ? 'textSecondary' : 'textMuted'}>
                {describeStep(step, order)}
              </Text>
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

function StepIcon({ step }: { step: TimelineStep }) {
  if (!step.at) return <Icon name="circle-outline" color="borderStrong" />;
  const isNegative = step.status === 'cancelled' || step.status === 'return_rejected';
  return isNegative ? <Icon name="close-circle" color="danger" /> : <Icon name="check-circle" color="surfaceInverse" />;
}

function describeStep({ status, at, note }: TimelineStep, order: Order) {
  if (at) return note ? `${formatDateTime(at)} · ${note}` : formatDateTime(at);
  return status === 'delivered' ? describeReturnWindow(order) : 'Still to come';
}

const styles = StyleSheet.create({
  connector: { flex: 1, width: 2, borderRadius: radii.circle, backgroundColor: colors.border },
  reachedConnector: { backgroundColor: colors.surfaceInverse },
  texts: { paddingTop: 2 },
  spaced: { paddingBottom: spacing.lg },
});
