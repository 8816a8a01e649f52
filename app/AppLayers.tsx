import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { layerStyles } from '@/components/layerStyles';
import { OverlayHost, useHasOpenOverlay } from '@/components/Overlay';
import { PageWebView } from '@/components/PageWebView';
import { ToastHost } from '@/components/ToastHost';
import { listContributions, runStartupTasks } from '@/services/features';
import { converterConnection } from '@/services/pages/converter';

import { Navigator } from './Navigator';

export function AppLayers() {
  const { t } = useTranslation();
  const hasOpenOverlay = useHasOpenOverlay();
  useEffect(() => runStartupTasks(), []);
  return (
    <>
      <View aria-hidden collapsable={false} className="absolute h-px w-px" style={layerStyles.hidden}>
        <PageWebView connection={converterConnection} accessibilityLabel={t('import.title')} />
      </View>
      <View aria-hidden={hasOpenOverlay} collapsable={false} className="flex-1">
        <Navigator />
        {listContributions('rootLayers').map((RootLayer, index) => (
          <RootLayer key={index} />
        ))}
      </View>
      <OverlayHost />
      <ToastHost />
    </>
  );
}
