export { audit } from './record';
