import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { catalog } from './assets/content/catalog';
import { fullEditionImages } from './assets/content/fullEditionImages';
import { App } from './src/App';
import { nativeServices } from './src/services/native/nativeServices';

const edition = { name: 'full', catalog, images: fullEditionImages };

function Root() {
  return <App services={nativeServices} edition={edition} />;
}

AppRegistry.registerComponent(appName, () => Root);
