import type { Device } from '@hoopbell/domain';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { Badge, Button, Menu, MenuRow } from '../../components';
import { useFormats, useText } from '../../i18n';
import { securityText } from '../../i18n/security';
import { SignOutThereSheet } from './SignOutThereSheet';

export function DeviceList({ devices }: { devices: Device[] }) {
  const t = useText(securityText);
  const f = useFormats();
  const [leaving, setLeaving] = useState<Device | 'others'>();
  const nameOf = (device: Device) => device.name ?? t('unnamedDevice');

  return (
    <>
      <Menu>
        {devices.map(device => (
          <MenuRow
            key={device.id}
            icon={Smartphone}
            title={nameOf(device)}
            hint={t('lastUsed', { time: f.moment(device.lastSeenAt) })}
            trailing={
              device.current ? (
                <Badge fill="blue" label={t('thisDevice')} />
              ) : (
                <Button
                  small
                  kind="secondary"
                  label={t('signOut')}
                  name={t('signOutDevice', { name: nameOf(device) })}
                  onPress={() => setLeaving(device)}
                />
              )
            }
          />
        ))}
      </Menu>
      {devices.length > 1 && (
        <Button
          kind="secondary"
          label={t('signOutOthers')}
          onPress={() => setLeaving('others')}
        />
      )}
      {leaving && (
        <SignOutThereSheet
          leaving={leaving}
          names={(leaving === 'others'
            ? devices.filter(({ current }) => !current)
            : [leaving]
          ).map(nameOf)}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </>
  );
}
