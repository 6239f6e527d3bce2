import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../i18n';
import { attendanceText } from '../i18n/attendance';
import { colors, outline } from '../theme';
import { Text } from './Text';

/** What a scanner puts around its camera's picture. */
export function Viewfinder({ children }: { children?: ReactNode }) {
  const t = useText(attendanceText);
  return (
    <>
      <View style={styles.viewfinder}>
        {children}
        <View style={styles.target} />
      </View>
      <Text center>{t('scanHint')}</Text>
    </>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    ...outline,
    aspectRatio: 3 / 4,
    backgroundColor: colors.ink,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
  target: {
    width: '64%',
    aspectRatio: 1,
    borderWidth: 4,
    borderColor: colors.orange,
    pointerEvents: 'none',
  },
});
