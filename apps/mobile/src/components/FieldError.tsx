import { Text } from './Text';
import { useAnnouncement } from './use-announcement';

export function FieldError({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Text role="alert" variant="label" color="destructive">
      {message}
    </Text>
  );
}
