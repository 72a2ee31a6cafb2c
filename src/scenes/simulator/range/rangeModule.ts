// The components that depend on three. Import them only through loadRange.
export {LiveRange} from './LiveRange';
export {RangePicture} from './picture';
