import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconBox, Text, Touch } from '../components';
import { useLaptop } from '../hooks/useLaptop';
import { useText } from '../i18n';
import { laptopText } from '../i18n/laptop';
import { colors, cx, outline, space, tones } from '../theme';

/** Says that a file can be dropped. `usePickSpreadsheet` takes it, wherever in the window it falls. */
export function FileDropZone({ onChoose }: { onChoose(): void }) {
  const t = useText(laptopText);
  const laptop = useLaptop();
  const [over, setOver] = useState(false);
  useEffect(() => laptop?.watchDrags(setOver), [laptop]);
  return (
    <Touch onPress={() => onChoose()} style={cx(styles, 'zone', { over })}>
      <IconBox
        icon={FileSpreadsheet}
        fill={over ? 'blue' : 'green'}
        size={44}
      />
      <Text variant="title">{t(over ? 'dropNow' : 'drop')}</Text>
      <Text variant="secondary">{t('dropHint')}</Text>
    </Touch>
  );
}

const styles = StyleSheet.create({
  zone: {
    ...outline,
    borderStyle: 'dashed',
    alignItems: 'center',
    gap: 6,
    marginTop: 4,
    padding: space.wideGutter,
    backgroundColor: tones.neutral.tint,
  },
  over: { borderColor: colors.blue, backgroundColor: tones.info.tint },
});
