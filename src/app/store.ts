import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { addLiveAnnouncementListener } from '../features/live/liveAnnouncements';
import { addLiveCaptureListener } from '../features/live/liveCapture';
import { addMetronomeListeners } from '../features/metronome/metronomeListeners';
import { addStorageNoticeListener } from '../features/persistence/noticeAnnouncements';
import { addUndoTimeoutListener } from '../features/readings/undoTimeout';
import { addTapAnnouncementListener } from '../features/tap/tapAnnouncements';
import type { Services } from '../services/services';
import { addKeepAwakeListener } from './keepAwake';
import { rootReducer, type RootState } from './rootReducer';
import type { AppDispatch } from './storeTypes';

export function createAppStore(services: Services) {
  const { middleware, startListening } = createListenerMiddleware<RootState, AppDispatch, Services>(
    { extra: services },
  );
  addLiveCaptureListener(startListening);
  addLiveAnnouncementListener(startListening);
  addTapAnnouncementListener(startListening);
  addUndoTimeoutListener(startListening);
  addStorageNoticeListener(startListening);
  addMetronomeListeners(startListening);
  addKeepAwakeListener(startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks walk every saved reading on each of four estimates a second.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(middleware),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
