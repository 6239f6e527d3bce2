import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { Chips, Sheet } from '../../components';
import { useText } from '../../i18n';
import { reportsText } from '../../i18n/reports';
import { Dropdown } from '../enrollment/Dropdown';
import type { ReportView } from './useReport';

/** For someone who manages several branches: all of them, or one. It does not change where she is working. */
export function ReportScopeChoice({
  view,
  onChange,
}: {
  view: ReportView;
  onChange(branchId: string | undefined): void;
}) {
  const t = useText(reportsText);
  const [choosing, setChoosing] = useState(false);
  if (view.branches.length < 2) return null;
  return (
    <>
      <Dropdown
        icon={MapPin}
        label={t('reportOn')}
        value={view.where ?? t('reportOn')}
        onPress={() => setChoosing(true)}
      />
      {choosing && (
        <Sheet title={t('reportOn')} onClose={() => setChoosing(false)}>
          <Chips
            label={t('reportOn')}
            options={[
              { value: null, label: t('allBranches') },
              ...view.branches.map(({ id, name }) => ({
                value: id,
                label: name,
              })),
            ]}
            value={view.ofAll ? null : view.asked.id}
            onChange={id => {
              setChoosing(false);
              onChange(id ?? undefined);
            }}
          />
        </Sheet>
      )}
    </>
  );
}
