export {getHistoryFullMessage} from './capacity';
export {createSavedShot, renameSavedShot} from './savedShot';
