export { HomeScreen } from './HomeScreen';
export { EmergencyTiles, ServiceTiles } from './Tiles';
