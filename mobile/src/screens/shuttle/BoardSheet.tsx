import {
  byChild,
  type DayPupil,
  matchesSearch,
  NO_NEWS,
  runsApi,
} from '@hoopbell/domain';
import LogIn from 'lucide-react-native/icons/log-in';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useRead } from '../../api/useRead';
import {
  Button,
  Loaded,
  Menu,
  MenuRow,
  Sheet,
  Text,
  TextField,
} from '../../components';
import { useText } from '../../i18n';
import { runsText } from '../../i18n/runs';
import type { RunSheetProps } from './runSheet';

const MOST_LISTED = 30;

/** Boards a child who is not on the run. Those of the run's own classes come first. */
export function BoardSheet({ run, day, conclude, onClose }: RunSheetProps) {
  const t = useText(runsText);
  const pupils = useRead(runsApi.pupils, { id: run.branchId, date: run.date });
  const [query, setQuery] = useState('');
  const listed = byChild(run.riders);
  const contacts = byChild([
    ...(day?.items.flatMap(other => other.riders) ?? []),
    ...(day?.unplaced ?? []),
  ]);
  const fits = (pupil: DayPupil) =>
    run.classTime ===
    (run.direction === 'home' ? pupil.endTime : pupil.startTime);
  const matches = (pupils.data?.items ?? [])
    .filter(
      pupil => !listed.has(pupil.childId) && matchesSearch(query, pupil.name),
    )
    .sort((a, b) => Number(fits(b)) - Number(fits(a)))
    .slice(0, MOST_LISTED);

  function board({ childId, name, sessionId, title, startTime }: DayPupil) {
    const { parentName = '', parentPhone = null } = contacts.get(childId) ?? {};
    const unplanned = {
      stopId: null,
      stopName: null,
      time: null,
      planned: false,
      reason: null,
      absenceReason: null,
      present: false,
      missing: false,
    };
    conclude([{ type: 'boarded', childId }], {
      ...NO_NEWS,
      ...unplanned,
      childId,
      name,
      sessionId,
      title,
      startTime,
      parentName,
      parentPhone,
    });
  }

  return (
    <Sheet title={t('boardAnother')} onClose={onClose}>
      <TextField
        icon={Search}
        label={t('findChild')}
        hint={t('boardAnotherHint')}
        value={query}
        onChangeText={setQuery}
      />
      <Loaded read={pupils}>
        {() =>
          matches.length === 0 ? (
            <Text color="muted">{t('noSuchPupil')}</Text>
          ) : (
            <Menu>
              {matches.map(pupil => (
                <MenuRow
                  key={pupil.sessionId + pupil.childId}
                  title={pupil.name}
                  hint={[`${pupil.startTime} ${pupil.title}`, pupil.school]
                    .filter(Boolean)
                    .join(' · ')}
                  trailing={
                    <Button
                      small
                      kind="secondary"
                      icon={LogIn}
                      label={t('boarded')}
                      name={t('forRider', {
                        name: pupil.name,
                        what: t('boarded'),
                      })}
                      onPress={() => board(pupil)}
                    />
                  }
                />
              ))}
            </Menu>
          )
        }
      </Loaded>
    </Sheet>
  );
}
