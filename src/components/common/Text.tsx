import { Text as NativeText, type TextProps, type TextStyle } from 'react-native';

import { type ColorName, colors, fontFamilies, maxFontScales, typography } from '@/styles/tokens';

type Props = TextProps & {
  variant?: keyof typeof typography;
  weight?: keyof typeof fontFamilies;
  color?: ColorName;
  align?: TextStyle['textAlign'];
};

export function Text({ variant = 'body', weight, color = 'text', align, style, ...textProps }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScales[variant]}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fontFamilies[weight] },
        style,
      ]}
      {...textProps}
    />
  );
}
