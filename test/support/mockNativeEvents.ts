import { createNanoEvents } from 'nanoevents';

/** Gives a mocked Expo module or shared object `addListener`, and returns its emit function. */
export function mockNativeEvents(nativeObject) {
  const events = createNanoEvents();
  nativeObject.addListener = (eventName, listener) => ({ remove: events.on(eventName, listener) });
  return (eventName, payload?) => events.emit(eventName, payload);
}
