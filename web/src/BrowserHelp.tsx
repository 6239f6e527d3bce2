import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { IconButton, Row, Text, useToast } from '../../mobile/src/components';
import { useText } from '../../mobile/src/i18n';
import { commonText } from '../../mobile/src/i18n/common';
import { Banner } from './Banner';
import { inMessenger, OpenOutside } from './messenger';
import { onShared } from './sharing';
import { browserText } from './text';

/** Says what became of something shared, where a phone would have shown its share sheet. */
export function BrowserHelp() {
  const t = useText(browserText);
  const common = useText(commonText);
  const toast = useToast();
  const [fileInDoubt, setFileInDoubt] = useState(false);

  useEffect(
    () =>
      onShared(how =>
        how === 'copied' ? toast(t('copied')) : setFileInDoubt(inMessenger),
      ),
    [toast, t],
  );

  if (!fileInDoubt) return null;
  return (
    <Banner>
      <Row spread>
        <Text variant="secondary" bold>
          {t('noFiles')}
        </Text>
        <IconButton
          bare
          icon={X}
          label={common('close')}
          onPress={() => setFileInDoubt(false)}
        />
      </Row>
      <OpenOutside />
    </Banner>
  );
}
