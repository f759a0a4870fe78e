import { App } from '@/App';
import { registerRootComponent } from 'expo';
import { View } from 'react-native';

import { shouldShowPhoneFrame, showPhoneFrame } from './phoneFrame';
import { loadSampleData } from './sampleData';
import { createPreviewServices } from './services/createPreviewServices';

// react-native-web resolves `start` and `end` styles from a View's `dir`, not the document's.
const ROOT_PROPS = { dir: 'rtl', lang: 'he', style: { flex: 1 } };

async function startApp(query: URLSearchParams): Promise<void> {
  const services = createPreviewServices();
  const sampleName = query.get('sample');
  if (sampleName !== null) await loadSampleData(sampleName, services);

  registerRootComponent(() => (
    <View {...ROOT_PROPS}>
      <App services={services} />
    </View>
  ));
}

const query = new URLSearchParams(window.location.search);
if (shouldShowPhoneFrame(query)) showPhoneFrame();
else void startApp(query);
