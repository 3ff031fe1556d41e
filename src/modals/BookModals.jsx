// The questions that come before an upload or a download changes anything.
import {useTranslation} from 'react-i18next';
import {Text} from 'react-native-paper';
import {PlanSummary} from '../components/addressBook/PlanSummary';
import {ConfirmModal} from './ConfirmModal';
import {SheetChoice, SheetModal} from './SheetModal';
import {useLastShown} from './useLastShown';

export const BookModals = ({actions}) => {
  const {t} = useTranslation();
  const {question, dismiss} = actions;
  const asked = kind => (question?.kind === kind ? question : null);
  const preview = useLastShown(asked('preview'));
  const emptyList = useLastShown(asked('emptyList'));
  // A key can still press a modal's button while it slides away.
  const answer = (kind, action) => value => asked(kind) && action(value);

  return (
    <>
      <SheetModal
        visible={Boolean(asked('mode'))}
        title={t('addressBook.chooseMode')}
        onClose={dismiss}>
        <SheetChoice
          icon="call-merge"
          label={t('addressBook.modes.merge.action')}
          hint={t('addressBook.modes.merge.hint')}
          onPress={answer('mode', () => actions.download('merge'))}
        />
        <SheetChoice
          icon="swap-horizontal"
          label={t('addressBook.modes.replace.action')}
          hint={t('addressBook.modes.replace.hint')}
          onPress={answer('mode', () => actions.download('replace'))}
        />
      </SheetModal>

      <SheetModal
        visible={Boolean(asked('bookChanged'))}
        title={t('addressBook.changed.title')}
        onClose={dismiss}>
        <Text variant="bodyLarge">{t('addressBook.changed.message')}</Text>
        <SheetChoice
          icon="call-merge"
          label={t('addressBook.changed.merge')}
          hint={t('addressBook.changed.mergeHint')}
          onPress={answer('bookChanged', actions.mergeFirst)}
        />
        <SheetChoice
          icon="cloud-upload-outline"
          danger
          label={t('addressBook.changed.overwrite')}
          hint={t('addressBook.changed.overwriteHint')}
          onPress={answer('bookChanged', actions.overwrite)}
        />
      </SheetModal>

      {emptyList && (
        <ConfirmModal
          visible={Boolean(asked('emptyList'))}
          title={t('addressBook.emptyList.title')}
          message={t('addressBook.emptyList.message', {
            count: emptyList.book.entries.length,
          })}
          confirmLabel={t('addressBook.emptyList.confirm')}
          danger
          onConfirm={answer('emptyList', actions.overwrite)}
          onCancel={dismiss}
        />
      )}

      {preview && (
        <ConfirmModal
          visible={Boolean(asked('preview'))}
          title={t(`addressBook.modes.${preview.mode}.title`)}
          confirmLabel={t(`addressBook.modes.${preview.mode}.action`)}
          danger={preview.mode === 'replace'}
          onConfirm={answer('preview', actions.apply)}
          onCancel={dismiss}>
          <PlanSummary
            plan={preview.plan}
            onChoose={answer('preview', actions.choose)}
          />
        </ConfirmModal>
      )}
    </>
  );
};
