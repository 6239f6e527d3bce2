import type { FamilyRecord } from '@hoopbell/domain';
import type { ReactNode } from 'react';
import { Loaded, Screen } from '../../components';
import { useFamilyRecord } from './useFamilyRecord';

interface Props {
  title: string;
  familyId: string;
  children(family: FamilyRecord): ReactNode;
}

/** Holds a form's screen back until the family that it starts from is read. */
export function WithFamily({ title, familyId, children }: Props) {
  const read = useFamilyRecord(familyId);
  if (read.data) return children(read.data);
  return (
    <Screen title={title} read={read}>
      <Loaded read={read}>{() => null}</Loaded>
    </Screen>
  );
}
