// The sheets and dialogs of the Devices tab.
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';
import {DeviceCode} from '../components/devices/DeviceCode';
import {useListEdit} from '../components/devices/useListEdit';
import {
  deleteDevice,
  deleteGroup,
  GENERAL_GROUP_ID,
  namesInGroup,
  updateDevice,
} from '../devices/listEdits';
import {groupLabel, someOf} from '../locales/deviceText';
import {ConfirmModal} from './ConfirmModal';
import {GroupNameModal} from './GroupNameModal';
import {SheetChoice, SheetModal} from './SheetModal';
import {useLastShown} from './useLastShown';

// Each modal gets the last request of its own kind, and so keeps its text while
// it leaves and the next one comes.
const Dialog = ({kind, request, children}) => {
  const visible = request?.kind === kind;
  const shown = useLastShown(visible ? request : null);
  return shown && children(shown, visible);
};

/** `request` is `{kind, group?, device?}` or null; `onAsk` sets the next one. */
export const DeviceListModals = ({list, request, onAsk, onAddDevice}) => {
  const {t} = useTranslation();
  const edit = useListEdit();
  const close = () => onAsk(null);
  const commit = change => {
    close();
    edit(change);
  };
  const sheet = (kind, title, choices) => (
    <Dialog kind={kind} request={request}>
      {(shown, visible) => (
        <SheetModal visible={visible} title={title(shown)} onClose={close}>
          {choices(shown)}
        </SheetModal>
      )}
    </Dialog>
  );

  const addChoices = () => (
    <>
      <SheetChoice
        icon="folder-plus-outline"
        label={t('devices.addGroup')}
        onPress={() => onAsk({kind: 'groupName'})}
      />
      <SheetChoice
        icon="video-plus-outline"
        label={t('devices.addDevice')}
        onPress={() => {
          close();
          onAddDevice();
        }}
      />
    </>
  );

  const askToDelete = group => {
    const names = namesInGroup(list, group.id);
    if (names.length > 0) {
      onAsk({kind: 'deleteGroup', group, names});
    } else {
      commit(now => deleteGroup(now, group.id, {keepDevices: true}));
    }
  };

  const groupChoices = ({group}) =>
    group.id === GENERAL_GROUP_ID ? (
      <Text variant="bodyLarge">{t('devices.generalIsFixed')}</Text>
    ) : (
      <>
        <SheetChoice
          icon="pencil-outline"
          label={t('devices.rename')}
          onPress={() => onAsk({kind: 'groupName', group})}
        />
        <SheetChoice
          icon="trash-can-outline"
          label={t('common.delete')}
          danger
          onPress={() => askToDelete(group)}
        />
      </>
    );

  const deleteGroupChoices = ({group, names}) => (
    <>
      <Text variant="bodyLarge">
        {t('devices.groupHolds', {count: names.length, names: someOf(names)})}
      </Text>
      <SheetChoice
        icon="folder-move-outline"
        label={t('devices.keepDevices')}
        onPress={() =>
          commit(now => deleteGroup(now, group.id, {keepDevices: true}))
        }
      />
      <SheetChoice
        icon="trash-can-outline"
        label={t('devices.deleteDevicesToo')}
        hint={t('devices.passwordsGoToo')}
        danger
        onPress={() =>
          commit(now => deleteGroup(now, group.id, {keepDevices: false}))
        }
      />
      <SheetChoice icon="close" label={t('common.cancel')} onPress={close} />
    </>
  );

  const deviceChoices = ({device}) => (
    <>
      <SheetChoice
        icon="folder-move-outline"
        label={t('devices.moveToGroup')}
        onPress={() => onAsk({kind: 'moveDevice', device})}
      />
      <SheetChoice
        icon="qrcode"
        label={t('devices.showQr')}
        onPress={() => onAsk({kind: 'deviceCode', device})}
      />
      <SheetChoice
        icon="trash-can-outline"
        label={t('common.delete')}
        danger
        onPress={() => onAsk({kind: 'deleteDevice', device})}
      />
    </>
  );

  const moveChoices = ({device}) =>
    list.groups.length === 1 ? (
      <Text variant="bodyLarge">{t('devices.noOtherGroup')}</Text>
    ) : (
      list.groups
        .filter(group => group.id !== device.groupId)
        .map(group => (
          <SheetChoice
            key={group.id}
            icon="folder-outline"
            label={groupLabel(t, group)}
            onPress={() =>
              commit(now => updateDevice(now, device.id, {groupId: group.id}))
            }
          />
        ))
    );

  return (
    <>
      {sheet('add', () => null, addChoices)}
      {sheet('groupMenu', ({group}) => groupLabel(t, group), groupChoices)}
      {sheet(
        'deleteGroup',
        ({group}) => t('devices.deleteNamed', {name: group.name}),
        deleteGroupChoices,
      )}
      {sheet('deviceMenu', ({device}) => device.name, deviceChoices)}
      {sheet('moveDevice', () => t('devices.moveToGroup'), moveChoices)}
      {sheet(
        'deviceCode',
        ({device}) => device.name,
        ({device}) => (
          <DeviceCode device={device} onDone={close} />
        ),
      )}
      <Dialog kind="groupName" request={request}>
        {(shown, visible) => (
          <GroupNameModal
            visible={visible}
            request={shown}
            list={list}
            onClose={close}
          />
        )}
      </Dialog>
      <Dialog kind="deleteDevice" request={request}>
        {({device}, visible) => (
          <ConfirmModal
            visible={visible}
            title={t('devices.deleteNamed', {name: device.name})}
            message={t('devices.passwordGoesToo')}
            confirmLabel={t('common.delete')}
            danger
            onConfirm={() => commit(now => deleteDevice(now, device.id))}
            onCancel={close}
          />
        )}
      </Dialog>
    </>
  );
};
