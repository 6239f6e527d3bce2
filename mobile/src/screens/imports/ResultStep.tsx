import { StackActions, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import {
  Button,
  Callout,
  Footer,
  Outcome,
  Row,
  Screen,
} from '../../components';
import { useText } from '../../i18n';
import { importsText } from '../../i18n/imports';
import {
  type Committed,
  MadeCounters,
  ProblemRowsButton,
  UndoImportSheet,
} from './parts';

export function ResultStep({
  committed,
  onUndone,
}: {
  committed: Committed;
  onUndone(): void;
}) {
  const t = useText(importsText);
  const navigation = useNavigation();
  const [undoing, setUndoing] = useState(false);
  const { id, problems } = committed;
  return (
    <Screen
      title={t('title')}
      footer={
        <Footer>
          <Row gap={10} align="stretch">
            <Button
              kind="secondary"
              flex={1}
              label={t('undo')}
              onPress={() => setUndoing(true)}
            />
            <Button
              main
              flex={2}
              label={t('seeChildren')}
              onPress={() =>
                navigation.dispatch(StackActions.popTo('Children'))
              }
            />
          </Row>
        </Footer>
      }
    >
      <Outcome
        icon={Check}
        fill="green"
        title={t('done')}
        hint={t('doneHint')}
      />
      <MadeCounters counts={committed} tone="success" />
      {problems > 0 && (
        <Callout tone="warning" text={t('leftBehind', { count: problems })} />
      )}
      <ProblemRowsButton id={id} count={problems} />
      {undoing && (
        <UndoImportSheet
          committed={committed}
          onUndone={onUndone}
          onClose={() => setUndoing(false)}
        />
      )}
    </Screen>
  );
}
