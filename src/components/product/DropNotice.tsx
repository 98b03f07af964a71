import { Countdown } from '@/components/catalog/Countdown';
import { Badge, Card, Column, Row, Text } from '@/components/common';
import { useSalePhase } from '@/hooks/catalog/useDropClock';
import { MAX_DROP_QTY } from '@/utils/cart';
import { type Drop, formatDropStart } from '@/utils/drops';

type Props = { drop: Drop };

export function DropNotice({ drop }: Props) {
  const isLive = useSalePhase(drop) === 'on_sale';
  return (
    <Card fill="surfaceInverse">
      <Row justify="space-between" gap="sm" wrap>
        <Column>
          <Text variant="subheading" color="textInverse">
            {isLive ? 'Limited drop' : formatDropStart(drop)}
          </Text>
          <Text variant="caption" color="textInverse">
            Limited to {MAX_DROP_QTY} per person
          </Text>
        </Column>
        {isLive ? <Badge tone="accent" icon="lightning-bolt" label="Live now" /> : <Countdown drop={drop} />}
      </Row>
    </Card>
  );
}
