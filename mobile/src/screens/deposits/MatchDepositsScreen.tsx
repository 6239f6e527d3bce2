import { depositsApi } from '@hoopbell/domain';
import CheckCheck from 'lucide-react-native/icons/check-check';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Landmark from 'lucide-react-native/icons/landmark';
import Search from 'lucide-react-native/icons/search';
import { useRead } from '../../api/useRead';
import {
  Badge,
  FormFooter,
  HeroCard,
  Link,
  Loaded,
  Menu,
  MenuRow,
  Screen,
  Section,
} from '../../components';
import { FilePasswordSheet } from '../../components/FilePasswordSheet';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useLaptop } from '../../hooks/useLaptop';
import { useOnward } from '../../hooks/useOnward';
import { useFormats, useText } from '../../i18n';
import { depositsText } from '../../i18n/deposits';
import type { ScreenProps } from '../../navigation/routes';
import { BankColumnsSheet } from './BankColumnsSheet';
import { useDepositWords } from './useDepositWords';
import { useStatementUpload } from './useStatementUpload';

const STEPS = [
  { step: 'download', icon: Landmark, fill: 'orange' },
  { step: 'check', icon: Search, fill: 'yellow' },
  { step: 'bookAll', icon: CheckCheck, fill: 'green' },
] as const;

export function MatchDepositsScreen({
  navigation,
}: ScreenProps<'MatchDeposits'>) {
  const t = useText(depositsText);
  const f = useFormats();
  const words = useDepositWords();
  const laptop = useLaptop();
  const onward = useOnward();
  const read = useRead(depositsApi.statements, { id: useAdminBranchId() });
  const show = (statementId: string) =>
    navigation.navigate('Statement', { statementId });
  const upload = useStatementUpload(id => onward(() => show(id)));

  return (
    <Screen
      title={t('title')}
      read={read}
      footer={
        <FormFooter
          icon={FileSpreadsheet}
          label={t('chooseFile')}
          error={upload.error}
          busy={upload.pending}
          onPress={upload.chooseFile}
        />
      }
    >
      <HeroCard
        label={t('heroLabel')}
        title={t('heroTitle')}
        detail={t('heroDetail')}
      />
      {laptop && <laptop.FileDropZone onChoose={upload.chooseFile} />}
      <Loaded read={read} skeleton={[64]}>
        {({ items }) =>
          items.length > 0 && (
            <Section title={t('earlier')}>
              <Menu>
                {items.map(
                  ({ id, firstDay, lastDay, deposits, open, createdAt }) => (
                    <MenuRow
                      key={id}
                      title={words.period(firstDay, lastDay)}
                      hint={`${t('deposits', { count: deposits })} · ${t('uploaded', { time: f.moment(createdAt) })}`}
                      trailing={
                        open > 0 ? (
                          <Badge
                            fill="yellow"
                            label={t('open', { count: open })}
                          />
                        ) : (
                          <Badge fill="green" label={t('allDone')} />
                        )
                      }
                      onPress={() => show(id)}
                    />
                  ),
                )}
              </Menu>
            </Section>
          )
        }
      </Loaded>
      <Section title={t('how')}>
        <Menu>
          {STEPS.map(({ step, ...look }) => (
            <MenuRow
              key={step}
              {...look}
              title={t(step)}
              hint={t(`${step}Hint`)}
            />
          ))}
        </Menu>
      </Section>
      <Link label={t('ownColumns')} onPress={upload.pickColumns} />
      {upload.lock && (
        <FilePasswordSheet hint={t('passwordHint')} {...upload.lock} />
      )}
      {upload.asking && <BankColumnsSheet {...upload.asking} />}
    </Screen>
  );
}
