import { AppRegistry } from 'react-native';
import { name as appName } from './app.json';
import { catalog } from './assets/content/catalog';
import { reducedEditionImages } from './assets/content/reducedEditionImages';
import { App } from './src/App';
import { nativeServices } from './src/services/native/nativeServices';

const edition = { name: 'reduced', catalog, images: reducedEditionImages };

function Root() {
  return <App services={nativeServices} edition={edition} />;
}

AppRegistry.registerComponent(appName, () => Root);
