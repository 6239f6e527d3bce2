import { isProblemCode, problemText } from '@hoopbell/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useLanguage } from '../i18n';
import { useErrorRef } from './FormScroll';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';

/** `error` is a problem code from a schema, or the server's own sentence. */
export function FieldError({ error }: { error: string | undefined }) {
  const language = useLanguage();
  const message =
    error && isProblemCode(error) ? problemText(error, language) : error;
  useAnnouncement(message);
  const ref = useErrorRef();
  if (!message) return null;
  return (
    <View ref={ref} collapsable={false}>
      <Row role="alert" gap={6} align="flex-start">
        <Icon glyph={CircleAlert} size={17} color="danger" />
        <Text variant="secondary" color="danger">
          {message}
        </Text>
      </Row>
    </View>
  );
}
