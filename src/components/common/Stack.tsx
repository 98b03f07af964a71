import { type FlexStyle, View, type ViewProps } from 'react-native';

import { spacing } from '@/styles/tokens';

type Props = ViewProps & {
  gap?: keyof typeof spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  flex?: number;
  /** Applies the horizontal page margin. */
  hasPageMargin?: boolean;
};

export function Column({ gap, align, justify, flex, hasPageMargin, style, ...viewProps }: Props) {
  const layout = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex,
    paddingHorizontal: hasPageMargin ? spacing.page : undefined,
  };
  return <View style={[layout, style]} {...viewProps} />;
}

export function Row({ align = 'center', wrap, style, ...columnProps }: Props & { wrap?: boolean }) {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...columnProps}
    />
  );
}
