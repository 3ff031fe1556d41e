// Asks for the name of a new group, or a new name for one.
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {TextField} from '../components/TextField';
import {addGroup, groupNames, renameGroup} from '../devices/listEdits';
import {nameKey, parseName} from '../devices/names';
import {failureText} from '../locales/failureText';
import {editList} from '../store/devicesSlice';
import {ConfirmModal} from './ConfirmModal';

/** `request` is a new `{group?}` each time that the dialog opens. */
export const GroupNameModal = ({visible, request, list, onClose}) => {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {group} = request;
  const [draft, setDraft] = useState(null);
  const {
    text = group?.name ?? '',
    error,
    busy,
  } = draft?.request === request ? draft : {};

  const isTaken = name =>
    groupNames(list, group?.id).some(other => nameKey(other) === nameKey(name));

  const save = async () => {
    const show = state => setDraft({request, text, ...state});
    const name = parseName(text);
    if (!name || isTaken(name)) {
      show({
        error: name ? t('devices.errors.groupTaken') : t('devices.errors.name'),
      });
      return;
    }
    show({busy: true});
    try {
      await dispatch(
        editList(now =>
          group ? renameGroup(now, group.id, name) : addGroup(now, name),
        ),
      );
      onClose();
    } catch (failure) {
      show({error: failureText(t, failure)});
    }
  };

  return (
    <ConfirmModal
      visible={visible}
      title={group ? t('devices.renameGroup') : t('devices.addGroup')}
      confirmLabel={t('common.save')}
      busy={busy}
      onConfirm={save}
      onCancel={onClose}>
      <TextField
        label={t('devices.groupName')}
        value={text}
        error={error}
        autoFocus
        autoCapitalize="sentences"
        returnKeyType="done"
        onChangeText={typed => setDraft({request, text: typed})}
        onSubmitEditing={busy ? undefined : save}
      />
    </ConfirmModal>
  );
};
