import type { Action } from '@reduxjs/toolkit';
import { applyChanges } from '@tracker/domain/logbook/apply';
import { readInFull } from '@tracker/domain/logbook/history';
import { EMPTY_LOGBOOK } from '@tracker/domain/logbook/logbook';
import { FIRST_HEAD } from '../replica/head';
import { dataClosed, dataLoaded, dataOpened, dataUpdated } from './actions';

// Plain reducers, since immer would walk and freeze years of records.

export function logbookReducer(logbook = EMPTY_LOGBOOK, action: Action) {
  if (dataOpened.match(action)) {
    const { history, records } = action.payload;
    return applyChanges({ ...EMPTY_LOGBOOK, history }, records);
  }
  if (dataLoaded.match(action))
    return applyChanges(
      { ...logbook, history: readInFull(logbook.history) },
      action.payload.records,
    );
  if (dataUpdated.match(action) && action.payload.records.length)
    return applyChanges(logbook, action.payload.records);
  return dataClosed.match(action) ? EMPTY_LOGBOOK : logbook;
}

export function headReducer(head = FIRST_HEAD, action: Action) {
  if (dataUpdated.match(action)) return { ...head, ...action.payload.head };
  if (dataOpened.match(action) || dataLoaded.match(action)) return action.payload.head;
  return dataClosed.match(action) ? FIRST_HEAD : head;
}
