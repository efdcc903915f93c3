import { openTab, renderApp, type RenderOptions } from './renderApp';

export async function openSettings(options?: RenderOptions) {
  const services = await renderApp(options);
  await openTab('Settings');
  return services;
}
