import { useState } from 'react';
import { Button, Sheet, TextField } from '../../mobile/src/components';
import { strings, useFormats, useText } from '../../mobile/src/i18n';
import type { CardCheckoutProps } from '../../mobile/src/ports/checkout';
import { CARDS } from '../cards';

const cardText = strings('card', {
  title: ['Card details', '카드 정보'],
  number: ['Card number', '카드 번호'],
  badNumber: [
    'Enter the 16 digits on the card.',
    '카드 번호 16자리를 입력해 주세요.',
  ],
  pay: ['Pay {{amount}}', '{{amount}} 결제'],
});

const digitsOf = (text: string) => text.replace(/\D/g, '');

export function CardSheet({ amount, onToken, onCancel }: CardCheckoutProps) {
  const t = useText(cardText);
  const f = useFormats();
  const [number, setNumber] = useState('');
  const [error, setError] = useState<string>();

  function submit() {
    if (digitsOf(number).length !== 16) return setError(t('badNumber'));
    onToken(
      CARDS.find(card => digitsOf(card.number) === digitsOf(number))?.token ??
        'test_ok',
    );
  }

  return (
    <Sheet title={t('title')} onClose={onCancel}>
      <TextField
        label={t('number')}
        inputMode="numeric"
        autoComplete="cc-number"
        value={number}
        onChangeText={setNumber}
        error={error}
      />
      <Button
        main
        label={t('pay', { amount: f.won(amount) })}
        onPress={submit}
      />
    </Sheet>
  );
}
