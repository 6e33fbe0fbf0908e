export { useAddresses } from './hooks/useAddresses';
export { SearchScreen } from './screens/SearchScreen';
