import './dev';
