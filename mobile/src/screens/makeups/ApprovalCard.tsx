import { type Makeup, makeupsApi } from '@hoopbell/domain';
import Check from 'lucide-react-native/icons/check';
import Phone from 'lucide-react-native/icons/phone';
import { useWrite } from '../../api/useWrite';
import { Button, IconButton, Row, useToast } from '../../components';
import { useDial } from '../../hooks/useDial';
import { useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { makeupsText } from '../../i18n/makeups';
import { DeclineButton } from './DeclineButton';
import { MakeupCard } from './MakeupCard';

export function ApprovalCard({ makeup }: { makeup: Makeup }) {
  const t = useText(makeupsText);
  const common = useText(commonText);
  const toast = useToast();
  const dial = useDial();

  const { id, targetSessionId, childName: name, parentPhone } = makeup;
  // A refusal often takes the card off the list, so a toast tells of it.
  const approve = useWrite(makeupsApi.approve, {
    onSuccess: () => toast(t('approvedFor', { name })),
    onError: ({ message }) =>
      toast(t('notApproved', { why: message }), 'failure'),
  });

  return (
    <MakeupCard
      forStaff
      makeup={makeup}
      corner={
        parentPhone && (
          <IconButton
            icon={Phone}
            label={common('call', { name: makeup.parentName })}
            onPress={() => dial(parentPhone)}
          />
        )
      }
    >
      <Row gap={10} align="stretch">
        <DeclineButton kind="decline" makeup={makeup} />
        <Button
          flex={2}
          icon={Check}
          label={t('approve')}
          name={t('approveFor', { name })}
          busy={approve.pending}
          onPress={() => approve.run({ id, targetSessionId })}
        />
      </Row>
      <DeclineButton kind="another" makeup={makeup} />
    </MakeupCard>
  );
}
