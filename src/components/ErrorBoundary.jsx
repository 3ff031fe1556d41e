// Offers a fresh start in place of a blank screen when rendering throws.
import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {useTheme} from 'react-native-paper';
import {Notice} from './Notice';

const CrashNotice = ({onRetry}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Notice
      icon="alert-circle-outline"
      title={t('common.crashed')}
      hint={t('common.crashedHint')}
      actionLabel={t('common.retry')}
      onAction={onRetry}
      style={{backgroundColor: colors.background}}
    />
  );
};

export class ErrorBoundary extends Component {
  state = {failed: false};

  static getDerivedStateFromError() {
    return {failed: true};
  }

  render() {
    return this.state.failed ? (
      <CrashNotice onRetry={() => this.setState({failed: false})} />
    ) : (
      this.props.children
    );
  }
}
