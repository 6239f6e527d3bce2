import { tuitionApi } from '@hoopbell/domain';
import PiggyBank from 'lucide-react-native/icons/piggy-bank';
import { useRead } from '../../api/useRead';
import { EmptyState, Loaded, Menu, MenuRow, Screen } from '../../components';
import { useAdminBranchId } from '../../hooks/useAccount';
import { useFormats, useText } from '../../i18n';
import { booksText } from '../../i18n/books';
import { ledgerText } from '../../i18n/ledger';
import type { ScreenProps } from '../../navigation/routes';

export function CreditsScreen({ navigation }: ScreenProps<'Credits'>) {
  const t = useText(booksText);
  const ledger = useText(ledgerText);
  const f = useFormats();
  const read = useRead(tuitionApi.credits, { id: useAdminBranchId() });

  return (
    <Screen title={t('credits')} read={read}>
      <Loaded read={read}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={PiggyBank}
              title={t('noCredits')}
              hint={t('noCreditsHint')}
            />
          ) : (
            <Menu>
              {items.map(
                ({
                  familyId,
                  childNames,
                  accountDeleted,
                  enrolled,
                  amount,
                }) => (
                  <MenuRow
                    key={familyId}
                    icon={PiggyBank}
                    fill={enrolled ? 'green' : 'orange'}
                    title={childNames.join(', ') || ledger('formerMember')}
                    hint={[
                      f.won(amount),
                      accountDeleted && childNames.length > 0
                        ? ledger('formerMember')
                        : t(enrolled ? 'paysNext' : 'noSeatLeft'),
                    ].join(' · ')}
                    onPress={() =>
                      navigation.navigate('FamilyBooks', { familyId })
                    }
                  />
                ),
              )}
            </Menu>
          )
        }
      </Loaded>
    </Screen>
  );
}
