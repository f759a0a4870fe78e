import { registerRootComponent } from 'expo';
import { View } from 'react-native';
import type { EdgeInsets } from 'react-native-safe-area-context';

import { shouldShowPhoneFrame, showPhoneFrame } from './phoneFrame';
import { loadSampleData } from './sampleData';
import { createPreviewServices } from './services/createPreviewServices';

import { App } from '@/App';

// react-native-web resolves `start` and `end` styles from a View's `dir`, not the document's.
const ROOT_PROPS = { dir: 'rtl', lang: 'he', style: { flex: 1 } };

/** Parses `top,bottom`, for example `47,34`. */
function parseInsets(text: string | null): EdgeInsets | undefined {
  if (text === null) return undefined;
  const [top, bottom] = text.split(',').map(Number);
  return { top: top || 0, bottom: bottom || 0, left: 0, right: 0 };
}

async function startApp(query: URLSearchParams): Promise<void> {
  const services = await createPreviewServices();
  const sampleName = query.get('sample');
  if (sampleName !== null) await loadSampleData(sampleName, services);

  const safeAreaInsets = parseInsets(query.get('insets'));
  registerRootComponent(() => (
    <View {...ROOT_PROPS}>
      <App services={services} safeAreaInsets={safeAreaInsets} />
    </View>
  ));
}

const query = new URLSearchParams(window.location.search);
if (shouldShowPhoneFrame(query)) showPhoneFrame();
else void startApp(query);
