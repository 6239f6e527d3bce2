import { BRIEF_SIGN_IN_MS, HOUR } from '@hoopbell/domain';
import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRuntime } from '../../api/runtime';
import { Checkbox, Row, Text } from '../../components';
import { useText } from '../../i18n';
import { stayText } from '../../i18n/stay';
import { space } from '../../theme';

/** The choice for a shared computer, which a phone does not have. `children` stand at the end of its row. */
export function StaySignedIn({ children }: { children?: ReactNode }) {
  const t = useText(stayText);
  const stay = useRuntime().ports.browser?.stay;
  const [, redraw] = useReducer(count => count + 1, 0);
  // Drawn again on coming back, since a later screen may have changed the choice.
  useIsFocused();
  if (!stay && !children) return null;
  const brief = stay?.get() === 'brief';

  return (
    <View style={styles.tight}>
      <Row wrap gap={0}>
        {stay && (
          <Checkbox
            label={t('staySignedIn')}
            checked={!brief}
            onChange={checked => {
              stay.set(checked ? 'lasting' : 'brief');
              redraw();
            }}
          >
            <Text>{t('staySignedIn')}</Text>
          </Checkbox>
        )}
        <View style={styles.end}>{children}</View>
      </Row>
      {brief && (
        <Text variant="secondary" style={styles.hint}>
          {t('briefSignIn', { hours: BRIEF_SIGN_IN_MS / HOUR })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The controls' own height spaces them.
  tight: { marginVertical: -space.gap },
  end: { marginLeft: 'auto' },
  hint: { marginBottom: space.gap },
});
