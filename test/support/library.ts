import { createFakeServices } from '../../dev/createFakeServices';
import { getDisplayName } from '../../src/core/library/LibraryEntry';
import { pressButton, renderApp } from './renderApp';
import { storeModule } from './storedModules';

export { readSavedBytes, storeModule } from './storedModules';

/** Renders the app with `module` open in the editor. */
export async function openModule(module, services = createFakeServices()) {
  await storeModule(services, module);
  await renderApp(services);
  await pressButton(getDisplayName(module.name));
  return services;
}
