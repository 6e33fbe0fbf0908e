export { CategoryGridScreen } from './screens/CategoryGridScreen';
export { SavedScreen } from './screens/SavedScreen';
export { TopListScreen } from './screens/TopListScreen';
