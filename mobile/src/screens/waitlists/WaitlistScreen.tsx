import { type PlaceInLine, sentences, waitlistApi } from '@hoopbell/domain';
import Hourglass from 'lucide-react-native/icons/hourglass';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  Card,
  ConfirmSheet,
  EmptyState,
  Footer,
  Loaded,
  Menu,
  Screen,
  Section,
  useToast,
} from '../../components';
import { useText } from '../../i18n';
import { waitlistText } from '../../i18n/waitlist';
import type { ScreenProps } from '../../navigation/routes';
import { ClassSummary } from '../enrollment/ClassSummary';
import { AddToLineSheet } from './AddToLineSheet';
import { FormerRow, WaitingCard } from './PlaceRows';

export function WaitlistScreen({ route }: ScreenProps<'Waitlist'>) {
  const t = useText(waitlistText);
  const toast = useToast();
  const { classId: id } = route.params;
  const read = useRead(waitlistApi.line, { id });
  const [adding, setAdding] = useState(false);
  const [changing, setChanging] = useState<PlaceInLine>();
  const step = useWrite(waitlistApi.place, {
    onError: error => toast(error.message, 'failure'),
  });
  const full = read.data?.academyClass.seatsLeft === 0;

  return (
    <Screen
      title={t('line')}
      read={read}
      footer={
        full && (
          <Footer>
            <Button
              main
              icon={UserPlus}
              label={t('add')}
              onPress={() => setAdding(true)}
            />
          </Footer>
        )
      }
    >
      <Loaded read={read} skeleton={[92, 124, 124]}>
        {({ academyClass, items }) => {
          const waiting = items.filter(place => !place.outcome);
          const gone = items.filter(place => place.outcome);
          return (
            <>
              <Card main>
                <ClassSummary academyClass={academyClass} />
              </Card>
              {waiting.length === 0 ? (
                <EmptyState
                  icon={Hourglass}
                  title={t('nobody')}
                  hint={t('nobodyHint')}
                />
              ) : (
                <Section title={t('waiting', { count: waiting.length })}>
                  {waiting.map(place => (
                    <WaitingCard
                      key={place.childId}
                      place={place}
                      last={place.position === waiting.length}
                      onStep={by =>
                        step.run({
                          id,
                          childId: place.childId,
                          position: place.position + by,
                          shown: { position: place.position },
                        })
                      }
                      onRemove={() => setChanging(place)}
                    />
                  ))}
                </Section>
              )}
              {gone.length > 0 && (
                <Section title={t('lately')}>
                  <Menu>
                    {gone.map(place => (
                      <FormerRow
                        key={place.childId}
                        place={place}
                        onPutBack={() => setChanging(place)}
                      />
                    ))}
                  </Menu>
                </Section>
              )}
            </>
          );
        }}
      </Loaded>
      {adding && (
        <AddToLineSheet classId={id} onClose={() => setAdding(false)} />
      )}
      {changing && (
        <InOrOutSheet
          classId={id}
          place={changing}
          full={full}
          onClose={() => setChanging(undefined)}
        />
      )}
    </Screen>
  );
}

interface InOrOutProps {
  classId: string;
  place: PlaceInLine;
  full: boolean;
  onClose(): void;
}

/** Takes a waiting child out of the line, or puts one back where they stood. */
function InOrOutSheet({ classId: id, place, full, onClose }: InOrOutProps) {
  const t = useText(waitlistText);
  const toast = useToast();
  const { childId, childName: name, position } = place;
  const back = place.outcome !== null;
  const save = useWrite(waitlistApi.place, {
    onSuccess() {
      toast(t(back ? 'joined' : 'leftDone', { name, position }));
      onClose();
    },
  });
  const [was, next] = back ? [null, position] : [position, null];
  const word = back ? 'putBack' : 'remove';
  return (
    <ConfirmSheet
      kind={back ? 'primary' : 'danger'}
      title={t(`${word}Name`, { name })}
      message={sentences(
        t(`${word}Message`, { name, position }),
        back && !full && !place.obstacle && t('seatIsFree'),
      )}
      confirmLabel={t(word)}
      action={save}
      onConfirm={() =>
        save.run({ id, childId, position: next, shown: { position: was } })
      }
      onClose={onClose}
    />
  );
}
