export { GlassScreen } from './GlassScreen';
export { RequestScreen } from './RequestScreen';
export { RoadsideScreen } from './RoadsideScreen';
