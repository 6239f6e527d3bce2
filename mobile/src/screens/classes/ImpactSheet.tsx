import type { Impact } from '@hoopbell/domain';
import type { ComponentProps } from 'react';
import type { Read } from '../../api/useRead';
import { ConfirmSheet } from '../../components';
import { ImpactList, type ImpactTopic } from './ImpactList';

interface Props extends Omit<ComponentProps<typeof ConfirmSheet>, 'onConfirm'> {
  read: Read<Impact>;
  topics: readonly ImpactTopic[];
  onConfirm(shownImpact: string): void;
}

/** A sheet that confirms nothing until it can say whom the change touches. */
export function ImpactSheet({
  read,
  topics,
  action,
  onConfirm,
  children,
  ...sheet
}: Props) {
  const { data: impact, error } = read;
  return (
    <ConfirmSheet
      {...sheet}
      action={impact ? action : { pending: !error, error }}
      onConfirm={() => (impact ? onConfirm(impact.digest) : read.refetch())}
    >
      {children}
      {impact && <ImpactList impact={impact} topics={topics} />}
    </ConfirmSheet>
  );
}
