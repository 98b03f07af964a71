import type { StyleProp, ViewStyle } from 'react-native';

import type { TryOnJob } from '@/api/generated/api.schemas';
import { Touchable } from '@/components/common';
import { useAppNavigation } from '@/hooks/common/useAppNavigation';

import { AvatarPhoto } from './AvatarPhoto';

export function listItemTitles(job: TryOnJob) {
  return job.items.map((item) => item.title).join(', ');
}

type Props = { job: TryOnJob; style?: StyleProp<ViewStyle> };

export function ResultTile({ job, style }: Props) {
  const navigation = useAppNavigation();
  return (
    <Touchable
      accessibilityLabel={`Try-on of ${listItemTitles(job)}`}
      onPress={() => navigation.navigate('TryOnResult', { jobId: job.id })}
      style={style}
    >
      <AvatarPhoto url={job.thumbnailUrl} />
    </Touchable>
  );
}
