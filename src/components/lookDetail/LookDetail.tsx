import { useState } from 'react';
import { StyleSheet } from 'react-native';

import type { Look, Tag } from '@/api/generated/api.schemas';
import {
  Badge,
  Column,
  IconButton,
  OverlayBar,
  Row,
  Screen,
  SectionHeader,
  Text,
  useOverlayBarHeight,
} from '@/components/common';
import { FeedGrid } from '@/components/feed/FeedGrid';
import { LookOptionsSheet } from '@/components/looks/LookOptionsSheet';
import { LookStatusNotice } from '@/components/looks/LookStatus';
import { ShareButton } from '@/components/social/ShareButton';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useSheet } from '@/hooks/common/useSheet';
import { useLookFrame } from '@/hooks/looks/useLookFrame';
import { sizes, spacing } from '@/styles/tokens';
import { STYLE_LABELS } from '@/utils/labels';
import { OCCASION_LABELS } from '@/utils/lookLabels';
import { getTopPinOffset } from '@/utils/pinLayout';

import { LookActivityRow } from './LookActivityRow';
import { LookAuthorRow } from './LookAuthorRow';
import { LookCaption } from './LookCaption';
import { LookCarousel } from './LookCarousel';
import { LookFooter } from './LookFooter';
import { TaggedProductStrip } from './TaggedProductStrip';
import { TagSheet } from './TagSheet';

/** The top bar becomes opaque when less than this much of the photo, in points, is in view. */
const MIN_VISIBLE_MEDIA_HEIGHT = 140;

type Props = { look: Look; onRefresh: () => Promise<unknown> };

/** A loaded look, followed by an endless list of looks in its style. */
export function LookDetail({ look, onRefresh }: Props) {
  const navigation = useAppNavigation();
  const [isPastMedia, setIsPastMedia] = useState(false);
  const [selectedTag, setSelectedTag] = useState<Tag>();
  const tagSheet = useSheet();
  const optionSheet = useSheet();
  const frame = useLookFrame(look.cover);
  const barHeight = useOverlayBarHeight();
  // The media starts below the bar when the bar's buttons would cover a pin.
  const isMediaBelowBar = getTopPinOffset(look.tags, look.media, frame) < barHeight + sizes.touchTarget / 2;

  function openTag(tag: Tag) {
    setSelectedTag(tag);
    tagSheet.open();
  }

  return (
    <Screen isFullBleed footer={look.tags.length > 0 && <LookFooter look={look} />}>
      <OverlayBar isOpaque={isPastMedia || isMediaBelowBar} title={look.author.handle}>
        <ShareButton variant="overlay" path={`/looks/${look.id}`} title={`A look by ${look.author.handle}`} />
        <IconButton
          variant="overlay"
          icon="dots-horizontal"
          accessibilityLabel="More options"
          onPress={optionSheet.open}
        />
      </OverlayBar>
      <FeedGrid
        parameters={{ sort: 'trending', style: look.style ?? undefined }}
        excludedLookId={look.id}
        onRefresh={onRefresh}
        onScroll={({ nativeEvent }) =>
          setIsPastMedia(nativeEvent.contentOffset.y > frame.height - MIN_VISIBLE_MEDIA_HEIGHT)
        }
        header={
          <Column gap="lg" style={isMediaBelowBar && { paddingTop: barHeight }}>
            <LookCarousel look={look} frame={frame} onPressTag={openTag} />
            <LookDescription look={look} />
          </Column>
        }
        empty={
          <Text variant="secondary" color="textSecondary" style={styles.emptyText}>
            Nothing else like it yet.
          </Text>
        }
      />
      {selectedTag && <TagSheet {...tagSheet.props} lookId={look.id} tag={selectedTag} />}
      <LookOptionsSheet {...optionSheet.props} look={look} onRemoved={navigation.goBack} />
    </Screen>
  );
}

function LookDescription({ look }: { look: Look }) {
  return (
    <Column gap="sm" hasPageMargin>
      <Column gap="md">
        <LookStatusNotice status={look.status} />
        <LookAuthorRow look={look} />
        <LookCaption look={look} />
        {!!(look.style || look.occasion) && (
          <Row gap="sm" wrap>
            {look.style && <Badge label={STYLE_LABELS[look.style]} />}
            {look.occasion && <Badge label={OCCASION_LABELS[look.occasion]} />}
          </Row>
        )}
      </Column>
      <LookActivityRow look={look} />
      <TaggedProductStrip look={look} />
      <SectionHeader title="More like this" />
    </Column>
  );
}

const styles = StyleSheet.create({
  emptyText: { paddingHorizontal: spacing.page },
});
