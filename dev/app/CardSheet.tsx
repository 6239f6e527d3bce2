import { monthOf } from '@hoopbell/domain';
import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import {
  Button,
  Icon,
  Row,
  Sheet,
  Stack,
  Text,
  TextField,
} from '../../mobile/src/components';
import { useToday } from '../../mobile/src/hooks/useNow';
import { strings, useFormats, useText } from '../../mobile/src/i18n';
import type { CardCheckoutProps } from '../../mobile/src/ports/checkout';
import { space } from '../../mobile/src/theme';
import { type CardEntry, cardFaults, shapeEntry, tokenFor } from '../cards';

const cardText = strings('card', {
  title: ['Card details', '카드 정보'],
  number: ['Card number', '카드 번호'],
  expiry: ['Expiry', '유효기간'],
  cvc: ['CVC', 'CVC'],
  badNumber: ['Check the number on the card.', '카드 번호를 확인해 주세요.'],
  badExpiry: ['Enter month and year.', '월과 연도를 입력해 주세요.'],
  expired: ['This card has expired.', '유효기간이 지났습니다.'],
  badCvc: ['Enter 3 or 4 digits.', '3~4자리를 입력해 주세요.'],
  private: [
    'HoopBell never sees or stores your card number.',
    'HoopBell은 카드 번호를 보거나 저장하지 않습니다.',
  ],
  pay: ['Pay {{amount}}', '{{amount}} 결제'],
  save: ['Save card', '카드 등록'],
});

export function CardSheet({ amount, onToken, onCancel }: CardCheckoutProps) {
  const t = useText(cardText);
  const f = useFormats();
  const [entry, setEntry] = useState({ number: '', expiry: '', cvc: '' });
  const [submitted, setSubmitted] = useState(false);
  const faults = cardFaults(entry, monthOf(useToday()));

  function submit() {
    setSubmitted(true);
    if (!Object.values(faults).some(Boolean)) onToken(tokenFor(entry.number));
  }

  const bound = (name: keyof CardEntry) => ({
    label: t(name),
    value: entry[name],
    error: submitted && faults[name] ? t(faults[name]) : undefined,
    inputMode: 'numeric' as const,
    onSubmitEditing: submit,
    onChangeText: (text: string) =>
      setEntry(typed => ({ ...typed, [name]: shapeEntry[name](text) })),
  });

  return (
    <Sheet title={t('title')} onClose={onCancel}>
      <TextField
        {...bound('number')}
        autoFocus
        autoComplete="cc-number"
        placeholder="0000 0000 0000 0000"
      />
      <Row gap={space.gap} align="flex-start">
        <Stack grow>
          <TextField
            {...bound('expiry')}
            autoComplete="cc-exp"
            placeholder="MM/YY"
          />
        </Stack>
        <Stack grow>
          <TextField
            {...bound('cvc')}
            secureTextEntry
            autoComplete="cc-csc"
            placeholder="000"
          />
        </Stack>
      </Row>
      <Row>
        <Icon glyph={Lock} size={16} color="muted" />
        <Text variant="secondary">{t('private')}</Text>
      </Row>
      <Button
        main
        label={amount > 0 ? t('pay', { amount: f.won(amount) }) : t('save')}
        onPress={submit}
      />
    </Sheet>
  );
}
