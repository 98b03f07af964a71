import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';

test('single-line text scales as far as wrapping text', () => {
  render(<Text numberOfLines={1}>Linen shirt</Text>);

  expect(screen.getByText('Linen shirt')).toHaveProp('maxFontSizeMultiplier', 1.6);
});

test('a title scales less than body text', () => {
  render(<Text variant="title">Wardrobe</Text>);

  expect(screen.getByText('Wardrobe')).toHaveProp('maxFontSizeMultiplier', 1.25);
});
