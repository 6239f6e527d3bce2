import { claimEnd, mayClaim, type Payable, tuitionApi } from '@hoopbell/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Landmark from 'lucide-react-native/icons/landmark';
import Phone from 'lucide-react-native/icons/phone';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  Callout,
  Card,
  Detail,
  Divider,
  ErrorCallout,
  IconBox,
  Row,
  Section,
  Stack,
  Text,
} from '../../components';
import { useDial } from '../../hooks/useDial';
import { useNow } from '../../hooks/useNow';
import { useFormats, useText } from '../../i18n';
import { tuitionText, useTuitionWords } from '../../i18n/tuition';
import { space } from '../../theme';
import { useTakesCards } from './useCheckout';

/** The branch's account, and the parent's word that the money is on its way. */
export function Transfer({ bill }: { bill: Payable }) {
  const t = useText(tuitionText);
  const word = useTuitionWords();
  const f = useFormats();
  const dial = useDial();
  const takesCards = useTakesCards();
  const { id, bank, branchPhone, claimOpen, claimedAt } = bill;
  const claimable = mayClaim(claimedAt, useNow());
  const claim = useWrite(
    claimOpen ? tuitionApi.withdrawClaim : tuitionApi.claimTransfer,
  );

  return (
    <Section title={word('bank_transfer')}>
      {claimOpen && claimedAt && (
        <Callout
          tone="info"
          icon={Hourglass}
          text={t('claimedHint', { time: f.moment(claimEnd(claimedAt)) })}
        />
      )}
      {!claimOpen && claimedAt && !claimable && (
        <Callout tone="warning" text={t('claimSpent')} />
      )}
      <Card>
        {bank ? (
          <>
            <Row gap={space.gap}>
              <IconBox icon={Landmark} fill="yellow" />
              <Stack grow gap={0}>
                <Text variant="secondary">{bank.name}</Text>
                <Text selectable variant="header">
                  {bank.account}
                </Text>
              </Stack>
            </Row>
            <Divider />
            <Detail label={t('holder')} value={bank.holder} />
            <Detail label={t('sendAs')} value={bill.childName} />
          </>
        ) : (
          <Text color="muted">{t('payAtDesk')}</Text>
        )}
        <ErrorCallout error={claim.error} />
        {claimOpen || (bank && claimable) ? (
          <Button
            kind={takesCards || claimOpen ? 'secondary' : 'primary'}
            label={t(claimOpen ? 'notSent' : 'sent')}
            busy={claim.pending}
            onPress={() => claim.run({ id })}
          />
        ) : (
          branchPhone && (
            <Button
              kind="secondary"
              icon={Phone}
              label={t('callBranch')}
              onPress={() => dial(branchPhone)}
            />
          )
        )}
        {bank && claimable && !claimOpen && (
          <Text variant="secondary">{t('sentHint')}</Text>
        )}
      </Card>
    </Section>
  );
}
