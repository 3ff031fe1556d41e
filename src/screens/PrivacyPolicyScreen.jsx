// The privacy policy, which is part of the app and needs no network.
import {useTranslation} from 'react-i18next';
import {DocumentPage} from '../components/DocumentPage';

const TOPICS = [
  'summary',
  'phone',
  'saving',
  'reports',
  'finding',
  'recorders',
  'p2p',
  'addressBook',
  'permissions',
  'deleting',
];

export const PrivacyPolicyScreen = () => {
  const {t} = useTranslation();
  return (
    <DocumentPage
      title={t('info.privacyPolicy')}
      sections={TOPICS.map(topic => ({
        heading: t(`info.privacy.${topic}.heading`),
        text: t(`info.privacy.${topic}.text`),
      }))}
    />
  );
};
