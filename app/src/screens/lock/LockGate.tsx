export { Fragment as LockGate } from 'react';
