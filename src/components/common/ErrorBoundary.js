import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { OverlayProvider } from '../modals/OverlayProvider';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Header } from './Header';
import { Screen } from './Screen';

function CrashNotice({ onReset }) {
  const { t } = useTranslation();
  return (
    <OverlayProvider>
      <Screen header={<Header hasBrand />}>
        <EmptyState
          icon="error-outline"
          title={t('common.crashTitle')}
          message={t('common.crashMessage')}
        >
          <Button label={t('common.crashAction')} onPress={onReset} />
        </EmptyState>
      </Screen>
    </OverlayProvider>
  );
}

/** Replaces its children with a notice after a render error, and mounts them anew on request. */
export class ErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    return this.state.hasFailed ? (
      <CrashNotice onReset={() => this.setState({ hasFailed: false })} />
    ) : (
      this.props.children
    );
  }
}
