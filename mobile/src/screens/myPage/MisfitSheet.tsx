import { type Misfit, problemText } from '@hoopbell/domain';
import { ConfirmSheet, Menu, MenuRow } from '../../components';
import { useLanguage, useText } from '../../i18n';
import { myPageText } from '../../i18n/myPage';

interface Props {
  name: string;
  misfits: Misfit[];
  onConfirm(): void;
  onClose(): void;
}

/** Asks before an edit puts a child outside the rule of a class that they are in. */
export function MisfitSheet({ name, misfits, ...answers }: Props) {
  const t = useText(myPageText);
  const language = useLanguage();
  return (
    <ConfirmSheet
      kind="primary"
      title={t('misfitTitle')}
      message={t('misfitEffect', { name })}
      confirmLabel={t('saveAnyway')}
      {...answers}
    >
      <Menu>
        {misfits.map(({ enrollmentId, classTitle, reason }) => (
          <MenuRow
            key={enrollmentId}
            title={classTitle}
            hint={problemText(reason, language)}
          />
        ))}
      </Menu>
    </ConfirmSheet>
  );
}
