import { type FamilyRecord, MAX_CHILDREN } from '@hoopbell/domain';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import {
  Button,
  Callout,
  Card,
  FieldError,
  FormField,
  FormFooter,
  IconButton,
  Link,
  Row,
  Screen,
  Text,
} from '../../components';
import { useText } from '../../i18n';
import { childrenText } from '../../i18n/children';
import type { ScreenProps } from '../../navigation/routes';
import { ChildFields, DESK_ORDER } from '../families/ChildFields';
import { ConsentField } from './ConsentField';
import { SameFamilyChoice, whoIs } from './SameFamilyChoice';
import { useNewFamily } from './useNewFamily';
import { WithFamily } from './WithFamily';

export function NewFamilyScreen({ route }: ScreenProps<'NewFamily'>) {
  const t = useText(childrenText);
  const familyId = route.params?.familyId;
  if (!familyId) return <NewFamilyForm />;
  return (
    <WithFamily title={t('addSibling')} familyId={familyId}>
      {family => <NewFamilyForm family={family} />}
    </WithFamily>
  );
}

function NewFamilyForm({ family }: { family?: FamilyRecord }) {
  const t = useText(childrenText);
  const editor = useNewFamily(family);
  const { form, control, children, holder } = editor;
  const [detailed, setDetailed] = useState(false);

  return (
    <Screen
      title={t(family ? 'addSibling' : 'addFamily')}
      subtitle={family?.name}
      footer={
        <FormFooter
          error={editor.error}
          label={t('toClasses')}
          busy={editor.pending}
          onPress={editor.submit}
        />
      }
    >
      {family ? (
        <FieldError error={form.formState.errors.phone?.message} />
      ) : (
        <>
          <FormField
            control={control}
            name="phone"
            label={t('phone')}
            inputMode="tel"
            autoComplete="off"
          />
          {holder?.account && (
            <SameFamilyChoice
              account={holder.account}
              value={editor.sameFamily}
              onChange={editor.saySameFamily}
            />
          )}
          {holder?.family && (
            <Callout
              tone="info"
              text={t('knownNumber', { who: whoIs(holder.family) })}
            />
          )}
          <FormField
            control={control}
            name="name"
            label={t('guardianName')}
            autoCapitalize="words"
            autoComplete="off"
            autoCorrect={false}
          />
        </>
      )}
      {children.map(({ id }, at) => (
        <Card key={id}>
          {children.length > 1 && (
            <Row spread>
              <Text variant="title">{t('nthChild', { number: at + 1 })}</Text>
              <IconButton
                bare
                icon={X}
                label={t('removeNth', { number: at + 1 })}
                onPress={() => editor.removeChild(at)}
              />
            </Row>
          )}
          <ChildFields
            form={form}
            prefix={`children.${at}.`}
            nameLabel={t('childName')}
            only={detailed ? DESK_ORDER : DESK_ORDER.slice(0, 2)}
          />
          {!detailed && (
            <Link label={t('moreDetails')} onPress={() => setDetailed(true)} />
          )}
        </Card>
      ))}
      {children.length < MAX_CHILDREN && (
        <Button
          kind="secondary"
          icon={Plus}
          label={t('addSibling')}
          onPress={editor.addChild}
        />
      )}
      {!family && <ConsentField control={control} name="consent" />}
      {editor.guard.sheet}
    </Screen>
  );
}
