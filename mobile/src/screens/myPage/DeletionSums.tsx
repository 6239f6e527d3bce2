import { type Deletion, totalOf } from '@hoopbell/domain';
import { Card, Divider, Row, Stack, Text } from '../../components';
import { useFormats, useText } from '../../i18n';
import { myPageText } from '../../i18n/myPage';

interface Props {
  deletion: Deletion;
  of: 'Account' | 'Child';
}

const PARTS = [
  ['owed', 'warning'],
  ['refundDue', 'info'],
  ['unconfirmed', 'info'],
] as const;

/** The money that a deletion leaves open, in either direction. */
export function DeletionSums({ deletion, of }: Props) {
  const t = useText(myPageText);
  const f = useFormats();
  return PARTS.map(
    ([part, tone]) =>
      deletion[part].length > 0 && (
        <Card key={part} tone={tone}>
          <Text role="heading" variant="title">
            {t(part, { amount: f.won(totalOf(deletion[part])) })}
          </Text>
          {deletion[part].map((sum, index) => (
            <Row key={index} accessible align="flex-start">
              <Stack grow gap={0}>
                <Text>{`${sum.childName} · ${sum.classTitle}`}</Text>
                <Text variant="secondary">
                  {`${f.monthYear(sum.month)} · ${f.branch(sum.branchName)}`}
                </Text>
              </Stack>
              <Text bold>{f.won(sum.amount)}</Text>
            </Row>
          ))}
          <Divider />
          <Text variant="secondary">{t(`${part}After${of}`)}</Text>
        </Card>
      ),
  );
}
