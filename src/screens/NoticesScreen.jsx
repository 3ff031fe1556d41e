// The open-source notices, which scripts/makeNotices.js gathers.
import {useTranslation} from 'react-i18next';
import notices from '../../assets/notices.json';
import {DocumentPage} from '../components/DocumentPage';

export const NoticesScreen = () => {
  const {t} = useTranslation();
  return (
    <DocumentPage
      title={t('info.notices')}
      sections={[
        {text: t('info.noticesIntro')},
        ...notices.map(({licence, packages, copyrights, terms}) => ({
          heading: licence,
          text: packages.join(', '),
          folded: terms && {
            label: t('info.licenceText'),
            text: `${copyrights.join('\n')}\n\n${terms}`.trim(),
          },
        })),
      ]}
    />
  );
};
