import {
  type Child,
  deskApi,
  type FamilyRecord,
  type Input,
  LAST_GRADE,
} from '@hoopbell/domain';
import { StackActions, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useWrite } from '../../api/useWrite';
import {
  Callout,
  ConfirmSheet,
  Menu,
  MenuRow,
  useToast,
} from '../../components';
import { EditScreen } from '../../components/EditScreen';
import { useEditForm } from '../../hooks/useEditForm';
import { useText } from '../../i18n';
import { childrenText } from '../../i18n/children';
import { commonText } from '../../i18n/common';
import type { ScreenProps } from '../../navigation/routes';
import { ChildFields, DESK_ORDER } from '../families/ChildFields';
import { asTyped, changesFrom } from '../families/fieldsAt';
import { NoSuchPageScreen } from '../system/NoSuchPageScreen';
import { WithFamily } from './WithFamily';

type Values = Input<typeof deskApi.correctChild>;

export function CorrectChildScreen({ route }: ScreenProps<'CorrectChild'>) {
  const t = useText(childrenText);
  const { familyId, childId } = route.params;
  return (
    <WithFamily title={t('childDetails')} familyId={familyId}>
      {family => <AsOpened family={family} childId={childId} />}
    </WithFamily>
  );
}

/** Keeps the child as first read, so that the form outlasts the child's removal. */
function AsOpened(props: { family: FamilyRecord; childId: string }) {
  const [family] = useState(props.family);
  const child = family.children.find(each => each.id === props.childId);
  return child ? (
    <ChildForm family={family} child={child} />
  ) : (
    <NoSuchPageScreen />
  );
}

function useChildCorrection(
  family: FamilyRecord,
  { id, name, birthDate, gender, school, district, grade, schoolYear }: Child,
) {
  const t = useText(childrenText);
  const toast = useToast();
  const navigation = useNavigation();
  const opened: Values = {
    id,
    name,
    gender,
    school,
    district,
    schoolYear,
    birthDate: asTyped(birthDate ?? ''),
    grade: grade > LAST_GRADE ? undefined : grade,
  };
  const editor = useEditForm<Values, unknown>(
    deskApi.correctChild,
    opened,
    () => t('saved'),
    values => ({ ...changesFrom(opened, values), id }),
  );
  const isLast = family.children.length === 1;
  const removal = useWrite(deskApi.removeChild, {
    onSuccess() {
      toast(t('removed', { name }));
      // With its last child, the family's page is gone too.
      const fromFamily =
        navigation.getState()?.routes.at(-2)?.name === 'Family';
      editor.guard.leave(() =>
        navigation.dispatch(StackActions.pop(isLast && fromFamily ? 2 : 1)),
      );
    },
  });
  return { editor, removal, erasesFamily: isLast && !family.parentId };
}

function ChildForm({ family, child }: { family: FamilyRecord; child: Child }) {
  const t = useText(childrenText);
  const common = useText(commonText);
  const { editor, removal, erasesFamily } = useChildCorrection(family, child);
  const [removing, setRemoving] = useState(false);
  const { id, name } = child;
  return (
    <EditScreen
      title={t('childDetails')}
      editor={editor}
      saveLabel={common('save')}
    >
      <ChildFields
        form={editor.form}
        nameLabel={t('childName')}
        only={DESK_ORDER}
      />
      <Menu>
        <MenuRow
          danger
          icon={Trash}
          title={t('removeChild', { name })}
          onPress={() => setRemoving(true)}
        />
      </Menu>
      {removing && (
        <ConfirmSheet
          title={t('removeChild', { name })}
          message={t('removeMessage', { name })}
          confirmLabel={t('remove')}
          action={removal}
          onConfirm={() => removal.run({ id })}
          onClose={() => setRemoving(false)}
        >
          {erasesFamily && <Callout tone="warning" text={t('removesFamily')} />}
        </ConfirmSheet>
      )}
    </EditScreen>
  );
}
