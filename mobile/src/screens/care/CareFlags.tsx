import { hasHealthNote } from '@hoopbell/domain';
import { Fragment, memo } from 'react';
import { Text } from '../../components';
import { useText } from '../../i18n';
import { careText } from '../../i18n/care';
import type { Color } from '../../theme';
import { useCareNote } from './CareNotes';

interface Props {
  childId: string;
  /** Leaves out how the child goes home. */
  healthOnly?: boolean;
}

/** One line for a child's row. Others may read it over a shoulder, so it says that there is a health note and no more. */
export const CareFlags = memo(({ childId, healthOnly }: Props) => {
  const t = useText(careText);
  const note = useCareNote(childId);
  if (!note) return null;

  const parts: [string, Color?][] = [];
  if (hasHealthNote(note)) parts.push([t('healthNote'), 'danger']);
  if (!healthOnly && note.mustBeMet === false) parts.push([t('mayWalk')]);
  if (!healthOnly && note.mustBeMet) {
    const relations = new Set(note.collectors.map(each => each.relation));
    parts.push([t('mustBeMet'), 'warning']);
    if (relations.size > 0) parts.push([[...relations].join(', ')]);
  }
  if (parts.length === 0) return null;

  return (
    <Text variant="secondary">
      {parts.map(([text, color], index) => (
        <Fragment key={index}>
          {index > 0 && ' · '}
          <Text variant="secondary" bold={Boolean(color)} color={color}>
            {text}
          </Text>
        </Fragment>
      ))}
    </Text>
  );
});
