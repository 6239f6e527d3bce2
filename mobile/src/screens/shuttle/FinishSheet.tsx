import { useState } from 'react';
import { Button, Card, Checkbox, Sheet, Text } from '../../components';
import { useText } from '../../i18n';
import { runsText } from '../../i18n/runs';
import { useFinishBar } from './RunFooter';
import type { RunSheetProps } from './runSheet';

const CHECKS = ['belts', 'emptyVan'] as const;

export function FinishSheet({ run, conclude, onClose }: RunSheetProps) {
  const t = useText(runsText);
  const [checked, setChecked] = useState({ belts: false, emptyVan: false });
  // Another phone may board a child while this is open.
  const bar =
    useFinishBar(run) ??
    (checked.belts && checked.emptyVan ? null : t('confirmBoth'));

  return (
    <Sheet title={t('finishTitle')} onClose={onClose}>
      <Card>
        {CHECKS.map(check => (
          <Checkbox
            key={check}
            label={t(check)}
            checked={checked[check]}
            onChange={value => setChecked({ ...checked, [check]: value })}
          >
            <Text bold>{t(check)}</Text>
          </Checkbox>
        ))}
      </Card>
      <Button
        main
        label={bar ?? t('finishNow')}
        disabled={bar !== null}
        onPress={() =>
          conclude([
            {
              type: 'finished',
              beltsChecked: checked.belts,
              vanChecked: checked.emptyVan,
            },
          ])
        }
      />
    </Sheet>
  );
}
