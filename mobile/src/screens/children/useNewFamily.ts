import {
  deskApi,
  type FamilyRecord,
  type Input,
  normalizeMobile,
} from '@hoopbell/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useRead } from '../../api/useRead';
import { useWriteForm } from '../../api/useWriteForm';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { blankChild } from '../families/ChildFields';

type Values = Input<typeof deskApi.addFamily>;

/** The form that enters a family, or adds children to `family`, and goes on to enroll them. */
export function useNewFamily(family?: FamilyRecord) {
  const id = useAdminBranchId();
  const navigation = useNavigation();
  // Her word is about one number, so it does not outlast a correction of the number.
  const [word, setWord] = useState(
    family?.parentId ? { phone: family.phone, same: true } : undefined,
  );
  const wordOn = (number: string | null | undefined) =>
    word && word.phone === number ? word.same : undefined;
  const editor = useWriteForm(
    deskApi.addFamily,
    {
      id,
      name: '',
      phone: family?.phone ?? '',
      consent: family ? undefined : false,
      children: [blankChild],
    },
    ({ id: familyId, children }): void =>
      guard.leave(() =>
        navigation.dispatch(
          StackActions.replace('DeskEnroll', {
            familyId,
            childId: children[0]?.id,
          }),
        ),
      ),
    {
      toInput: values => ({
        ...values,
        sameFamily: wordOn(normalizeMobile(values.phone)),
        familyId: family?.id,
      }),
    },
  );
  const { control, form } = editor;
  const guard = useLeaveGuard(
    Object.keys(form.formState.dirtyFields).length > 0,
  );
  const children = useFieldArray({ control, name: 'children' });
  const phone = normalizeMobile(useWatch({ control, name: 'phone' }));
  const holder = useRead(
    deskApi.numberHolder,
    phone && !family ? { id, phone } : null,
  ).data;

  return {
    ...editor,
    guard,
    children: children.fields,
    addChild: () => children.append(blankChild as Values['children'][number]),
    removeChild: children.remove,
    holder,
    sameFamily:
      wordOn(phone) ?? (holder?.account?.confirmed ? undefined : false),
    saySameFamily(same: boolean) {
      if (phone) setWord({ phone, same });
      form.clearErrors('phone');
    },
  };
}
