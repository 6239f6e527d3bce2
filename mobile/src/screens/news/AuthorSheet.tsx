import { type MemberStanding, newsApi } from '@hoopbell/domain';
import { useQuery } from '@tanstack/react-query';
import Ban from 'lucide-react-native/icons/ban';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { type ReactNode, useState } from 'react';
import { useRuntime } from '../../api/runtime';
import { readQuery } from '../../api/useRead';
import {
  Loaded,
  Menu,
  MenuRow,
  Sheet,
  SheetLayer,
  Text,
} from '../../components';
import { useAdminBranchId, useMay } from '../../hooks/useAccount';
import { useText } from '../../i18n';
import { barsText } from '../../i18n/bars';
import { newsText } from '../../i18n/news';
import { BarSheet } from '../bars/BarSheet';
import { MuteSheet } from './MuteSheet';

interface Props {
  title: string;
  authorId: string;
  onClose(): void;
  children?: ReactNode;
}

/** Staff's sheet about a parent's message. It ends in what they can do about its author. */
export function AuthorSheet(props: Props) {
  return (
    <SheetLayer>
      <Steps {...props} />
    </SheetLayer>
  );
}

function Steps({ title, authorId, onClose, children }: Props) {
  const t = useText(newsText);
  const bars = useText(barsText);
  const { call } = useRuntime();
  const id = useAdminBranchId();
  const mayBar = useMay('families.manage');
  // Read afresh each time, since a colleague may have muted the author meanwhile.
  const standing = useQuery({
    ...readQuery(call, newsApi.member, { id, memberId: authorId }),
    gcTime: 0,
  });
  const [muting, setMuting] = useState<MemberStanding>();
  const [barring, setBarring] = useState<MemberStanding>();

  if (muting)
    return <MuteSheet member={muting} muted={muting.muted} onClose={onClose} />;
  if (barring)
    return (
      <BarSheet person={barring} barred={barring.barred} onClose={onClose} />
    );
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      {standing.error?.code === 'not_found' ? (
        <Text color="muted">{t('authorLeft')}</Text>
      ) : (
        <Loaded read={standing} skeleton={[117]}>
          {author => (
            <Menu>
              <MenuRow
                icon={author.muted ? Volume2 : VolumeX}
                title={t(author.muted ? 'unmuteTitle' : 'muteTitle', {
                  name: author.name,
                })}
                onPress={() => setMuting(author)}
              />
              {mayBar && (
                <MenuRow
                  icon={author.barred ? DoorOpen : Ban}
                  title={bars(author.barred ? 'liftTitle' : 'barTitle', {
                    name: author.name,
                  })}
                  onPress={() => setBarring(author)}
                />
              )}
            </Menu>
          )}
        </Loaded>
      )}
    </Sheet>
  );
}
