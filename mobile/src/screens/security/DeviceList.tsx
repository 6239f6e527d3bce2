import { type Device, securityApi } from '@hoopbell/domain';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useWrite } from '../../api/useWrite';
import {
  Badge,
  Button,
  ConfirmSheet,
  Menu,
  MenuRow,
  useToast,
} from '../../components';
import { useFormats, useText } from '../../i18n';
import { securityText } from '../../i18n/security';

export function DeviceList({ devices }: { devices: Device[] }) {
  const t = useText(securityText);
  const f = useFormats();
  const toast = useToast();
  const [leaving, setLeaving] = useState<Device | 'others'>();
  const reactions = {
    onSuccess() {
      setLeaving(undefined);
      toast(t('signedOutThere'));
    },
  };
  const one = useWrite(securityApi.signOutDevice, reactions);
  const others = useWrite(securityApi.signOutOthers, reactions);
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
        <ConfirmSheet
          title={
            leaving === 'others'
              ? t('signOutOthers')
              : t('signOutDevice', { name: nameOf(leaving) })
          }
          message={t('signOutWarning')}
          confirmLabel={t('signOut')}
          action={leaving === 'others' ? others : one}
          onConfirm={() =>
            leaving === 'others' ? others.run({}) : one.run({ id: leaving.id })
          }
          onClose={() => setLeaving(undefined)}
        />
      )}
    </>
  );
}
