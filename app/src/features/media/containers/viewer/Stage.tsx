export { GestureStage as Stage } from './GestureStage';
