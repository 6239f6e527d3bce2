import { correctedSince, distinctName, type Roster } from '@hoopbell/domain';
import { Callout } from '../../components';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFailureText } from '../../hooks/useFailureText';
import { useText } from '../../i18n';
import { sessionsText } from '../../i18n/sessions';
import { rosterSaveText } from '../../i18n/rosterSave';
import type { Tone } from '../../theme';
import { useNames } from './useNames';
import type { RosterSave } from './useRosterSave';

interface Props {
  roster: Roster;
  save: RosterSave;
  /** The last save went through, and nothing has been tapped since. */
  finished: boolean;
}

/** Says how the last save stands. */
export function SaveReport({ roster, save, finished }: Props) {
  const t = useText(rosterSaveText);
  const admin = useText(sessionsText);
  const names = useNames();
  const cause = useFailureText(save.error);
  const { recovered, consent } = save;
  const corrected = correctedSince(roster.items, recovered?.changes ?? []);
  const reports: { tone: Tone; text: string }[] = [];

  function report(tone: Tone, ...sentences: (string | false | undefined)[]) {
    const text = sentences.filter(Boolean).join(' ');
    if (text) reports.push({ tone, text });
  }

  report(
    'info',
    recovered?.unprompted && t('foundStored'),
    corrected.length > 0 &&
      t('correctedSince', { names: names(corrected.map(distinctName)) }),
  );
  if (save.inDoubt)
    report('warning', t('unanswered'), !save.error?.inDoubt && cause);
  else if (save.failed) report('danger', admin('draftKept'), cause);
  else if (finished && consent.leftOut.length > 0)
    report(
      'warning',
      t('leftOut', { names: names(consent.leftOut.map(child => child.name)) }),
      save.data?.sentAny !== false && t('othersSaved'),
    );
  else if (finished) report('success', admin('allSaved'));

  useAnnouncement(reports.map(({ text }) => text).join(' ') || undefined);
  return reports.map(each => <Callout key={each.tone} {...each} />);
}
