import type { Action } from '@reduxjs/toolkit';
import { applyChanges } from '@tracker/domain/logbook/apply';
import { EMPTY_LOGBOOK } from '@tracker/domain/logbook/logbook';
import { FIRST_HEAD } from '../replica/head';
import { dataClosed, dataLoaded, dataUpdated } from './actions';

// Plain reducers, since immer would walk and freeze years of records.

export function logbookReducer(logbook = EMPTY_LOGBOOK, action: Action) {
  if ((dataUpdated.match(action) || dataLoaded.match(action)) && action.payload.records.length)
    return applyChanges(logbook, action.payload.records);
  return dataClosed.match(action) ? EMPTY_LOGBOOK : logbook;
}

export function headReducer(head = FIRST_HEAD, action: Action) {
  if (dataUpdated.match(action)) return { ...head, ...action.payload.head };
  if (dataLoaded.match(action)) return action.payload.head;
  return dataClosed.match(action) ? FIRST_HEAD : head;
}
