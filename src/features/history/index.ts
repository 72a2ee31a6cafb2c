export {getHistoryFullMessage} from './capacity';
export {
  createSavedShot,
  getDefaultShotName,
  renameSavedShot,
} from './savedShot';
