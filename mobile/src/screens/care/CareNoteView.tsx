import { type CareNote, hasHealthNote } from '@hoopbell/domain';
import Footprints from 'lucide-react-native/icons/footprints';
import Handshake from 'lucide-react-native/icons/handshake';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Phone from 'lucide-react-native/icons/phone';
import {
  Callout,
  Card,
  IconBox,
  IconButton,
  Menu,
  MenuRow,
  Row,
  Stack,
  Text,
} from '../../components';
import { useDial } from '../../hooks/useDial';
import { useText } from '../../i18n';
import { careText } from '../../i18n/care';
import { commonText } from '../../i18n/common';
import { space } from '../../theme';

export function CareNoteView({ note }: { note: CareNote }) {
  const t = useText(careText);
  const common = useText(commonText);
  const dial = useDial();
  const { mustBeMet, collectors } = note;
  const saysHowHome = mustBeMet !== null || collectors.length > 0;
  if (!hasHealthNote(note) && !saysHowHome)
    return <Text variant="secondary">{t('none')}</Text>;

  return (
    <>
      {hasHealthNote(note) && (
        <Card tone="danger">
          <Row gap={space.gap} align="flex-start">
            <IconBox icon={HeartPulse} fill="red" />
            <Stack grow gap={space.chip}>
              {(['allergies', 'conditions'] as const)
                .filter(part => note[part])
                .map(part => (
                  <Stack key={part} gap={0}>
                    <Text variant="label" color="danger">
                      {t(part)}
                    </Text>
                    <Text bold>{note[part]}</Text>
                  </Stack>
                ))}
            </Stack>
          </Row>
        </Card>
      )}
      {note.needsCheck && <Callout tone="warning" text={t('unchecked')} />}
      {saysHowHome && (
        <Menu>
          {mustBeMet === true && (
            <MenuRow icon={Handshake} fill="orange" title={t('mustBeMet')} />
          )}
          {mustBeMet === false && (
            <MenuRow icon={Footprints} fill="green" title={t('mayWalk')} />
          )}
          {collectors.map(({ name, relation, phone }, index) => (
            <MenuRow
              key={index}
              title={name}
              hint={[t('mayCollect', { relation }), phone]
                .filter(Boolean)
                .join('\n')}
              trailing={
                phone && (
                  <IconButton
                    icon={Phone}
                    label={common('call', { name })}
                    onPress={() => dial(phone)}
                  />
                )
              }
            />
          ))}
        </Menu>
      )}
    </>
  );
}
