import { StyleSheet, View } from 'react-native';

import { HorizontalScroll, SectionHeader } from '@/components/common';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';
import { useTryOnHistory } from '@/hooks/tryon/useTryOnJobs';

import { ResultTile } from './ResultTile';

const RECENT_RESULT_COUNT = 8;

export function RecentResults() {
  const navigation = useAppNavigation();
  const jobs = useTryOnHistory().data?.slice(0, RECENT_RESULT_COUNT) ?? [];
  if (jobs.length === 0) return null;
  return (
    <View>
      <SectionHeader
        title="Recent try-ons"
        action={{ label: 'See all', onPress: () => navigation.navigate('TryOnHistory') }}
      />
      <HorizontalScroll isInsidePageMargin>
        {jobs.map((job) => (
          <ResultTile key={job.id} job={job} style={styles.tile} />
        ))}
      </HorizontalScroll>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 120 },
});
