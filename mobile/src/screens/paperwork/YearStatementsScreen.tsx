import { groupsOf, type Output, tuitionApi } from '@hoopbell/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useRead } from '../../api/useRead';
import {
  Button,
  EmptyState,
  Loaded,
  Menu,
  MenuRow,
  Screen,
  Section,
  Text,
} from '../../components';
import { useShareFile } from '../../hooks/useShareFile';
import { useFormats, useText } from '../../i18n';
import { paperworkText } from '../../i18n/paperwork';

type YearPaid = Output<typeof tuitionApi.yearStatements>['items'][number];

function StatementRow({
  familyId,
  childId,
  childName,
  year,
  amount,
}: YearPaid) {
  const t = useText(paperworkText);
  const f = useFormats();
  const share = useShareFile(tuitionApi.yearStatementPdf);
  return (
    <MenuRow
      icon={FileText}
      fill="yellow"
      title={childName}
      hint={f.won(amount)}
      trailing={
        <Button
          small
          icon={Share}
          label="PDF"
          name={t('pdfOf', { name: childName, year })}
          busy={share.pending}
          onPress={() => share.run({ id: familyId, childId, year })}
        />
      }
    />
  );
}

export function YearStatementsScreen() {
  const t = useText(paperworkText);
  const read = useRead(tuitionApi.yearStatements, {});
  return (
    <Screen title={t('yearStatements')} read={read}>
      <Loaded read={read}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={FileText}
              title={t('nothingPaid')}
              hint={t('nothingPaidHint')}
            />
          ) : (
            <>
              <Text color="muted">{t('yearNote')}</Text>
              {groupsOf(items, item => item.year).map(children => (
                <Section
                  key={children[0].year}
                  title={t('year', { year: children[0].year })}
                >
                  <Menu>
                    {children.map(child => (
                      <StatementRow key={child.childId} {...child} />
                    ))}
                  </Menu>
                </Section>
              ))}
            </>
          )
        }
      </Loaded>
    </Screen>
  );
}
