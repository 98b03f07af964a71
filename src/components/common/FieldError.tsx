import { Text } from './Text';

type Props = { message?: string };

export function FieldError({ message }: Props) {
  if (!message) return null;
  return (
    <Text role="alert" aria-live="polite" variant="secondary" color="danger">
      {message}
    </Text>
  );
}
