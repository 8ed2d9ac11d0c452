import { combineReducers } from '@reduxjs/toolkit';
import { accessReducer } from './access';
import { headReducer, logbookReducer } from './data';
import { statusReducer } from './status';

export const rootReducer = combineReducers({
  access: accessReducer,
  logbook: logbookReducer,
  head: headReducer,
  status: statusReducer,
});

export type RootState = ReturnType<typeof rootReducer>;
