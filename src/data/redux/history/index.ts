export * from './selectors';
export {markHistoryUnreadable} from './slice';
export * from './thunks';
