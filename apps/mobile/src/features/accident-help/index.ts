export { AccidentHelpScreen } from './AccidentHelpScreen';
export { ExchangeDetailsScreen } from './ExchangeDetailsScreen';
export { GuideScreen } from './GuideScreen';
export { clearScene, hasDetails, sceneDetails, tidyScene } from './scene';
export { PoliceFields, SceneFields } from './SceneFields';
