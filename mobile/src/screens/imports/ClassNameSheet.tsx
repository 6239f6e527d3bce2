import { type ImportPreview, importsApi } from '@hoopbell/domain';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useWrite } from '../../api/useWrite';
import {
  Button,
  Checkbox,
  ErrorCallout,
  Loaded,
  Sheet,
  Stack,
  Text,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { commonText } from '../../i18n/common';
import { importsText } from '../../i18n/imports';
import { useBranchClasses } from '../children/useChildren';

interface Props {
  preview: ImportPreview;
  className: ImportPreview['classNames'][number];
  onClose(): void;
}

/** A new class of this name, wide enough for the grades that the file puts in it. */
function suggestedClass({ rows }: ImportPreview, title: string) {
  const grades = [
    ...new Set(
      rows.flatMap(
        row => (row.typed.classes?.includes(title) && row.grade) || [],
      ),
    ),
  ];
  return {
    title,
    ...(grades.length > 0 && {
      gradeMin: Math.min(...grades),
      gradeMax: Math.max(...grades),
    }),
  };
}

/** Says which of the branch's classes a name in the file stands for. */
export function ClassNameSheet({
  preview,
  className: { name, classIds },
  onClose,
}: Props) {
  const t = useText(importsText);
  const common = useText(commonText);
  const f = useFormats();
  const navigation = useNavigation();
  const { read, classes } = useBranchClasses();
  const [ticked, setTicked] = useState(classIds);
  const choose = useWrite(importsApi.choose, { onSuccess: onClose });

  function tick(id: string, on: boolean) {
    const next = on
      ? [...(ticked ?? []), id]
      : (ticked ?? []).filter(each => each !== id);
    setTicked(next.length > 0 ? next : null);
  }

  return (
    <Sheet title={t('whichClass', { name })} onClose={onClose}>
      <Button
        kind="secondary"
        icon={Plus}
        label={t('createClass')}
        onPress={() => {
          onClose();
          navigation.navigate('NewClass', {
            suggested: suggestedClass(preview, name),
          });
        }}
      />
      <Text color="muted">{t('classHint')}</Text>
      <Loaded read={read} skeleton={[44, 44]}>
        {() => (
          <Stack gap={4}>
            {classes
              .filter(each => each.active)
              .map(each => (
                <Checkbox
                  key={each.id}
                  label={each.label}
                  checked={Boolean(ticked?.includes(each.id))}
                  onChange={on => tick(each.id, on)}
                >
                  <Stack grow gap={0}>
                    <Text bold>{each.title}</Text>
                    <Text variant="secondary">{`${f.weekday(each.weekday)} ${each.startTime} · ${f.won(each.monthlyFee)}`}</Text>
                  </Stack>
                </Checkbox>
              ))}
            <Checkbox
              label={t('noClass')}
              checked={ticked?.length === 0}
              onChange={on => setTicked(on ? [] : null)}
            >
              <Text>{t('noClass')}</Text>
            </Checkbox>
          </Stack>
        )}
      </Loaded>
      <ErrorCallout error={choose.error} />
      <Button
        main
        label={ticked ? common('save') : t('chooseOne')}
        disabled={!ticked}
        busy={choose.pending}
        onPress={() =>
          ticked &&
          choose.run({ id: preview.id, className: { name, classIds: ticked } })
        }
      />
    </Sheet>
  );
}
