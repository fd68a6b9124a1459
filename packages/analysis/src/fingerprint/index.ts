export { mirrored, thinned, type Fingerprint } from './fingerprint';
export { lookUpKeys } from './look-up-keys';
export { isSameFootage } from './same-footage';
