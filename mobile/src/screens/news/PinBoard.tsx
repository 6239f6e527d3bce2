import { type ChatMessage, excerptOf } from '@hoopbell/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import { Fragment, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import {
  Button,
  Divider,
  ErrorCallout,
  Icon,
  IconBox,
  Row,
  Sheet,
  Stack,
  Text,
  Touch,
} from '../../components';
import { useBranchFor } from '../../hooks/useAccount';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { useText } from '../../i18n';
import { newsText } from '../../i18n/news';
import { colors, size, space } from '../../theme';
import { Quote } from './Quote';
import { usePinning } from './usePinning';

/** Below this height, three pins would leave the conversation too little room. */
const ROOMY = 700;

function PinsSheet({
  pins,
  onClose,
}: {
  pins: ChatMessage[];
  onClose(): void;
}) {
  const t = useText(newsText);
  const moderated = useBranchFor('news.moderate');
  const pinning = usePinning(onClose);
  return (
    <Sheet title={t('pinnedNews')} onClose={onClose}>
      <ErrorCallout error={pinning.error} />
      {pins.map(pin => (
        <Quote key={pin.id} message={pin}>
          {pin.branchId === moderated && (
            <Button
              small
              kind="secondary"
              icon={PinOff}
              label={t('unpin')}
              name={`${t('unpin')}: ${excerptOf(pin.body)}`}
              onPress={() => pinning.run({ type: 'unpin', id: pin.id })}
            />
          )}
        </Quote>
      ))}
    </Sheet>
  );
}

/** The start of each pin, above the conversation. A tap shows them in full. */
export function PinBoard({ pins }: { pins: ChatMessage[] }) {
  const t = useText(newsText);
  const { height, fontScale } = useWindowDimensions();
  const cramped = useKeyboardShown() || height / fontScale < ROOMY;
  const [open, setOpen] = useState(false);
  if (open && pins.length === 0) setOpen(false);
  if (pins.length === 0) return null;

  return (
    <>
      <Touch onPress={() => setOpen(true)} style={styles.board}>
        <Row gap={10} align="flex-start">
          <IconBox icon={Pin} fill="yellow" size={32} />
          <Stack grow gap={4}>
            <Row spread>
              <Text variant="label" color="muted">
                {t('pinnedCount', { count: pins.length })}
              </Text>
              <Icon glyph={ChevronDown} size={16} />
            </Row>
            {(cramped ? pins.slice(0, 1) : pins).map((pin, index) => (
              <Fragment key={pin.id}>
                {index > 0 && <Divider />}
                <Text variant="secondary" bold numberOfLines={2}>
                  {excerptOf(pin.body)}
                </Text>
              </Fragment>
            ))}
          </Stack>
        </Row>
      </Touch>
      {open && <PinsSheet pins={pins} onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  board: {
    paddingHorizontal: space.gutter,
    paddingVertical: 10,
    borderBottomWidth: size.border,
    borderColor: colors.ink,
  },
});
