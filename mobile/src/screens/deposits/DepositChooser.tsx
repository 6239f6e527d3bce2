import { balanceOf, type DepositFamily } from '@hoopbell/domain';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import {
  Button,
  Callout,
  Checkbox,
  ErrorCallout,
  Loaded,
  Row,
  Stack,
  Text,
  TextField,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { depositsText } from '../../i18n/deposits';
import { space } from '../../theme';
import { namesOf } from '../tuition/names';
import { FamilyOption } from './FamilyOption';
import {
  type DepositProps,
  useDecision,
  useDepositChoice,
} from './useDepositChoice';

function Consequence({
  family,
  toBook,
  whole,
}: {
  family: DepositFamily;
  toBook: number;
  whole: boolean;
}) {
  const t = useText(depositsText);
  const f = useFormats();
  if (toBook < 0) return <Callout tone="warning" text={t('tooManyRecords')} />;
  if (toBook === 0) return <Callout tone="info" text={t('onlyLinks')} />;
  const exact = family.invoices.filter(
    ({ id }) => whole && family.exactIds.includes(id),
  );
  const paid = exact.length > 0 ? exact : family.invoices;
  const over = toBook - balanceOf(paid);
  const amount = f.won(Math.abs(over));
  if (over < 0)
    return <Callout tone="warning" text={t('leavesOwed', { amount })} />;
  if (over > 0)
    return <Callout tone="info" text={t('becomesCredit', { amount })} />;
  return (
    <Callout
      tone="success"
      text={t('paysExactly', {
        names: paid
          .map(invoice => namesOf(invoice, f.month(invoice.month)))
          .join(', '),
      })}
    />
  );
}

/** Asks whose a deposit is, with the likely families first. */
export function DepositChooser(props: DepositProps) {
  const t = useText(depositsText);
  const f = useFormats();
  const [searching, setSearching] = useState(false);
  const {
    families,
    searchField,
    searched,
    family,
    pick,
    linked,
    tick,
    toBook,
    choice,
  } = useDepositChoice(props);
  const decision = useDecision(props);

  return (
    <>
      {searching && (
        <TextField
          autoFocus
          icon={Search}
          label={t('search')}
          {...searchField}
        />
      )}
      <Loaded read={families} skeleton={[96]}>
        {({ items }) =>
          items.length > 0 ? (
            <Stack
              gap={space.chip}
              role="radiogroup"
              aria-label={t('families')}
            >
              {items.map(each => (
                <FamilyOption
                  key={each.id}
                  family={each}
                  day={props.row.day}
                  selected={each === family}
                  onPress={() => pick(each.id)}
                />
              ))}
            </Stack>
          ) : (
            <Callout
              tone="neutral"
              text={t(searched ? 'nobodyFound' : 'noFamily')}
            />
          )
        }
      </Loaded>
      {!searching && (
        <Button
          small
          kind="secondary"
          icon={Search}
          label={t(
            families.data?.items.length === 0 ? 'findFamily' : 'anotherFamily',
          )}
          onPress={() => setSearching(true)}
        />
      )}
      {family?.recorded.map(record => {
        const label = t('sameMoney', {
          amount: f.won(record.amount),
          date: f.shortDate(record.paidOn),
        });
        return (
          <Checkbox
            key={record.id}
            label={label}
            checked={linked.includes(record)}
            onChange={ticked => tick(record.id, ticked)}
          >
            <Text>{label}</Text>
          </Checkbox>
        );
      })}
      {family ? (
        <Consequence
          family={family}
          toBook={toBook}
          whole={linked.length === 0}
        />
      ) : (
        <Text variant="secondary">{t('pickFamily')}</Text>
      )}
      <ErrorCallout error={decision.error} />
      <Row gap={10} align="stretch">
        <Button
          kind="secondary"
          flex={2}
          label={t('notTuition')}
          busy={decision.isSaving('aside')}
          onPress={() => decision.save('aside')}
        />
        <Button
          main
          flex={3}
          label={t('match')}
          disabled={!choice || toBook < 0}
          busy={decision.isSaving('chosen')}
          onPress={() => decision.save('chosen', choice)}
        />
      </Row>
    </>
  );
}
