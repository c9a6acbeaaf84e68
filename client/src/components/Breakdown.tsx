import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Empty } from './states';
import { Text } from './Text';

export function Breakdown({ error, onRetry }: { error: Error; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <Empty icon="alert-triangle" title={t('Something went wrong')} message={t('Nothing that you saved has been lost.')}>
      <Button label={t('Retry')} onPress={onRetry} />
      <Text variant="caption" center selectable numberOfLines={4}>
        {error.message}
      </Text>
    </Empty>
  );
}

/** Without it, an error in drawing one screen closes the whole app. */
export class BreakdownBoundary extends Component<{ children: ReactNode }, { error?: Error }> {
  state: { error?: Error } = {};

  static getDerivedStateFromError(error: Error) {
    return { error };
  }

  render() {
    const { error } = this.state;
    return error ? (
      <Breakdown error={error} onRetry={() => this.setState({ error: undefined })} />
    ) : (
      this.props.children
    );
  }
}
