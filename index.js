import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { App } from './src/app/App';
import { registerBackgroundRefresh } from './src/platform/backgroundRefresh';
import { getAdVideoSource } from './src/platform/buildConfig';
import { createServices } from './src/platform/createServices';
import { createVideoAd } from './src/platform/videoAd/createVideoAd';
import { createStores } from './src/store/createStores';

const { rewardedAd, AdPlayerView } = createVideoAd(getAdVideoSource());
const services = createServices(rewardedAd);
const stores = createStores(services);

function Root() {
  return <App services={services} stores={stores} AdPlayerView={AdPlayerView} />;
}

AppRegistry.registerComponent(appName, () => Root);
registerBackgroundRefresh(() => stores.actions.runBackgroundRefresh(), services.appLifecycle);
