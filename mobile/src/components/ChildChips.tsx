import { useChosenChild } from '../hooks/useChosenChild';
import { useFormats, useText } from '../i18n';
import { commonText } from '../i18n/common';
import { useAppDispatch } from '../store';
import { childChosen } from '../store/session';
import { Chips } from './Chips';

export function ChildChips() {
  const t = useText(commonText);
  const f = useFormats();
  const dispatch = useAppDispatch();
  const { children, child } = useChosenChild();
  const options = (children.data?.items ?? []).map(({ id, name, grade }) => ({
    value: id,
    label: `${name} · ${f.grade(grade)}`,
  }));
  return (
    <Chips
      label={t('children')}
      options={options}
      value={child?.id}
      onChange={id => dispatch(childChosen(id))}
    />
  );
}
