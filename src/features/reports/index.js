export { MyReportsScreen } from './screens/MyReportsScreen';
export { ReportScreen } from './screens/ReportScreen';
