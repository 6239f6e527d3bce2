import { monthOf, type PlaceInLine, seoulDay } from '@hoopbell/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Phone from 'lucide-react-native/icons/phone';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { StyleSheet, View } from 'react-native';
import {
  Badge,
  Button,
  Callout,
  Card,
  IconButton,
  MenuRow,
  Row,
  Stack,
  Text,
} from '../../components';
import { useDial } from '../../hooks/useDial';
import { useToday } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { waitlistText } from '../../i18n/waitlist';
import { colors, cx, outline, size, space } from '../../theme';

interface Props {
  place: PlaceInLine;
  last: boolean;
  onStep(by: 1 | -1): void;
  onRemove(): void;
}

export function WaitingCard({ place, last, onStep, onRemove }: Props) {
  const t = useText(waitlistText);
  const common = useText(commonText);
  const f = useFormats();
  const dial = useDial();
  const thisMonth = monthOf(useToday());
  const { childName: name, position, phone, fromMonth, obstacle } = place;
  const facts = [
    place.parentName,
    t('since', { date: f.shortDate(seoulDay(place.since)) }),
    fromMonth > thisMonth && t('notBefore', { month: f.month(fromMonth) }),
  ];
  return (
    <Card role="group" aria-label={`${t('number', { position })} ${name}`}>
      <Row gap={space.gap}>
        <View style={cx(styles, 'number', { first: position === 1 })}>
          <Text variant="header">{position}</Text>
        </View>
        <Stack grow gap={0}>
          <Text variant="title">{`${name} · ${f.grade(place.grade)}`}</Text>
          <Text variant="secondary">{facts.filter(Boolean).join(' · ')}</Text>
        </Stack>
      </Row>
      {obstacle !== null && (
        <Callout tone="warning" text={t('passedOver', { reason: obstacle })} />
      )}
      <Row>
        <Row grow>
          <IconButton
            icon={ArrowUp}
            label={t('up', { name })}
            disabled={position === 1}
            onPress={() => onStep(-1)}
          />
          <IconButton
            icon={ArrowDown}
            label={t('down', { name })}
            disabled={last}
            onPress={() => onStep(1)}
          />
        </Row>
        {phone !== null && (
          <IconButton
            icon={Phone}
            label={common('call', { name: place.parentName })}
            onPress={() => dial(phone)}
          />
        )}
        <IconButton
          icon={UserMinus}
          label={t('removeName', { name })}
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
}

export function FormerRow({
  place: { childName: name, outcome },
  onPutBack,
}: {
  place: PlaceInLine;
  onPutBack(): void;
}) {
  const t = useText(waitlistText);
  const hasSeat = outcome === 'offered' || outcome === 'taken';
  return (
    <MenuRow
      title={name}
      hint={outcome && !hasSeat ? t(outcome) : undefined}
      trailing={
        hasSeat ? (
          <Badge
            fill={outcome === 'taken' ? 'green' : 'yellow'}
            label={t(outcome)}
          />
        ) : (
          <Button
            small
            kind="secondary"
            label={t('putBack')}
            name={t('putBackName', { name })}
            onPress={onPutBack}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  number: {
    ...outline,
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  first: { backgroundColor: colors.yellow },
});
