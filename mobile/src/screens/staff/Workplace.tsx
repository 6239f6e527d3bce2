import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  ChoiceCard,
  Icon,
  IconBox,
  Row,
  Sheet,
  Stack,
  Text,
  Touch,
} from '../../components';
import { useAccount, useWorkplace } from '../../hooks/useAccount';
import { useLatestAccount } from '../../hooks/useLatestAccount';
import { useWorkplaceSwitch } from '../../hooks/useWorkplaceSwitch';
import { useFormats, useText } from '../../i18n';
import { staffText } from '../../i18n/staff';
import { dutyLooks, useDutyName } from './DutyPicker';

export function WorkplaceSheet({ onClose }: { onClose(): void }) {
  const t = useText(staffText);
  const f = useFormats();
  const dutyName = useDutyName();
  const { workplaces, adminBranchId } = useLatestAccount();
  const workAt = useWorkplaceSwitch();
  return (
    <Sheet title={t('switchTitle')} onClose={onClose}>
      <Stack role="radiogroup" aria-label={t('switchTitle')}>
        {workplaces.map(({ id, name, duty }) => (
          <ChoiceCard
            key={id}
            title={f.branch(name)}
            hint={dutyName(duty)}
            trailing={<IconBox {...dutyLooks[duty]} />}
            selected={id === adminBranchId}
            onPress={() =>
              id === adminBranchId ? onClose() : workAt.run({ branchId: id })
            }
          />
        ))}
      </Stack>
    </Sheet>
  );
}

/** The branch being worked at, for a header. With duties at several, it switches between them. */
export function WorkplaceLine({ name }: { name?: string }) {
  const t = useText(staffText);
  const f = useFormats();
  const { workplaces } = useAccount();
  const stored = useWorkplace()?.name;
  const [choosing, setChoosing] = useState(false);
  const shown = name ?? stored;
  if (!shown) return null;
  if (workplaces.length < 2)
    return <Text variant="secondary">{f.branch(shown)}</Text>;
  return (
    <>
      <Touch
        aria-label={`${f.branch(shown)}: ${t('switch')}`}
        onPress={() => setChoosing(true)}
        style={styles.line}
      >
        <Row gap={4}>
          <Icon glyph={MapPin} size={14} color="blue" />
          <Text variant="secondary" bold color="blue">
            {f.branch(shown)}
          </Text>
          <Icon glyph={ChevronDown} size={16} color="blue" />
        </Row>
      </Touch>
      {choosing && <WorkplaceSheet onClose={() => setChoosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  // As tall as a thumb to touch, and as one line of text in the header.
  line: { marginVertical: -13, alignSelf: 'flex-start', maxWidth: '100%' },
});
