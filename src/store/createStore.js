import {configureStore} from '@reduxjs/toolkit';
import {Mutex} from 'async-mutex';
import createDatabase from 'database/createDatabase';
import app from './app/appSlice';
import auth from './auth/authSlice';
import books from './books/booksSlice';
import clock from './clock/clockSlice';
import companion from './companion/companionSlice';
import enforcement from './enforcement/enforcementSlice';
import ledger from './ledger/ledgerSlice';
import permissions from './permissions/permissionsSlice';
import progress from './progress/progressSlice';
import restrictions from './restrictions/restrictionsSlice';
import scan from './scan/scanSlice';
import settings from './settings/settingsSlice';

/** SQLite is the source of truth. The store holds a snapshot of it for display. */
const createStore = services =>
  configureStore({
    reducer: {
      app,
      auth,
      books,
      clock,
      companion,
      enforcement,
      ledger,
      permissions,
      progress,
      restrictions,
      scan,
      settings,
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        // Both development checks would traverse the state on every clock tick.
        immutableCheck: false,
        serializableCheck: false,
        thunk: {
          extraArgument: {
            ...services,
            database: createDatabase(services.database),
            enforcementMutex: new Mutex(),
            sessionMutex: new Mutex(),
          },
        },
      }),
  });

export default createStore;
