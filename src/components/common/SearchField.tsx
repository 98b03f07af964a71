import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

type Props = TextFieldProps & { value: string; onChangeText: (text: string) => void };

export function SearchField(props: Props) {
  const { label, value, onChangeText } = props;
  return (
    <TextField
      isLabelHidden
      icon="magnify"
      placeholder={label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="textMuted"
            accessibilityLabel="Clear search"
            onPress={() => onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
