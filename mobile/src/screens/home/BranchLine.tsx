import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, Touch } from '../../components';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { homeText } from '../../i18n/home';

export function BranchLine({ name }: { name: string }) {
  const t = useText(homeText);
  const common = useText(commonText);
  const navigation = useNavigation();
  return (
    <Touch
      onPress={() => navigation.navigate('BranchPicker')}
      style={styles.line}
    >
      <Row gap={4}>
        <Icon glyph={MapPin} size={14} color="muted" />
        <Text variant="secondary">
          {common('branch', { name })} ·{' '}
          <Text variant="secondary" bold color="blue">
            {t('change')}
          </Text>
        </Text>
      </Row>
    </Touch>
  );
}

const styles = StyleSheet.create({
  // As tall as a thumb to touch, and as one line of text in the header.
  line: { marginVertical: -12, alignSelf: 'flex-start', maxWidth: '100%' },
});
