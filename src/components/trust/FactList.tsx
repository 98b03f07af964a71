import { View } from 'react-native';

import { IconCircle, type IconName, ListRow, SectionHeader } from '@/components/common';

export type Fact = { icon: IconName; title: string; description: string };

type Props = { title: string; facts: readonly Fact[] };

export function FactList({ title, facts }: Props) {
  return (
    <View>
      <SectionHeader title={title} />
      {facts.map(({ icon, ...texts }) => (
        <ListRow key={texts.title} {...texts} leading={<IconCircle icon={icon} size={40} />} hasDivider={false} />
      ))}
    </View>
  );
}
