// The same button on Live and Search. Its props come from useSaveStill.
import {useTranslation} from 'react-i18next';
import {ToolButton} from './ToolButton';

export const SaveStillButton = props => {
  const {t} = useTranslation();
  return (
    <ToolButton icon="camera-outline" label={t('save.still')} {...props} />
  );
};
