export { AccidentHelpScreen } from './AccidentHelpScreen';
export { ExchangeDetailsScreen } from './ExchangeDetailsScreen';
export { GuideScreen } from './GuideScreen';
export { clearScene, hasDetails, noDetails, sceneDetails, type SceneDetails } from './scene';
export { SceneFields } from './SceneFields';
