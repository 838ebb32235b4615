import {mdiAlertCircleOutline} from '@mdi/js';
import {Component} from 'react';
import {useTranslation} from 'react-i18next';
import {useDevice} from '../../hooks/useDevice.js';
import Button from './Button.js';
import EmptyState from './EmptyState.js';

function Crash({onRetry, onBack}) {
  const {t} = useTranslation();
  const {reload} = useDevice();
  return (
    <EmptyState
      icon={mdiAlertCircleOutline}
      tone="warning"
      title={t('common.crash.title')}
      message={t('common.crash.message')}
      action={{title: t('common.tryAgain'), onPress: onRetry}}
    >
      {reload && (
        <Button
          variant="outline"
          title={t('common.crash.reload')}
          onPress={reload}
        />
      )}
      {onBack && (
        <Button
          variant="clear"
          title={t('common.crash.back')}
          onPress={onBack}
        />
      )}
    </EmptyState>
  );
}

/** Keeps a fault to the part that it is in. React itself logs the error. */
export default class ErrorBoundary extends Component {
  state = {failed: false};

  static getDerivedStateFromError() {
    return {failed: true};
  }

  retry = () => this.setState({failed: false});

  render() {
    if (!this.state.failed) return this.props.children;
    return <Crash onRetry={this.retry} onBack={this.props.onBack} />;
  }
}
